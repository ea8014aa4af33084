import { UserError } from '../domain/basics/userError';

/** Call it between steps, with 0 to 1. It lets the screen draw, and throws once cancelled. */
export type Progress = (fraction: number) => Promise<void>;

interface Watcher {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export class CancelledError extends UserError {
  constructor() {
    super('It was cancelled.');
  }
}

/** Each pause can cost a frame, which is too much to pay for every one of a thousand files. */
const WORK_BETWEEN_PAUSES_MS = 25;

export function progressOf({ signal, onProgress }: Watcher): Progress {
  let resumedAt = -Infinity;
  return async (fraction) => {
    if (!signal?.aborted && performance.now() - resumedAt >= WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(fraction);
      // Only a timer lets a tap through: React Native's setImmediate is a microtask.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      resumedAt = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}

/** The progress of one stage, which fills the whole from `start` to `end`. */
export function partOf(progress: Progress, start: number, end: number): Progress {
  return (fraction) => progress(start * (1 - fraction) + end * fraction);
}
