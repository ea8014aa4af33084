import { distanceToLabel, type Drawing, type Shape } from './drawing';
import {
  type Bounds,
  boundsOf,
  distanceToOutline,
  encloses,
  isNearBounds,
  nearest,
  type Outline,
  outlineOf,
} from './outlines';
import type { Panel } from './panels';
import { fractionOf, type Point, scaled } from './paths';

/** In a drawing's units: about half a fingertip. */
const WORDS_REACH = 32;

const outlines = new WeakMap<Shape, [Outline, Bounds]>();

function measure(shape: Shape): [Outline, Bounds] {
  const outline = outlineOf(shape.d);
  const measured: [Outline, Bounds] = [outline, boundsOf(outline)];
  outlines.set(shape, measured);
  return measured;
}

/** A shape that plainly cannot beat `toBeat` is not measured. */
function distanceToShape(shape: Shape, point: Point, toBeat: number): number {
  const [outline, bounds] = outlines.get(shape) ?? measure(shape);
  if (!isNearBounds(bounds, point, toBeat + shape.strokeWidth + 1)) return Infinity;
  const isLine = shape.stroke && !shape.fill;
  if (isLine) return Math.max(0, distanceToOutline(outline, point) - shape.strokeWidth / 2);
  return encloses(outline, point) ? 0 : distanceToOutline(outline, point);
}

export function isPlace({ panel, part }: Shape): boolean {
  return !!(panel ?? part);
}

/** For a touch on a drawing's words, or nearer to them than to any place: what they are about. */
export function spotNamedAt(drawing: Drawing, fraction: Point): Point | undefined {
  const point = scaled(fraction, drawing);
  const naming = drawing.labels.filter(({ about }) => about);
  const words = nearest(naming, (label) => distanceToLabel(label, point), WORDS_REACH);
  if (!words?.about) return undefined;
  const away = distanceToLabel(words, point);
  const isNearer = (shape: Shape): boolean =>
    isPlace(shape) && distanceToShape(shape, point, away) < away;
  return drawing.shapes.some(isNearer) ? undefined : fractionOf(words.about, drawing);
}

/** The topmost wanted shape at a fraction of the drawing or, off all of them, the closest. */
export function nearestShape(
  drawing: Drawing,
  fraction: Point,
  isWanted: (shape: Shape) => boolean,
): Shape | undefined {
  const point = scaled(spotNamedAt(drawing, fraction) ?? fraction, drawing);
  return nearest(drawing.shapes.filter(isWanted), (shape, toBeat) =>
    distanceToShape(shape, point, toBeat),
  );
}

export function nearestPanel(drawing: Drawing, fraction: Point): Panel | undefined {
  return nearestShape(drawing, fraction, (shape) => !!shape.panel)?.panel;
}
