import type { Addendum } from '../lookups/lookupEntries';
import { buildReport } from '../report/buildReport';
import type { Report } from '../report/report';
import type { Settings } from '../settings/settings';
import type { SignedRecord } from '../signing/record';
import type { Draft } from './draft';

export interface SignedInspection {
  status: 'signed';
  id: string;
  record: SignedRecord;
  /** The exact text that was hashed. */
  recordJson: string;
  fingerprint: string;
  addendum: Addendum;
}

export type Inspection = Draft | SignedInspection;

const reports = new WeakMap<Draft, { settings: Settings; report: Report }>();

/** A signed inspection shows its record; a draft follows the settings of today. */
export function reportOf(inspection: Inspection, settings: Settings): Report {
  if (inspection.status === 'signed') return inspection.record.report;
  const known = reports.get(inspection);
  if (known?.settings === settings) return known.report;
  const report = buildReport(inspection, settings);
  reports.set(inspection, { settings, report });
  return report;
}
