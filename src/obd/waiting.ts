export const TIMED_OUT = 'timed-out';

/** Settles with the first of `events`, or with TIMED_OUT, and leaves no timer behind. */
export function firstWithin<Value>(
  ms: number,
  events: Promise<Value>[],
): Promise<Value | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), ms);
  });
  return Promise.race([...events, late]).finally(() => clearTimeout(timer));
}
