import { z } from 'zod';
import { BODY_DRAWINGS } from './bodies';
import { MOTORCYCLE } from './motorcycle';
import { MOTORCYCLE_PLAN } from './plans';
import { PLACE_SPOTS } from './spots';
import { UNDERSIDES } from './undersides';
import type { VehicleDrawing } from './vehicleDrawing';

/** Signed records name these ids, so a released drawing never changes and never leaves. */
const DRAWINGS = {
  ...BODY_DRAWINGS,
  ...UNDERSIDES,
  motorcycle: {
    ...MOTORCYCLE,
    diagram: 'motorcycle',
    places: PLACE_SPOTS.motorcycle,
    fromOneSide: true,
    plan: MOTORCYCLE_PLAN,
  },
} satisfies Record<string, VehicleDrawing>;
export type DrawingId = keyof typeof DRAWINGS;
export type BodyDrawingId = keyof typeof BODY_DRAWINGS;
/** The vehicle's own body comes first. */
export type DrawingIds = [DrawingId, ...DrawingId[]];
export const DRAWING_IDS = Object.keys(DRAWINGS) as DrawingId[];
export const drawingIdSchema = z.enum(DRAWING_IDS);

export function drawingOf(id: DrawingId): VehicleDrawing {
  return DRAWINGS[id];
}

export function isBodyDrawing(id: DrawingId): id is BodyDrawingId {
  return id in BODY_DRAWINGS;
}
