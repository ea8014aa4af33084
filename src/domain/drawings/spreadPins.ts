import { sum } from '../basics/text/numbers';
import type { Point, Size } from './paths';

/** In radii: how far a moved disc keeps from every spot, so that its leader line shows. */
const CLEARANCE = 1.7;

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Places around a spot, about `gap` apart, those nearest to `heading` first. */
function ring({ x, y }: Point, reach: number, gap: number, heading: number): Point[] {
  const count = Math.ceil((2 * Math.PI * reach) / gap);
  return Array.from({ length: count }, (_, index) => {
    const steps = Math.ceil(index / 2) * (index % 2 ? 1 : -1);
    const angle = heading + (2 * Math.PI * steps) / count;
    return { x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) };
  });
}

/**
 * Where to draw each pin's disc so that none hides another. A pin with room stays on its spot.
 * One in a crowd takes the nearest free place on the drawing, or stays if the drawing is full.
 */
export function spreadPins(spots: Point[], radius: number, { width, height }: Size): Point[] {
  const crowds = spots.map((spot) => spots.filter((other) => distance(spot, other) < 2 * radius));
  const discs = spots.filter((_, index) => crowds[index]?.length === 1);
  const isFree = (place: Point): boolean =>
    Math.min(place.x, place.y, width - place.x, height - place.y) >= 0 &&
    discs.every((disc) => distance(place, disc) >= 2 * radius) &&
    spots.every((spot) => distance(place, spot) >= CLEARANCE * radius);

  return spots.map((spot, index) => {
    const crowd = crowds[index] ?? [];
    if (crowd.length === 1) return spot;
    const away = (axis: keyof Point): number => sum(crowd.map((other) => spot[axis] - other[axis]));
    const heading = Math.atan2(away('y'), away('x'));
    for (let reach = 2 * radius; reach < Math.max(width, height); reach += radius) {
      const place = ring(spot, reach, radius, heading).find(isFree);
      if (!place) continue;
      discs.push(place);
      return place;
    }
    return spot;
  });
}
