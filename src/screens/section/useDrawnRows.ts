import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { TARGET } from '../../theme/layout';

const BATCH = 6;
const BETWEEN_BATCHES_MS = 30;
/** More than any starting section has, so that there neither a tap nor a flick waits for a row. */
const LEAST_AHEAD = 18;

/**
 * The first row to draw, and the way to draw earlier ones. A list that opens far down starts a batch
 * before the row that is `sought` (−1 for none), or it would have to draw every one above it.
 */
export function useFirstRow(
  total: number,
  sought: number,
): [first: number, drawEarlier: () => void] {
  const justBefore = (row: number): number => (row < LEAST_AHEAD + BATCH ? 0 : row - BATCH);
  const [first, setFirst] = useState(justBefore(sought));
  const needed = sought < 0 ? Math.max(0, total - 1) : sought;
  if (needed < first) setFirst(justBefore(needed));
  return [first, () => setFirst(Math.max(0, first - LEAST_AHEAD))];
}

/**
 * How far down a list's rows to draw: at once as far as a batch from `start`, then more in the
 * background. They stay drawn, where a FlatList would draw and drop rows whenever the pad resizes it.
 */
export function useDrawnRows(total: number, start: number): [count: number, drawMore: () => void] {
  // However slim they are, they must overfill the window, since only a scroll asks for more.
  const ahead = Math.max(LEAST_AHEAD, Math.ceil(useWindowDimensions().height / TARGET.least));
  const [drawn, setDrawn] = useState(BATCH);
  const [reached, setReached] = useState(0);
  if (reached < start) setReached(start);
  if (drawn < start + BATCH) setDrawn(start + BATCH);
  // A whole list stays whole when it gains a row.
  else if (drawn >= total && drawn < Infinity) setDrawn(Infinity);

  const isDrawing = drawn < reached + ahead;
  useEffect(() => {
    if (!isDrawing) return;
    const drawBatch = (): void => startTransition(() => setDrawn(drawn + BATCH));
    const timer = setTimeout(drawBatch, BETWEEN_BATCHES_MS);
    return () => clearTimeout(timer);
  }, [drawn, isDrawing]);
  return [Math.min(total, drawn), () => !isDrawing && drawn < total && setReached(drawn)];
}
