import type { Point } from './paths';

/** A path as straight pieces, close enough to its curves for a fingertip. */
export type Outline = [from: Point, to: Point][];

const CURVE_STEPS = 8;

function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** De Casteljau's construction. */
function onCurve(controls: Point[], share: number): Point[] {
  if (controls.length === 1) return controls;
  const inner = controls.slice(1).map((next, at) => between(controls[at] ?? next, next, share));
  return onCurve(inner, share);
}

function pointsIn(command: string): Point[] {
  return (command.match(/-?[\d.]+,-?[\d.]+/g) ?? []).map((pair) => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
}

/** Reads absolute M, L, C and Z commands. */
export function outlineOf(d: string): Outline {
  const outline: Outline = [];
  let start: Point = { x: 0, y: 0 };
  let pen = start;
  const lineTo = (point: Point): void => {
    outline.push([pen, point]);
    pen = point;
  };
  for (const command of d.match(/[MLCZ][^MLCZ]*/g) ?? []) {
    const points = pointsIn(command);
    if (command.startsWith('M')) start = pen = points[0] ?? pen;
    else if (command.startsWith('L')) points.forEach(lineTo);
    else if (command.startsWith('Z')) lineTo(start);
    else {
      const controls = [pen, ...points];
      for (let step = 1; step <= CURVE_STEPS; step++)
        onCurve(controls, step / CURVE_STEPS).forEach(lineTo);
    }
  }
  return outline;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function distanceToOutline(outline: Outline, point: Point): number {
  return outline.reduce((least, [from, to]) => {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    return Math.min(least, distance(point, between(from, to, Math.min(1, Math.max(0, along)))));
  }, Infinity);
}

export type Bounds = [least: Point, most: Point];

export function boundsOf(outline: Outline): Bounds {
  const points = outline.flat();
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return [
    { x: Math.min(...xs), y: Math.min(...ys) },
    { x: Math.max(...xs), y: Math.max(...ys) },
  ];
}

export function isNearBounds([least, most]: Bounds, { x, y }: Point, reach: number): boolean {
  return x >= least.x - reach && x <= most.x + reach && y >= least.y - reach && y <= most.y + reach;
}

/** A ray from a point inside crosses the outline an odd number of times. */
export function encloses(outline: Outline, { x, y }: Point): boolean {
  const crossed = outline.filter(
    ([from, to]) =>
      from.y > y !== to.y > y && between(from, to, (y - from.y) / (to.y - from.y)).x > x,
  );
  return crossed.length % 2 === 1;
}

/** The candidate at the least distance, the last of them on a tie; none if all are out of reach. */
export function nearest<Candidate>(
  candidates: Candidate[],
  distanceTo: (candidate: Candidate, toBeat: number) => number,
  reach = Infinity,
): Candidate | undefined {
  let best: Candidate | undefined;
  let least = reach;
  for (const candidate of candidates) {
    const away = distanceTo(candidate, least);
    if (away <= least) [best, least] = [candidate, away];
  }
  return best;
}
