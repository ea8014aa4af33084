import type { Coverage } from '../basics/assessment';

/** With less than this share inspected, a score says too little about the vehicle. */
const ENOUGH_TO_JUDGE = 3 / 4;

/** Rounded down, so that 100 means everything. Under 1 it keeps decimals, so that 0 means nothing. */
export function coveragePercent({ inspected, total }: Coverage): number {
  if (total === 0) return 100;
  const inSteps = (steps: number): number => Math.floor((inspected * 100 * steps) / total) / steps;
  return inSteps(1) || inSteps(10) || inSteps(100);
}

/** Whether there is a score, and it must not be shown as the whole vehicle's. */
export function isPartialScore({
  score,
  coverage,
}: {
  score: number | null;
  coverage: Coverage;
}): boolean {
  return score !== null && coverage.inspected < coverage.total * ENOUGH_TO_JUDGE;
}
