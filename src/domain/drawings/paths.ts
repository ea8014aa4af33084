import { roundTo } from '../basics/text/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** How far from a corner a cubic's control points lie when it draws a quarter circle. */
const CORNER_INSET = 0.4477;

/** A point as it is written in path data. */
export function at(x: number, y: number): string {
  return `${roundTo(x, 1)},${roundTo(y, 1)}`;
}

/** Path data for a rectangle with rounded corners. */
export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  rx: number,
  ry = rx,
): string {
  const [right, bottom] = [x + width, y + height];
  const [dx, dy] = [rx * CORNER_INSET, ry * CORNER_INSET];
  return [
    `M${at(x + rx, y)} L${at(right - rx, y)}`,
    `C${at(right - dx, y)} ${at(right, y + dy)} ${at(right, y + ry)} L${at(right, bottom - ry)}`,
    `C${at(right, bottom - dy)} ${at(right - dx, bottom)} ${at(right - rx, bottom)}`,
    `L${at(x + rx, bottom)} C${at(x + dx, bottom)} ${at(x, bottom - dy)} ${at(x, bottom - ry)}`,
    `L${at(x, y + ry)} C${at(x, y + dy)} ${at(x + dx, y)} ${at(x + rx, y)} Z`,
  ].join(' ');
}

/** Path data for a circle or an ellipse. */
export function oval(x: number, y: number, rx: number, ry = rx): string {
  return box(x - rx, y - ry, 2 * rx, 2 * ry, rx, ry);
}

/** The point at a fraction of a box. */
export function scaled({ x, y }: Point, { width, height }: Size): Point {
  return { x: x * width, y: y * height };
}

/** A point as fractions of a box; one outside it lands on its edge. */
export function fractionOf({ x, y }: Point, { width, height }: Size): Point {
  const inside = (share: number): number => Math.min(1, Math.max(0, share));
  return { x: inside(x / width), y: inside(y / height) };
}
