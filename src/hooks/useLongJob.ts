import { useEffect, useRef, useState } from 'react';
import { CancelledError, type Progress, progressOf } from '../storage/progress';

type JobState<Result> =
  | { status: 'idle' | 'picking' | 'cancelled' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown };

export interface LongJob<Result> {
  state: JobState<Result>;
  start(): void;
  cancel(): void;
  /** Forgets how it ended. */
  reset(): void;
}

/**
 * Work that starts with a picker and goes on with progress. It returns null when the picker is
 * dismissed. Leaving the screen cancels it.
 */
export function useLongJob<Result>(
  work: (progress: Progress) => Promise<Result | null>,
): LongJob<Result> {
  const [state, setState] = useState<JobState<Result>>({ status: 'idle' });
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run({ signal }: AbortController): Promise<JobState<Result>> {
    const onProgress = (fraction: number): void => setState({ status: 'running', fraction });
    try {
      const result = await work(progressOf({ signal, onProgress }));
      return result === null ? { status: 'idle' } : { status: 'done', result };
    } catch (error) {
      return error instanceof CancelledError
        ? { status: 'cancelled' }
        : { status: 'failed', error };
    } finally {
      running.current = null;
    }
  }

  return {
    state,
    start() {
      if (running.current) return;
      running.current = new AbortController();
      setState({ status: 'picking' });
      void run(running.current).then(setState);
    },
    cancel: () => running.current?.abort(),
    reset: () => setState({ status: 'idle' }),
  };
}
