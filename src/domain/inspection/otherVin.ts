import { kindOf } from '../basics/subject';
import { type Identity, VEHICLE_FIELDS } from '../topics/vehicle/vehicleEntries';
import type { Draft } from './draft';
import { applyChanges, type Edit, patchEntry, together } from './edits';
import { entryOrBlank } from './entries';
import { isBlank } from './otherTemplate';
import { identifyVehicle } from './vehicleEdits';

/** Fetched, or written for every draft. What the inspector recorded in them is counted apart. */
const NO_SIGN_OF_WORK = ['identity', 'decode', 'recalls', 'details', 'facts'];

/** The year, make, model, body and engine, as far as they were typed. */
export function typedNames({ entries }: Draft): string[] {
  const { overrides } = entryOrBlank(entries, 'details');
  return VEHICLE_FIELDS.flatMap((field) => overrides[field]?.trim() || []);
}

function isAnythingRecorded(draft: Draft): boolean {
  const { entries, photos } = draft;
  const { odometer, dualRear } = entryOrBlank(entries, 'details');
  return (
    odometer !== null ||
    dualRear ||
    typedNames(draft).length > 0 ||
    Object.values(entryOrBlank(entries, 'facts').chosen).some(Boolean) ||
    photos.some(({ deleted }) => !deleted) ||
    Object.entries(entries).some(
      ([key, entry]) => !NO_SIGN_OF_WORK.includes(kindOf(key)) && !isBlank(key, entry),
    )
  );
}

/** Whether this VIN could put one vehicle's findings under another's name. */
export function mayBeAnotherVehicle(draft: Draft, vin: string): boolean {
  const saved = entryOrBlank(draft.entries, 'identity').vin;
  return saved !== '' && saved !== vin && isAnythingRecorded(draft);
}

/** Keeps the work, and lets the new VIN name the vehicle. */
export function identifyAfresh(identity: Identity): Edit {
  return (draft) => {
    const cleared = patchEntry('details', { overrides: {} })(draft);
    return [...cleared, ...identifyVehicle(identity)(applyChanges(draft, cleared))];
  };
}

/** All that a new draft takes over from the one in which its VIN was entered. */
export function forSameClient({ entries }: Draft, identity: Identity): Edit {
  const { clientName } = entryOrBlank(entries, 'details');
  return together([patchEntry('details', { clientName }), identifyVehicle(identity)]);
}
