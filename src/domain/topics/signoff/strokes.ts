import { distance } from '../../drawings/outlines';
import type { Point } from '../../drawings/paths';
import { SIGNATURE_BOX } from './signoff';

/** Strokes with no longer a pause between them are judged together. */
export const PEN_PAUSE_MS = 1500;

/** Both in the units of the signature's box. */
const LONGEST_DOT = 20;
const LONGEST_OVERSHOOT = 30;
/** A thumb's arc is at most this much longer than the straight line between its ends. */
const MOST_DETOUR = 1.12;
/** Two swipes run alike. The strokes of an X or a V differ by more than this. */
const MOST_SWIPE_SPREAD = Math.PI / 6;

function lengthOf(stroke: Point[]): number {
  return stroke.reduce((sum, point, at) => sum + distance(stroke[at - 1] ?? point, point), 0);
}

/** How far from upright a stroke leans, if it runs up or down as a scroll does. Otherwise null. */
function swipeLean(stroke: Point[]): number | null {
  const [first, last] = [stroke[0], stroke.at(-1)];
  if (!first || !last || lengthOf(stroke) > MOST_DETOUR * distance(first, last)) return null;
  const lean = Math.atan((last.x - first.x) / (last.y - first.y));
  return Math.abs(lean) <= Math.PI / 4 ? lean : null;
}

/** A swipe that has run well off the pad is a scroll, whatever came before it. */
export function isScroll(stroke: Point[]): boolean {
  const y = stroke.at(-1)?.y ?? 0;
  const overshoot = Math.max(-y, y - SIGNATURE_BOX.height);
  return overshoot > LONGEST_OVERSHOOT && swipeLean(stroke) !== null;
}

/**
 * The stem of a T looks like a short scroll, and the dot of an i like a stray touch. They are ink
 * only among strokes that can be nothing but writing.
 */
export function isWriting(strokes: Point[][]): boolean {
  const lines = strokes.filter((stroke) => lengthOf(stroke) > LONGEST_DOT);
  const leans = lines.map(swipeLean).filter((lean) => lean !== null);
  return leans.length < lines.length || Math.max(...leans) - Math.min(...leans) > MOST_SWIPE_SPREAD;
}
