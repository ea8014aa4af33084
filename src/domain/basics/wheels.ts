export type Wheel =
  'lf' | 'rf' | 'lr' | 'lr-inner' | 'rr' | 'rr-inner' | 'spare' | 'front' | 'rear';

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

export const AXLES = ['front', 'rear'] as const;
export type Axle = (typeof AXLES)[number];

export const AXLE_BRAKES: Record<Axle, Wheel[]> = {
  front: ['lf', 'rf', 'front'],
  rear: ['lr', 'rr', 'rear'],
};

export function axleOf(corner: Wheel): Axle {
  return AXLE_BRAKES.front.includes(corner) ? 'front' : 'rear';
}
