import type { VehicleLookup } from '../services/vehicleLookup';

// UNBUILT
export function liveNhtsa(): VehicleLookup {
  return {};
}
