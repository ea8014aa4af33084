import { z } from 'zod';
import { at, oval, type Point, type Size } from '../../drawings/paths';

/** In fractions of the upright picture. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

/** An arrow runs from tail to head; a circle fills the box between the two points. */
export const markSchema = z.object({
  shape: z.enum(['arrow', 'circle']),
  color: z.enum(['amber', 'red', 'white']),
  from: pointSchema,
  to: pointSchema,
});
export type Mark = z.infer<typeof markSchema>;

/** Shares of the picture's longer side, so that a mark looks the same at every size. */
const STROKE = 0.011;
const EDGE = 0.018;
const ARROWHEAD = 0.06;
const ARROWHEAD_ANGLE = Math.PI / 6;

/** Stroke each path twice, unfilled and with round ends: the dark edge, then the mark's colour. */
export function markStrokes({ width, height }: Size): { edge: number; color: number } {
  const longer = Math.max(width, height);
  return { edge: longer * EDGE, color: longer * STROKE };
}

function arrow(tail: Point, head: Point, longestBarb: number): string {
  const back = Math.atan2(tail.y - head.y, tail.x - head.x);
  const length = Math.min(longestBarb, Math.hypot(tail.x - head.x, tail.y - head.y) / 2);
  const barb = (turn: number): string =>
    at(head.x + length * Math.cos(back + turn), head.y + length * Math.sin(back + turn));
  const tip = at(head.x, head.y);
  return `M${at(tail.x, tail.y)} L${tip} M${barb(ARROWHEAD_ANGLE)} L${tip} L${barb(-ARROWHEAD_ANGLE)}`;
}

/** SVG path data for a mark on a picture of this size. */
export function markPath(mark: Mark, { width, height }: Size): string {
  const from = { x: mark.from.x * width, y: mark.from.y * height };
  const to = { x: mark.to.x * width, y: mark.to.y * height };
  if (mark.shape === 'arrow') return arrow(from, to, Math.max(width, height) * ARROWHEAD);
  const [rx, ry] = [Math.abs(to.x - from.x) / 2, Math.abs(to.y - from.y) / 2];
  return oval((from.x + to.x) / 2, (from.y + to.y) / 2, rx, ry);
}
