// UNBUILT
export type VehicleLookup = object;
