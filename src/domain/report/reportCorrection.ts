import { type Entries, findEntry } from '../inspection/entries';
import { changesSince } from './changes';
import type { Report, ReportCorrection } from './report';

const NOT_COMPARED =
  'The changes could not be listed, because the copy of the earlier report was damaged.';

export function reportCorrection(entries: Entries, report: Report): ReportCorrection | null {
  const entry = findEntry(entries, 'correction');
  if (!entry) return null;
  const { replacesId, replacesFingerprint, replacesSignedAt, reason } = entry;
  const baseline = findEntry(entries, 'baseline');
  let changes: string[] | undefined;
  return {
    replacesId,
    replacesFingerprint,
    replacesSignedAt,
    reason: reason.trim(),
    takesInAddendum: entry.takesInAddendum,
    // Every tap builds a Report, and hardly any needs the comparison.
    get changes() {
      return (changes ??= baseline ? changesSince(baseline, report) : [NOT_COMPARED]);
    },
  };
}
