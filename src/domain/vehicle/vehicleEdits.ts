import { type Edit, patchEntry, putEntry } from '../inspection/edits';
import type { Identity, VehicleField } from './vehicleEntries';

export function identifyVehicle(identity: Identity): Edit {
  return putEntry('identity', identity);
}

export function overrideField(field: VehicleField, text: string): Edit {
  return patchEntry('details', ({ overrides }) => ({ overrides: { ...overrides, [field]: text } }));
}
