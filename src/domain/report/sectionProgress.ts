import type { Coverage } from '../basics/assessment';
import { isUnanswered, isWaiting } from '../topics/items/assessItem';
import type { ReportSection } from './report';

export interface SectionProgress extends Coverage {
  state: 'open' | 'complete' | 'skipped' | 'na';
  /** Items that were not inspected, and say why. */
  skipped: number;
  reasons: string[];
}

export function sectionProgress({ items, inspected, total }: ReportSection): SectionProgress {
  const reasons = items
    .filter((item) => isUnanswered(item) && !isWaiting(item))
    .map(({ skipReason }) => skipReason);
  const counts = { inspected, total, skipped: reasons.length, reasons: [...new Set(reasons)] };
  if (total === 0) return { ...counts, state: 'na' };
  if (inspected === total) return { ...counts, state: 'complete' };
  return { ...counts, state: reasons.length === total ? 'skipped' : 'open' };
}
