import { type Evidence, hasOwnSeverity } from '../../domain/report/finding';
import { t } from '../../i18n';
import type { CsvRow } from './csvFile';

export const COLUMNS = [
  'status',
  'vin',
  'type',
  'section',
  'name',
  'reading',
  'result',
  'figure',
  'unit',
  'text',
  'typical_limit',
  'fail_limit',
  'finding',
  'severity',
  'points_off',
  'estimate_usd',
  'detail',
  'note',
  'photos',
  'consequence',
  'remedy',
  'source',
  'fetched_at',
  'makers_limit',
  'working',
  'grading_note',
  'headline',
] as const;
export type Row = CsvRow<(typeof COLUMNS)[number]>;

export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** A blank reading shares its subject's finding, but never the pass that the others earned. */
export function blankReading(
  { finding }: Evidence,
  text: string = t('files.csv.notMeasured'),
): Row {
  return finding ? { text } : { text, result: t('findings.outcome.notInspected') };
}

/**
 * A row for each of a subject's readings. Its points, estimate and remarks are on the first row
 * only, so that a column's sum is the report's total.
 */
export function subjectRows(
  subject: Evidence,
  { detail, ...shared }: Row & { detail?: string },
  readings: Row[] = [{}],
): Row[] {
  const { title, sectionTitle, note, photos, finding } = subject;
  const numbers = photos.map(({ number }) => number);
  const once: Row = {
    headline: finding?.title,
    points_off: finding?.points,
    estimate_usd: finding?.estimate,
    detail: sentences(
      finding?.detail,
      hasOwnSeverity(subject) && t('files.csv.ownSeverity'),
      detail,
    ),
    note,
    photos: numbers.length === 1 ? numbers[0] : numbers.join('; '),
  };
  return readings.map((reading, index) => ({
    section: sectionTitle,
    name: title,
    finding: finding?.number,
    severity: finding && t(`findings.severity.${finding.severity}`),
    ...shared,
    ...reading,
    ...(index === 0 && once),
  }));
}
