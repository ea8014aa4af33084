import { kindOf } from '../basics/subject';
import { fittingDrawings } from '../drawings/fittingDrawings';
import type { Draft } from '../inspection/draft';
import { applyChanges, patchEntry, putEntry, together } from '../inspection/edits';
import { type EntryKey, entriesOfKind, entryOrBlank } from '../inspection/entries';
import { factsOf, printedFactsOf } from '../inspection/vehicleFacts';
import { baselineOf } from '../report/changes';
import { latestLookups, newerLookup } from '../report/latestLookups';
import type { Report } from '../report/report';
import { reportAddendum } from '../report/reportAddendum';
import type { KnownFact } from '../topics/vehicle/knownFacts';
import { VEHICLE_FIELDS } from '../topics/vehicle/vehicleEntries';
import type { SignedInspection } from './inspection';

/** Digits left on the pad never counted, and a loss that was checked is settled. */
function leftovers({ entries }: Draft): EntryKey[] {
  const checked = entriesOfKind(entries, 'lost').filter(([, loss]) => loss.checked);
  return [
    ...(Object.keys(entries) as EntryKey[]).filter((key) => kindOf(key) === 'pending'),
    ...checked.map(([row]) => `lost:${row}` as const),
  ];
}

/** All that the original's files tell. A late lookup that only confirms a fact changes nothing. */
function withAddendum(
  { record: { report }, addendum }: SignedInspection,
  factsNow: KnownFact[],
): Report {
  const { fields: latest, decode, recalls } = latestLookups(report, addendum);
  const fields = { ...report.vehicle.fields };
  for (const name of VEHICLE_FIELDS) fields[name] = { ...fields[name], value: latest[name].value };
  const facts = report.facts.map(
    (signed) =>
      factsNow.find(
        ({ fact, value, origin }) =>
          origin === 'lookup' && fact === signed.fact && value === signed.value,
      ) ?? signed,
  );
  return { ...report, vehicle: { ...report.vehicle, fields, decode }, recalls, facts };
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
  ]);
  const copy = applyChanges({ ...locked, id }, carryOver(locked));
  const link = putEntry('correction', {
    replacesId: original.id,
    replacesFingerprint: fingerprint,
    replacesSignedAt: signedAt,
    reason,
    takesInAddendum: reportAddendum(addendum) !== null,
    limits: report.limits,
    inspector: report.inspector,
    business: report.business,
    fittedDrawings: fittingDrawings(factsOf(copy)),
  });
  const baseline = putEntry('baseline', baselineOf(withAddendum(original, printedFactsOf(copy))));
  return applyChanges(copy, together([link, baseline])(copy));
}
