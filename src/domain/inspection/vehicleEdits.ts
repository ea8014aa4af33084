import type { Identity, VehicleField } from '../topics/vehicle/vehicleEntries';
import { applyChanges, type Edit, patchEntry, putEntry } from './edits';
import { entryOrBlank } from './entries';
import { afterNewVin, afterTyping } from './lookupChanges';

export function identifyVehicle(identity: Identity): Edit {
  return (draft) => {
    const { vin, nonStandard } = entryOrBlank(draft.entries, 'identity');
    const changes = putEntry('identity', identity)(draft);
    if (vin === identity.vin && nonStandard === identity.nonStandard) return changes;
    return [...changes, ...afterNewVin(applyChanges(draft, changes))];
  };
}

/** Empty text brings back the fetched value, and so does typing it. */
export function overrideField(field: VehicleField, text: string): Edit {
  return (draft) => {
    const fetched = entryOrBlank(draft.entries, 'decode').fields[field];
    const changes = patchEntry('details', ({ overrides }) => ({
      overrides: { ...overrides, [field]: text.trim() === fetched ? '' : text },
    }))(draft);
    return [...changes, ...afterTyping(draft, changes)];
  };
}
