import type { Drawing, Shape } from './drawing';
import { distanceToOutline, encloses, nearest, type Outline, outlineOf } from './outlines';
import type { Panel } from './panels';
import { type Point, scaled } from './paths';

const outlines = new WeakMap<Shape, Outline>();

function distanceToShape(shape: Shape, point: Point): number {
  const outline = outlines.get(shape) ?? outlineOf(shape.d);
  outlines.set(shape, outline);
  const isLine = shape.stroke && !shape.fill;
  if (isLine) return Math.max(0, distanceToOutline(outline, point) - shape.strokeWidth / 2);
  return encloses(outline, point) ? 0 : distanceToOutline(outline, point);
}

/** The topmost wanted shape at a fraction of the drawing or, off all of them, the closest. */
export function nearestShape(
  drawing: Drawing,
  fraction: Point,
  isWanted: (shape: Shape) => boolean,
): Shape | undefined {
  const point = scaled(fraction, drawing);
  return nearest(drawing.shapes.filter(isWanted), (shape) => distanceToShape(shape, point));
}

export function nearestPanel(drawing: Drawing, fraction: Point): Panel | undefined {
  return nearestShape(drawing, fraction, (shape) => !!shape.panel)?.panel;
}
