import { settle } from '../src/domain/inspection/consequences';
import { type Draft, startDraft } from '../src/domain/inspection/draft';
import { type Edit, patchEntry, together } from '../src/domain/inspection/edits';
import { readRecord, writeRecord } from '../src/domain/record/signedRecord';
import { buildReport } from '../src/domain/report/buildReport';
import type { Report } from '../src/domain/report/report';
import { settingsSchema } from '../src/domain/settings/settings';
import { section, startingTemplate } from '../src/domain/templates/starting/assemble';
import { newItem, type Template } from '../src/domain/templates/template';

export const VIN = '2HGFC2F61KH541938';
export const REASON =
  'Drives well, but the valve cover leaks and the battery is weak, so the price should cover both of those repairs.';
export const settings = settingsSchema.parse({ inspectorName: 'Sample inspector' });

export const gasket = newItem({ id: 'gasket', label: 'Gasket', kind: 'check' });
export const mounts = newItem({ id: 'mounts', label: 'Mounts', kind: 'check' });
export const oil = newItem({ id: 'oil', label: 'Engine oil', kind: 'fluid' });
export const voltage = newItem({
  id: 'voltage',
  label: 'Voltage',
  kind: 'measure',
  unit: 'V',
  decimals: 1,
  pass: { min: 12.4, max: null },
  failOutside: { min: 12, max: null },
});
export const doors = newItem({ id: 'doors', label: 'Doors', kind: 'check' });

/** Five items, so that tests of the rules do not depend on the starting templates' wording. */
export const smallTemplate = startingTemplate('sedan', 'Small', [
  section('Engine bay', 'engine', 1.5, [gasket, mounts, voltage, oil]),
  section('Bodywork', 'body', 2, [doors]),
]);

export function draftWith(edits: Edit[] = [], template: Template = smallTemplate): Draft {
  const blank = startDraft('sample', '2025-06-15T10:30:00-04:00', template, settings);
  return edits.reduce((draft, edit) => settle(draft, edit, settings).draft, blank);
}

export function reportWith(edits: Edit[] = [], template: Template = smallTemplate) {
  return buildReport(draftWith(edits, template), settings);
}

/** The Report as it reads back from its record. */
export function onceSigned(report: Report) {
  return readRecord(writeRecord(report, '2025-06-15T12:00:00-04:00')).report;
}

/** All that signing needs, on any template. */
export const readyToSign = together([
  patchEntry('identity', { vin: VIN }),
  patchEntry('brake:rr', { padPct: 80 }),
  patchEntry('brake:rear', { padPct: 80 }),
  patchEntry('signoff', {
    recommendation: 'negotiate',
    reason: REASON,
    signature: 'M40 160L140 60L240 160L420 90',
  }),
]);
