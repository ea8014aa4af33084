import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import { draftLookups, type Lookups } from '../inspection/lookupChanges';
import { buildReport } from '../report/buildReport';
import type { Report } from '../report/report';
import type { Settings } from '../settings/settings';
import type { Template } from '../templates/template';
import {
  type ResendReason,
  resendReason,
  withSignedWarnings,
} from '../topics/recalls/lateWarnings';
import {
  type Addendum,
  type NameChoice,
  type Recalls,
  recallsSchema,
} from '../topics/recalls/recallsEntry';
import type { SignedRecord } from './signedRecord';

export interface SignedInspection {
  status: 'signed';
  id: string;
  record: SignedRecord;
  /** The exact text that is stored. */
  recordJson: string;
  /** As stored at signing. */
  fingerprint: string;
  /** The stored text no longer has that fingerprint. */
  altered: boolean;
  /** When a correction of it was signed. */
  replacedAt: string | null;
  addendum: Addendum;
  /** There was an addendum, and it can no longer be read. */
  addendumLost: boolean;
  /** As at signing. The record holds only what prints, so this comes from the locked entry. */
  nameChoice?: NameChoice;
}

export type Inspection = Draft | SignedInspection;

export function isAltered(inspection: Inspection): boolean {
  return inspection.status === 'signed' && inspection.altered;
}

export function isReplaced(inspection: Inspection): boolean {
  return inspection.status === 'signed' && !!inspection.replacedAt;
}

/** A replaced report is not worth sending again. */
export function resendReasonOf(inspection: Inspection): ResendReason | null {
  return inspection.status === 'signed' && !inspection.replacedAt
    ? resendReason(inspection.addendum)
    : null;
}

/** By frozen template, which lasts as long as its draft, so each Report frees the one before. */
const reports = new WeakMap<Template, { draft: Draft; settings: Settings; report: Report }>();

/** A signed inspection shows its record; a draft follows the settings of today. */
export function reportOf(inspection: Inspection, settings: Settings): Report {
  if (inspection.status === 'signed') return inspection.record.report;
  const known = reports.get(inspection.template);
  if (known?.draft === inspection && known.settings === settings) return known.report;
  const report = buildReport(inspection, settings);
  reports.set(inspection.template, { draft: inspection, settings, report });
  return report;
}

/** The signed answer as an entry. What a chosen name found goes with that choice. */
function signedAnswer({ record, nameChoice }: SignedInspection, now: Recalls): Recalls | undefined {
  const found = record.report.recalls;
  const model = found.chosenModel;
  if (model && model !== now.chosen?.model) return undefined;
  return recallsSchema.parse({ ...nameChoice, ...(model ? { chosen: { model, found } } : found) });
}

/** A signed inspection's lookups go on from their state at signing, apart from the signed answers. */
export function lookupsOf(inspection: Inspection): Lookups {
  if (inspection.status === 'draft') return draftLookups(inspection);
  const { addendum } = inspection;
  const { vehicle, recalls: signed } = inspection.record.report;
  const recalls = addendum.recalls ?? {
    ...entryOrBlank({}, 'recalls'),
    ...inspection.nameChoice,
    state: signed.state,
  };
  return {
    decode: addendum.decode ?? { ...entryOrBlank({}, 'decode'), state: vehicle.decode.state },
    recalls,
    answersStand: true,
    signedRecalls: signedAnswer(inspection, recalls),
    vehicleWith: () => vehicle,
    save: (states) => [
      { kind: 'addendum', addendum: withSignedWarnings({ ...addendum, ...states }, signed) },
    ],
  };
}
