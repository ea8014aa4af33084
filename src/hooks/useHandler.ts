import { useCallback, useInsertionEffect, useRef } from 'react';

/** One function for good that calls the latest `handler`, so that a memoised child stays put. */
export function useHandler<Inputs extends unknown[], Result>(
  handler: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs) => latest.current(...inputs), []);
}
