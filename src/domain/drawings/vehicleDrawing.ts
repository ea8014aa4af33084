import { z } from 'zod';
import type { Drawing } from './drawing';
import type { Panel } from './panels';
import type { Spot, TagSpots } from './spots';

/** What a drawing shows of its vehicle. */
export const diagramSchema = z.enum(['body', 'under', 'motorcycle']);
export type Diagram = z.infer<typeof diagramSchema>;

export interface VehicleDrawing extends Drawing {
  diagram: Diagram;
  /** A point on every panel and part. */
  places: Spot[];
  /** So a pin's place does not say which side it is on. */
  fromOneSide?: boolean;
  panelNames?: Record<Panel, string>;
  /** What the guides to the vehicle photos are drawn on. An underside has none. */
  plan?: Drawing;
}

/** It has the fourteen panels, and serves the paint survey too. */
export interface BodyDrawing extends VehicleDrawing {
  panelNames: Record<Panel, string>;
  panelSpots: Record<Panel, Spot>;
  tagSpots: TagSpots;
}
