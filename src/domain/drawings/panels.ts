/** In the order of one lap around the vehicle. */
export const PANELS = [
  'front-bumper',
  'hood',
  'lf-fender',
  'lf-door',
  'roof',
  'lr-door',
  'lr-quarter',
  'trunk',
  'rear-bumper',
  'rr-quarter',
  'rr-door',
  'rf-door',
  'rf-fender',
  'rockers',
] as const;
export type Panel = (typeof PANELS)[number];

export const CAR_PANEL_NAMES: Record<Panel, string> = {
  'front-bumper': 'Front bumper',
  hood: 'Hood',
  'lf-fender': 'Left front fender',
  'lf-door': 'Left front door',
  roof: 'Roof',
  'lr-door': 'Left rear door',
  'lr-quarter': 'Left rear quarter',
  trunk: 'Trunk or hatch',
  'rear-bumper': 'Rear bumper',
  'rr-quarter': 'Right rear quarter',
  'rr-door': 'Right rear door',
  'rf-door': 'Right front door',
  'rf-fender': 'Right front fender',
  rockers: 'Rockers',
};

export const PICKUP_PANEL_NAMES: Record<Panel, string> = {
  ...CAR_PANEL_NAMES,
  roof: 'Cab roof',
  'lr-door': 'Left rear door or cab corner',
  'lr-quarter': 'Left bedside',
  trunk: 'Tailgate',
  'rr-quarter': 'Right bedside',
  'rr-door': 'Right rear door or cab corner',
};
