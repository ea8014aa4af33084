import type { SectionIcon } from '../../domain/templates/template';
import type { VehicleClass } from '../../domain/templates/vehicleClasses';
import type { IconName } from '../ui/Icon';

export const VEHICLE_ICONS: Record<VehicleClass, IconName> = {
  sedan: 'car-hatchback',
  pickup: 'car-pickup',
  ev: 'car-electric',
  classic: 'car-convertible',
  motorcycle: 'motorbike',
  import: 'earth',
};

export const SECTION_ICONS: Record<SectionIcon, IconName> = {
  papers: 'file-document-outline',
  engine: 'engine-outline',
  fluids: 'oil',
  start: 'key-variant',
  body: 'car-side',
  lamps: 'car-light-high',
  tires: 'tire',
  brakes: 'car-brake-alert',
  underside: 'car-lifted-pickup',
  cabin: 'car-seat',
  climate: 'air-conditioner',
  drive: 'road-variant',
  recheck: 'thermometer-check',
  fuel: 'gas-station-outline',
  towing: 'truck-trailer',
  battery: 'car-battery',
  charging: 'ev-station',
  steering: 'steering',
  drivetrain: 'cog-outline',
  motorcycle: 'motorbike',
  tools: 'wrench-outline',
  list: 'format-list-checks',
};
