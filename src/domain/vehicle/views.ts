import type { VehicleClass } from '../templates/template';

const CAR_VIEWS = {
  'front-left': 'Left front',
  'front-right': 'Right front',
  'rear-right': 'Right rear',
  'rear-left': 'Left rear',
  odometer: 'Odometer',
  'vin-plate': 'VIN plate',
  engine: 'Engine bay',
  cabin: 'Cabin',
  other: 'Other views',
};

const RENAMED: Partial<Record<VehicleClass, Partial<typeof CAR_VIEWS>>> = {
  ev: { engine: 'Under the hood' },
  motorcycle: { engine: 'Engine', cabin: 'Controls' },
};

/** The suggested vehicle photos as [id, name]. The first one taken in this order is the cover. */
export function vehicleViews(vehicleClass: VehicleClass): [string, string][] {
  return Object.entries({ ...CAR_VIEWS, ...RENAMED[vehicleClass] });
}
