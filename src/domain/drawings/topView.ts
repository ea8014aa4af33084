import type { Crop, Drawing } from './drawing';

/** The view from above on every body, mirrors included. */
export const TOP_VIEW: Crop = { x: 170, y: 6, width: 260, height: 588 };

/** No side view comes this close to the middle line, and each mirror does. */
const HALF_WIDTH = 108;
const MIDDLE = TOP_VIEW.x + TOP_VIEW.width / 2;

function isSeenFromAbove(subpath: string): boolean {
  return !!subpath.match(/[\d.]+(?=,)/g)?.some((x) => Math.abs(Number(x) - MIDDLE) < HALF_WIDTH);
}

/** A body without its side views, whose roofs would reach into the crop. */
export function topViewOf(body: Drawing): Drawing {
  const shapes = body.shapes.flatMap((shape) => {
    const d = shape.d.split(/(?=M)/).filter(isSeenFromAbove).join('');
    return d ? { ...shape, d } : [];
  });
  return { ...body, shapes, labels: [] };
}
