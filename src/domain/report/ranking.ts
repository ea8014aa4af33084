import { SEVERITIES } from '../basics/severity';
import type { Finding } from './finding';

type Ranked = Pick<Finding, 'severity' | 'points'>;

/** Worst first. Severity leads, since a section's weight can make a small fault cost more. */
export function byRank(a: Ranked, b: Ranked): number {
  return SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) || b.points - a.points;
}
