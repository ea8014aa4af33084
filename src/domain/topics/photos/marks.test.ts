import fc from 'fast-check';
import { outlineOf } from '../../drawings/outlines';
import { type Mark, markPath, markSchema } from './marks';
import { afterStroke, type Markup, type Pen } from './marksEditing';

const size = { width: 400, height: 200 };
const ARROW: Pen = { shape: 'arrow', color: 'red' };
const CIRCLE: Pen = { shape: 'circle', color: 'amber' };
const BLANK: Markup = { marks: [], selected: null };

function stroke(markup: Markup, pen: Pen, [x, y, toX = x, toY = y]: number[]) {
  return afterStroke(markup, pen, { start: { x, y }, end: { x: toX, y: toY }, size });
}

/** Each mark's two points, in the picture's units. */
function corners({ marks }: Markup) {
  return marks.map(({ from, to }) =>
    [from, to].flatMap(({ x, y }) => [Math.round(x * size.width), Math.round(y * size.height)]),
  );
}

describe('drawing a mark', () => {
  const ends = { from: { x: 0.75, y: 0.5 }, to: { x: 0.25, y: 0.1 } };

  test('a circle fills the box between its points, whichever way it was drawn', () => {
    const points = outlineOf(markPath({ ...CIRCLE, ...ends }, size)).flat();
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
    expect([Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)]).toEqual([
      100, 20, 300, 100,
    ]);
  });

  test('an arrow has even barbs at its head', () => {
    const arrow: Mark = { ...ARROW, from: { x: 0.25, y: 0.5 }, to: { x: 0.75, y: 0.5 } };
    expect(markPath(arrow, size)).toBe('M100,100 L300,100 M279.2,88 L300,100 L279.2,112');
  });
});

describe('a stroke', () => {
  const circled = { ...stroke(BLANK, CIRCLE, [100, 40, 300, 160]), selected: 0 };

  test('draws a mark in fractions of the picture', () => {
    expect(stroke(BLANK, ARROW, [100, 50, 900, 100])).toEqual({
      marks: [{ ...ARROW, from: { x: 0.25, y: 0.25 }, to: { x: 1, y: 0.5 } }],
      selected: null,
    });
  });

  test('from beside the mark just drawn draws another, and leaves that one alone', () => {
    const first = stroke(BLANK, ARROW, [40, 40, 200, 100]);
    expect(corners(stroke(first, ARROW, [45, 48, 200, 180]))).toEqual([
      [40, 40, 200, 100],
      [45, 48, 200, 180],
    ]);
  });

  test('that is straight still leaves a circle to see', () => {
    expect(corners(stroke(BLANK, CIRCLE, [100, 100, 200, 100]))).toEqual([[100, 90, 200, 110]]);
  });

  test('that is only a tap selects or deselects, and changes no mark', () => {
    const deselected = stroke(circled, CIRCLE, [10, 10, 14, 12]);
    expect(deselected.selected).toBeNull();
    expect(deselected.marks).toBe(circled.marks);
    expect(stroke(deselected, CIRCLE, [105, 100]).selected).toBe(0);
  });

  test('from a handle moves only that side or end', () => {
    expect(corners(stroke(circled, CIRCLE, [305, 100, 355, 130]))).toEqual([[100, 40, 350, 160]]);
    const arrowed = { ...stroke(BLANK, ARROW, [40, 40, 200, 100]), selected: 0 };
    expect(corners(stroke(arrowed, ARROW, [200, 100, 240, 150]))).toEqual([[40, 40, 240, 150]]);
  });

  test('from the line slides the mark as far as the edge, keeping its size', () => {
    expect(corners(stroke(circled, CIRCLE, [130, 58, 390, 68]))).toEqual([[200, 50, 400, 170]]);
  });

  test('from a mark that is not selected draws another', () => {
    expect(stroke({ ...circled, selected: null }, ARROW, [300, 100, 380, 20]).marks).toHaveLength(
      2,
    );
  });

  test('never leaves a mark off the picture or without size', () => {
    const travel = fc.array(fc.integer({ min: -50, max: 450 }), { minLength: 4, maxLength: 4 });
    const strokes = fc.array(fc.tuple(fc.constantFrom(ARROW, CIRCLE), travel), { minLength: 20 });
    fc.assert(
      fc.property(strokes, (all) => {
        const { marks } = all.reduce((markup, [pen, path]) => stroke(markup, pen, path), BLANK);
        for (const { from, to } of marks.map((mark) => markSchema.parse(mark))) {
          expect(Math.min(from.x, from.y, to.x, to.y)).toBeGreaterThanOrEqual(0);
          expect(Math.max(from.x, from.y, to.x, to.y)).toBeLessThanOrEqual(1);
          expect(from).not.toEqual(to);
        }
      }),
    );
  });
});
