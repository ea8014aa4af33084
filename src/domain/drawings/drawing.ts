import type { Panel } from './panels';
import type { Point, Size } from './paths';

/** How far a reading lies from the median. It is only "measured" while there is no median. */
export type HeatBand = 'measured' | 'near' | 'apart' | 'outlier';

/** What a shape is made of. The theme gives each its colour. */
export type Material =
  | 'panel'
  | 'trim'
  | 'frame'
  | 'rubber'
  | 'fabric'
  | 'glass'
  | 'headlamp'
  | 'tailLamp'
  | 'outline'
  | 'crease'
  | 'label'
  | 'figure'
  | 'tag'
  | 'onTag'
  | 'active'
  | HeatBand;

/** One SVG path, drawn with round joins and caps. */
export interface Shape {
  /** Absolute M, L, C and Z commands only, so that a tap can be tested against it. */
  d: string;
  fill?: Material;
  stroke?: Material;
  strokeWidth: number;
  dash?: string;
  /** What a pin on this shape is on: one of the fourteen panels, or a part in words. */
  panel?: Panel;
  part?: string;
  /** On a callout's leader: the part that it points to. */
  callsOut?: string;
}

/** Semibold text, with `y` at its baseline. */
export interface Label extends Point {
  text: string;
  size: number;
  anchor: 'start' | 'middle' | 'end';
  fill: Material;
  /** The point that the words are about. A touch on them is a touch there. */
  about?: Point;
  callsOut?: string;
}

/** The screen and the PDF both draw the shapes in order, then the labels. */
export interface Drawing extends Size {
  shapes: Shape[];
  labels: Label[];
}

export type Crop = Point & Size;

/** From the middle of a capital down to its baseline, as a share of the type size. */
const HALF_CAP_HEIGHT = 0.36;

/** Text whose middle is at the height `y`. */
export function label(text: string, x: number, y: number, look: Partial<Label> = {}): Label {
  const { size = 23, anchor = 'middle', fill = 'label', ...rest } = look;
  return { ...rest, text, x, y: Math.round(y + size * HALF_CAP_HEIGHT), size, anchor, fill };
}

/** Of an average character, as a share of the type size. */
const CHARACTER_WIDTH = 0.6;

export function distanceToLabel({ text, x, y, size, anchor }: Label, point: Point): number {
  const halfWidth = (text.length * size * CHARACTER_WIDTH) / 2;
  const middle = x + halfWidth * { start: 1, middle: 0, end: -1 }[anchor];
  return Math.hypot(
    Math.max(0, Math.abs(point.x - middle) - halfWidth),
    Math.max(0, Math.abs(point.y - (y - size * HALF_CAP_HEIGHT)) - size / 2),
  );
}

export function solid(fill: Material, d: string, strokeWidth = 2): Shape {
  return { d, fill, stroke: strokeWidth > 0 ? 'outline' : undefined, strokeWidth };
}

export function line(stroke: Material, strokeWidth: number, d: string, dash?: string): Shape {
  return { d, stroke, strokeWidth, dash };
}

export function crease(d: string): Shape {
  return line('crease', 1.2, d);
}

export function panel(id: Panel, d: string): Shape {
  return { ...solid('panel', d), panel: id };
}

/** Not drawn, but a tap can land on it. */
export function area(d: string): Shape {
  return { d, strokeWidth: 0 };
}

/** Where a side panel shows in the view from above, so that a tap there finds it. */
export function flank(id: Panel, d: string): Shape {
  return { ...area(d), panel: id };
}

export function part(name: string, ...shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, part: name }));
}
