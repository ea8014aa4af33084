import { z } from 'zod';
import type { Facts } from '../basics/facts';
import type { TreadPoint, TreadUnit } from '../basics/tread';
import type { Wheel } from '../basics/wheels';
import type { DrawingIds } from '../drawings/drawings';
import type { ThresholdName } from '../settings/thresholds';
import { CAR_VIEWS, MOTORCYCLE_VIEWS, type VehicleView } from './views';

export const VEHICLE_CLASSES = [
  'sedan',
  'pickup',
  'ev',
  'classic',
  'motorcycle',
  'import',
] as const;
export const vehicleClassSchema = z.enum(VEHICLE_CLASSES);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

/** What a class of vehicle has. Code asks this table, and never compares the class itself. */
export interface ClassTraits {
  /** The facts that are asked, each with what is assumed until it is known. */
  usual: Facts;
  /** Release 1 drew by class, so its pins and paint readings lie on these. */
  firstDrawings: DrawingIds;
  /** The suggested vehicle photos by id. The first one taken in this order is the cover. */
  views: Record<string, VehicleView>;
  wheelLayout: 'corners' | 'inLine';
  brakes: Wheel[];
  tires: Wheel[];
  /** The tires with dual rears, where it can have them. */
  dualTires?: Wheel[];
  treadPointNames: Record<TreadPoint, string>;
  thresholdSetting: ThresholdName;
  wornOutTreadMm: number;
  /** The most that its tires have when new. */
  newTreadMm: number;
  /** These two start an inspection whatever the settings say. */
  treadUnit?: TreadUnit;
  odometerUnit?: 'km';
  /** Made for another market, so US rules on the VIN's year do not bind it. */
  foreignVin?: boolean;
}

const CAR: ClassTraits = {
  usual: { body: 'sedan', power: 'gas', transmission: 'automatic', drive: 'front', roof: 'fixed' },
  firstDrawings: ['sedan', 'underside'],
  views: CAR_VIEWS,
  wheelLayout: 'corners',
  brakes: ['lf', 'rf', 'lr', 'rr'],
  tires: ['lf', 'rf', 'lr', 'rr', 'spare'],
  treadPointNames: { outer: 'Outer', center: 'Center', inner: 'Inner' },
  thresholdSetting: 'treadThreshold',
  wornOutTreadMm: 1.6,
  newTreadMm: 11,
};

const TRAITS: Record<VehicleClass, ClassTraits> = {
  sedan: CAR,
  pickup: {
    ...CAR,
    usual: { ...CAR.usual, body: 'pickup', drive: '4wd' },
    firstDrawings: ['sedanAsPickup', 'underside'],
    dualTires: ['lf', 'rf', 'lr', 'lr-inner', 'rr', 'rr-inner', 'spare'],
    newTreadMm: 15,
  },
  ev: {
    ...CAR,
    usual: { ...CAR.usual, power: 'electric' },
    firstDrawings: ['sedan', 'electricUnderside'],
  },
  classic: { ...CAR, usual: { ...CAR.usual, drive: 'rear', voltage: 'twelveVolt' } },
  motorcycle: {
    usual: { transmission: 'manual', finalDrive: 'chain' },
    firstDrawings: ['motorcycle'],
    views: MOTORCYCLE_VIEWS,
    wheelLayout: 'inLine',
    brakes: ['front', 'rear'],
    tires: ['front', 'rear'],
    treadPointNames: { outer: 'Left', center: 'Center', inner: 'Right' },
    thresholdSetting: 'motorcycleTreadThreshold',
    wornOutTreadMm: 1,
    newTreadMm: 11,
    treadUnit: 'mm',
  },
  import: {
    ...CAR,
    usual: { ...CAR.usual, transmission: 'manual' },
    odometerUnit: 'km',
    foreignVin: true,
  },
};

/** Takes a template or a Report. */
export function traitsOf({ vehicleClass }: { vehicleClass: VehicleClass }): ClassTraits {
  return TRAITS[vehicleClass];
}
