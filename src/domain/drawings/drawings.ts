import { z } from 'zod';
import { BODY } from './body';
import type { Drawing } from './drawing';
import { MOTORCYCLE } from './motorcycle';
import { CAR_PANEL_NAMES, type Panel, PICKUP_PANEL_NAMES } from './panels';
import { PANEL_SPOTS, PLACE_SPOTS, type Spot, TAG_SPOTS } from './spots';
import { ELECTRIC_UNDERCARRIAGE, UNDERCARRIAGE } from './undercarriage';

/** What a drawing shows of its vehicle. A vehicle has one drawing of each at most. */
export const diagramSchema = z.enum(['body', 'under', 'motorcycle']);
export type Diagram = z.infer<typeof diagramSchema>;

interface VehicleDrawing extends Drawing {
  diagram: Diagram;
  /** A point on every panel and part. */
  places: Spot[];
  /** So a pin's place does not say which side it is on. */
  fromOneSide?: boolean;
  panelNames?: Record<Panel, string>;
}

const SEDAN = {
  ...BODY,
  diagram: 'body',
  places: PLACE_SPOTS.body,
  panelNames: CAR_PANEL_NAMES,
  panelSpots: PANEL_SPOTS,
  tagSpots: TAG_SPOTS,
} as const;

/** Those with the fourteen panels, which serve the paint survey too. */
export const BODY_DRAWINGS = {
  sedan: SEDAN,
  sedanAsPickup: { ...SEDAN, panelNames: PICKUP_PANEL_NAMES },
};
export type BodyDrawingId = keyof typeof BODY_DRAWINGS;

/** Signed records name these ids, so a released drawing never changes and never leaves. */
const DRAWINGS = {
  ...BODY_DRAWINGS,
  underside: { ...UNDERCARRIAGE, diagram: 'under', places: PLACE_SPOTS.under },
  electricUnderside: { ...ELECTRIC_UNDERCARRIAGE, diagram: 'under', places: PLACE_SPOTS.under },
  motorcycle: {
    ...MOTORCYCLE,
    diagram: 'motorcycle',
    places: PLACE_SPOTS.motorcycle,
    fromOneSide: true,
  },
} satisfies Record<string, VehicleDrawing>;
export type DrawingId = keyof typeof DRAWINGS;
export const DRAWING_IDS = Object.keys(DRAWINGS) as DrawingId[];

export function drawingOf(id: DrawingId): VehicleDrawing {
  return DRAWINGS[id];
}
