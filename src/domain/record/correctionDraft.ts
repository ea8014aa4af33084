import { kindOf } from '../basics/subject';
import { fittingDrawings } from '../drawings/fittingDrawings';
import type { Draft } from '../inspection/draft';
import { applyChanges, patchEntry, putEntry, together } from '../inspection/edits';
import { type EntryKey, entriesOfKind, entryOrBlank } from '../inspection/entries';
import { factsOf } from '../inspection/vehicleFacts';
import { baselineOf } from '../report/changes';
import { newerLookup } from '../report/latestLookups';
import type { SignedInspection } from './inspection';

/** Digits left on the pad never counted, and a loss that was checked is settled. */
function leftovers({ entries }: Draft): EntryKey[] {
  const checked = entriesOfKind(entries, 'lost').filter(([, loss]) => loss.checked);
  return [
    ...(Object.keys(entries) as EntryKey[]).filter((key) => kindOf(key) === 'pending'),
    ...checked.map(([row]) => `lost:${row}` as const),
  ];
}

/** `locked` is the draft that `original` was signed from. */
export function correctionDraft(
  original: SignedInspection,
  locked: Draft,
  { id, reason }: { id: string; reason: string },
): Draft {
  const { addendum, fingerprint } = original;
  const { report, signedAt } = original.record;
  const carryOver = together([
    ...leftovers(locked).map((key) => putEntry(key, null)),
    putEntry('decode', newerLookup(entryOrBlank(locked.entries, 'decode'), addendum.decode)),
    putEntry('recalls', newerLookup(entryOrBlank(locked.entries, 'recalls'), addendum.recalls)),
    patchEntry('facts', { drawings: report.drawings }),
    patchEntry('signoff', { signature: '' }),
    putEntry('baseline', baselineOf(report)),
  ]);
  const copy = applyChanges({ ...locked, id }, carryOver(locked));
  const link = putEntry('correction', {
    replacesId: original.id,
    replacesFingerprint: fingerprint,
    replacesSignedAt: signedAt,
    reason,
    limits: report.limits,
    inspector: report.inspector,
    business: report.business,
    fittedDrawings: fittingDrawings(factsOf(copy)),
  });
  return applyChanges(copy, link(copy));
}
