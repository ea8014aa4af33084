import fc from 'fast-check';
import { isSignatureDrawn, strokePath } from './signature';
import { isScroll, isWriting } from './strokes';

/** "0,0 5,5 | 9,9" is a line and a dot. */
function strokesOf(text: string) {
  return text.split(' | ').map((stroke) =>
    stroke.split(' ').map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      return { x, y };
    }),
  );
}

test.each([
  ['a quick wave', '60,140 140,115 220,145 320,120 520,135'],
  ['a tick', '200,120 230,170 330,60'],
  [
    'the initials TH, stem first',
    '100,60 100,180 | 60,60 140,60 | 180,60 180,180 | 240,60 240,180 | 180,120 240,120',
  ],
  ['an L', '100,50 100,180 170,180'],
  ['an X', '100,60 180,180 | 180,60 100,180'],
  ['a J whose hook leaves the pad', '200,60 200,270 170,300 120,275'],
])('%s is a signature', (_name, text) => {
  const strokes = strokesOf(text);
  expect(strokes.some(isScroll)).toBe(false);
  expect(isWriting(strokes)).toBe(true);
  expect(isSignatureDrawn(strokes.map(strokePath).join(''))).toBe(true);
});

test.each([
  ['a touch', '300,100 303,102'],
  ['a flick', '300,200 304,120 310,40'],
  ['a touch and flicks both ways', '90,90 | 300,200 310,40 | 340,30 325,220'],
])('%s is no writing', (_name, text) => {
  expect(isWriting(strokesOf(text))).toBe(false);
});

test.each(['60,120 300,122 540,120', '300,230 302,100 300,0'])(
  'the line %s is no signature',
  (text) => {
    expect(isSignatureDrawn(strokePath(strokesOf(text)[0]))).toBe(false);
  },
);

test('a thumb’s arc is never writing, and is a scroll once it is well off the pad', () => {
  const share = (most: number) => fc.integer({ min: -most, max: most }).map((pct) => pct / 100);
  const travel = fc.oneof(fc.integer({ min: 30, max: 600 }), fc.integer({ min: -600, max: -30 }));
  fc.assert(
    fc.property(fc.nat(240), travel, share(70), share(15), (top, down, lean, bow) => {
      const arc = [0, 0.2, 0.4, 0.6, 0.8, 1].map((along) => ({
        x: 300 + down * along * (lean + 4 * bow * (1 - along)),
        y: top + down * along,
      }));
      expect(isWriting([arc])).toBe(false);
      expect(isScroll(arc)).toBe(top + down < -30 || top + down > 270);
    }),
  );
});
