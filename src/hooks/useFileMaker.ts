import { useEffect, useRef, useState } from 'react';
import { t } from '../i18n';
import { type Progress, progressOf } from '../storage/progress';
import { useFailureToast } from './useFailureToast';
import { usePlanGate } from './usePlan';

export interface FileMaker<What, Made> {
  making: { what: What; percent: number } | null;
  /** Asks for a plan first, if there is none. */
  make(what: What, onMade: (made: Made) => void): void;
  cancel(): void;
}

/** Leaving the screen cancels. */
export function useFileMaker<What, Made>(
  write: (what: What, progress: Progress) => Promise<Made>,
): FileMaker<What, Made> {
  const gate = usePlanGate();
  const showFailure = useFailureToast(t('files.failed'));
  const [making, setMaking] = useState<FileMaker<What, Made>['making']>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(what: What, onMade: (made: Made) => void): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction: number): void =>
      setMaking({ what, percent: Math.floor(fraction * 100) });
    onProgress(0);
    try {
      const made = await write(what, progressOf({ signal, onProgress }));
      if (!signal.aborted) onMade(made);
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    }
    if (!signal.aborted) setMaking(null);
  }

  return {
    making,
    make: (what, onMade) => gate('export', () => void run(what, onMade)),
    // The screen is free at once, though a print under way can only be thrown away when it ends.
    cancel() {
      running.current?.abort();
      setMaking(null);
    },
  };
}
