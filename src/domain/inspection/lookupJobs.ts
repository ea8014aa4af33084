export const LOOKUP_TYPES = ['decode', 'recalls'] as const;
export type LookupType = (typeof LOOKUP_TYPES)[number];

export interface Schedule {
  /** Failed attempts so far. */
  attempts: number;
  /** When to try next, in epoch milliseconds. 0 is at once. */
  nextMs: number;
}

/** An inspection has one job of each type at most: this replaces it, or with null removes it. */
export interface JobChange {
  kind: 'job';
  type: LookupType;
  schedule: Schedule | null;
  /** A keystroke called for it, and more may follow. */
  typing?: boolean;
}

export const MOST_ATTEMPTS = 10;
const MINUTE_MS = 60_000;
const FIRST_WAITS_MS = [MINUTE_MS, 5 * MINUTE_MS];
const LONGEST_WAIT_MS = 30 * MINUTE_MS;

/** Null once the attempts are used up. */
export function afterFailure({ attempts }: Schedule, nowMs: number): Schedule | null {
  if (attempts + 1 >= MOST_ATTEMPTS) return null;
  return { attempts: attempts + 1, nextMs: nowMs + (FIRST_WAITS_MS[attempts] ?? LONGEST_WAIT_MS) };
}

export function waitLeftMs({ nextMs }: Schedule, nowMs: number): number {
  const left = nextMs - nowMs;
  // No wait is longer than this unless the phone's clock was set back.
  return left > LONGEST_WAIT_MS ? 0 : Math.max(0, left);
}
