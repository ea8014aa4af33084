import { useEffect } from 'react';
import { useStorage } from '../providers/services';

const LET_GO_EVERY_MS = 2000;

export function useHold(id: string, needed: boolean): void {
  const { inspections } = useStorage();
  useEffect(() => (needed ? inspections.hold(id) : undefined), [inspections, id, needed]);
}

/** On a timer, which cannot fall between opening an inspection and the edit that follows at once. */
export function useLetGoOfClosed(): void {
  const { inspections } = useStorage();
  useEffect(() => {
    const timer = setInterval(() => inspections.letGoOfClosed(), LET_GO_EVERY_MS);
    return () => clearInterval(timer);
  }, [inspections]);
}
