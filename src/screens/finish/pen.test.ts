import { PEN_PAUSE_MS } from '../../domain/topics/signoff/strokes';
import { Pen } from './pen';

jest.useFakeTimers();

const STEM = [
  { x: 100, y: 60 },
  { x: 100, y: 180 },
];
const BAR = [
  { x: 60, y: 60 },
  { x: 140, y: 60 },
];
const SCROLL = [200, 50, -50, -120].map((y) => ({ x: 300, y }));

function setUp() {
  const scrolled: number[] = [];
  const pen = new Pen((from) => (to) => scrolled.push(from - to));
  /** How many strokes it saves. */
  const draw = (points: typeof STEM) => {
    points.forEach((point) => pen.move(point, point.y));
    return pen.lift().split('M').length - 1;
  };
  return { pen, draw, scrolled };
}

test('a stem is saved with the writing that follows it or comes just before', () => {
  expect([STEM, BAR, STEM].map(setUp().draw)).toEqual([0, 2, 1]);
});

test('a flick after a pause adds nothing to a signature, and fades', () => {
  const { pen, draw } = setUp();
  draw(BAR);
  jest.advanceTimersByTime(PEN_PAUSE_MS);
  expect(draw(STEM)).toBe(0);
  expect(pen.wetInk.getState()).not.toBe('');
  jest.advanceTimersByTime(PEN_PAUSE_MS);
  expect(pen.wetInk.getState()).toBe('');
  expect(draw(BAR)).toBe(1);
});

test('a swipe off the pad scrolls the page and leaves no ink, even in mid-signature', () => {
  const { draw, scrolled } = setUp();
  expect([BAR, SCROLL, BAR].map(draw)).toEqual([1, 0, 1]);
  expect(scrolled).toEqual([70]);
});
