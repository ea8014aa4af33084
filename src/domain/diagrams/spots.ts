import type { Panel } from '../paint/panels';

/** A point in a drawing's own units. */
export type Spot = [x: number, y: number];

export const PANEL_SPOTS: Record<Panel, Spot> = {
  'front-bumper': [300, 38],
  hood: [300, 124],
  'lf-fender': [100, 184],
  'lf-door': [84, 252],
  roof: [300, 344],
  'lr-door': [86, 358],
  'lr-quarter': [112, 484],
  trunk: [300, 520],
  'rear-bumper': [300, 569],
  'rr-quarter': [488, 484],
  'rr-door': [514, 358],
  'rf-door': [516, 252],
  'rf-fender': [500, 184],
  rockers: [40, 305],
};
