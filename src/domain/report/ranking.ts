import { isWorse } from '../basics/severity';
import type { Finding } from './finding';

type Ranked = Pick<Finding, 'severity' | 'points'>;

/** Worst first. Severity leads, since a section's weight can make a small fault cost more. */
export function byRank(a: Ranked, b: Ranked): number {
  if (a.severity === b.severity) return b.points - a.points;
  return isWorse(a.severity, b.severity) ? -1 : 1;
}
