import { z } from 'zod';
import type { VehicleClass } from '../templates/template';

export const wheelSchema = z.enum([
  'lf',
  'rf',
  'lr',
  'lr-inner',
  'rr',
  'rr-inner',
  'spare',
  'front',
  'rear',
]);
export type Wheel = z.infer<typeof wheelSchema>;

export const WHEEL_NAMES: Record<Wheel, string> = {
  lf: 'Left front',
  rf: 'Right front',
  lr: 'Left rear',
  'lr-inner': 'Left rear inner',
  rr: 'Right rear',
  'rr-inner': 'Right rear inner',
  spare: 'Spare',
  front: 'Front',
  rear: 'Rear',
};

export function tireName(position: Wheel, dualRear: boolean): string {
  const paired = dualRear && (position === 'lr' || position === 'rr');
  return paired ? `${WHEEL_NAMES[position]} outer` : WHEEL_NAMES[position];
}

export function brakeCorners(vehicleClass: VehicleClass): Wheel[] {
  return vehicleClass === 'motorcycle' ? ['front', 'rear'] : ['lf', 'rf', 'lr', 'rr'];
}

export function tirePositions(vehicleClass: VehicleClass, dualRear: boolean): Wheel[] {
  if (vehicleClass === 'motorcycle') return ['front', 'rear'];
  return dualRear
    ? ['lf', 'rf', 'lr', 'lr-inner', 'rr', 'rr-inner', 'spare']
    : ['lf', 'rf', 'lr', 'rr', 'spare'];
}
