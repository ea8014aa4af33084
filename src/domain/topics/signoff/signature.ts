import { distance, distanceToOutline } from '../../drawings/outlines';
import type { Point } from '../../drawings/paths';
import { SIGNATURE_BOX } from './signoff';

/** A smudge from a glove is no signature, and nor is a straight line. */
const SMALLEST_SIGNATURE = 40;
const FLATTEST_SIGNATURE = 8;

function coordinates({ x, y }: Point): string {
  const clamp = (value: number, most: number): number =>
    Math.round(Math.min(most, Math.max(0, value)));
  return `${clamp(x, SIGNATURE_BOX.width)} ${clamp(y, SIGNATURE_BOX.height)}`;
}

/** One stroke as path data, curved through the midpoints so that a quick hand stays smooth. */
export function strokePath(points: Point[]): string {
  return points
    .map((point, index) => {
      const next = points[index + 1];
      const start = index === 0 ? `M${coordinates(point)}` : '';
      if (!next) return `${start}L${coordinates(point)}`;
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `${start}Q${coordinates(point)} ${coordinates(midpoint)}`;
    })
    .join('');
}

export function isSignatureDrawn(signature: string): boolean {
  const points = [...signature.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return false;
  return (
    points.some((point) => distance(first, point) >= SMALLEST_SIGNATURE) &&
    points.some((point) => distanceToOutline([[first, last]], point) >= FLATTEST_SIGNATURE)
  );
}
