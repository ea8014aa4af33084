import { distance, distanceToOutline, nearest, outlineOf } from '../../drawings/outlines';
import { fractionOf, type Point, scaled, type Size } from '../../drawings/paths';
import { type Mark, markPath } from './marks';

/** A photo's marks, and the one that shows its handles. */
export interface Markup {
  marks: Mark[];
  selected: number | null;
}

export type Pen = Pick<Mark, 'shape' | 'color'>;

/** A finger's travel over a picture that is shown at `size`, in the units of that size. */
export interface Stroke {
  start: Point;
  end: Point;
  size: Size;
}

/** At a fraction of the picture. Pulling it moves one end of its mark along the given axes. */
interface Handle extends Point {
  end: 'from' | 'to';
  axes: 'x' | 'y' | 'xy';
}

const REACH = 24;
/** A finger that travels less than this has tapped. */
const SHORTEST_STROKE = 10;
const SMALLEST_MARK = 20;

export function handlesOf({ shape, from, to }: Mark): Handle[] {
  const ends = [
    ['from', from],
    ['to', to],
  ] as const;
  return ends.flatMap(([end, { x, y }]): Handle[] =>
    shape === 'arrow'
      ? [{ end, axes: 'xy', x, y }]
      : [
          { end, axes: 'x', x, y: (from.y + to.y) / 2 },
          { end, axes: 'y', x: (from.x + to.x) / 2, y },
        ],
  );
}

/** Slides a mark by fractions of the picture, as far as keeps all of it on the picture. */
function slid(mark: Mark, by: Point): Mark {
  const { from, to } = mark;
  const [dx = 0, dy = 0] = (['x', 'y'] as const).map((axis) =>
    Math.min(
      1 - Math.max(from[axis], to[axis]),
      Math.max(-Math.min(from[axis], to[axis]), by[axis]),
    ),
  );
  return { ...mark, from: { x: from.x + dx, y: from.y + dy }, to: { x: to.x + dx, y: to.y + dy } };
}

/** Widens a circle that a straight stroke would leave as a line. Null for an arrow with no length. */
function visible(mark: Mark, size: Size): Mark | null {
  const { from, to } = mark;
  if (mark.shape === 'arrow') {
    return distance(scaled(from, size), scaled(to, size)) < SHORTEST_STROKE ? null : mark;
  }
  const rx = Math.min(1, Math.max(Math.abs(to.x - from.x), SMALLEST_MARK / size.width)) / 2;
  const ry = Math.min(1, Math.max(Math.abs(to.y - from.y), SMALLEST_MARK / size.height)) / 2;
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  return slid({ ...mark, from: { x: -rx, y: -ry }, to: { x: rx, y: ry } }, middle);
}

function markAt(marks: Mark[], point: Point, size: Size): Mark | undefined {
  return nearest(marks, (mark) => distanceToOutline(outlineOf(markPath(mark, size)), point), REACH);
}

/** The mark pulled by a handle or slid by its line; null if the stroke began on neither. */
function reshaped(mark: Mark, { start, end, size }: Stroke): Mark | null {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const handle = nearest(handlesOf(mark), (one) => distance(scaled(one, size), start), REACH);
  if (!handle) {
    const onItsLine = markAt([mark], start, size);
    return onItsLine ? slid(mark, { x: dx / size.width, y: dy / size.height }) : null;
  }
  const { x, y } = scaled(mark[handle.end], size);
  const pulled = { x: handle.axes === 'y' ? x : x + dx, y: handle.axes === 'x' ? y : y + dy };
  return visible({ ...mark, [handle.end]: fractionOf(pulled, size) }, size) ?? mark;
}

/**
 * A drag from the selected mark reshapes it, and any other drag draws a new one. Only a tap
 * selects, so a second mark can start right beside the first.
 */
export function afterStroke({ marks, selected }: Markup, pen: Pen, stroke: Stroke): Markup {
  const { start, end, size } = stroke;
  if (distance(start, end) < SHORTEST_STROKE) {
    const tapped = markAt(marks, start, size);
    return { marks, selected: tapped ? marks.indexOf(tapped) : null };
  }
  const held = selected === null ? undefined : marks[selected];
  const changed = held && reshaped(held, stroke);
  if (changed)
    return { marks: marks.map((mark, at) => (at === selected ? changed : mark)), selected };

  const drawn = visible({ ...pen, from: fractionOf(start, size), to: fractionOf(end, size) }, size);
  return drawn ? { marks: [...marks, drawn], selected: null } : { marks, selected };
}
