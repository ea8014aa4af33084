/** Call it between steps, with 0 to 1. It lets the screen draw, and throws once cancelled. */
export type Progress = (fraction: number) => Promise<void>;

interface Watcher {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export class CancelledError extends Error {
  constructor() {
    super('It was cancelled.');
  }
}

export function progressOf({ signal, onProgress }: Watcher): Progress {
  return async (fraction) => {
    if (!signal?.aborted) onProgress?.(fraction);
    // Only a timer lets a tap through: React Native's setImmediate is a microtask.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new CancelledError();
  };
}
