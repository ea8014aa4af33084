import { SIGNATURE_BOX } from './signoff';

export interface PenPoint {
  x: number;
  y: number;
}

/** A smudge from a glove is no signature. */
const SMALLEST_SIGNATURE = 40;

function coordinates({ x, y }: PenPoint): string {
  const clamp = (value: number, most: number): number =>
    Math.round(Math.min(most, Math.max(0, value)));
  return `${clamp(x, SIGNATURE_BOX.width)} ${clamp(y, SIGNATURE_BOX.height)}`;
}

/** One stroke as path data, curved through the midpoints so that a quick hand stays smooth. */
export function strokePath(points: PenPoint[]): string {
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
  const numbers = (signature.match(/[\d.]+/g) ?? []).map(Number);
  // The numbers alternate x and y, so each is compared with the first point's own.
  return numbers.some(
    (value, index) => Math.abs(value - (numbers[index % 2] ?? value)) >= SMALLEST_SIGNATURE,
  );
}
