import type { VehicleLookup } from '../../src/services/vehicleLookup';

// UNBUILT
export function browserVehicleLookup(): VehicleLookup {
  return {};
}
