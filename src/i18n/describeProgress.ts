import { t } from '.';
import type { SectionProgress } from '../domain/report/sectionProgress';

/** "3/12", "Skipped" or "N/A" */
export function describeProgress({ state, inspected, total }: SectionProgress): string {
  if (state === 'na') return t('findings.outcome.na');
  return state === 'skipped' ? t('overview.skipped') : `${inspected}/${total}`;
}

/** "2 skipped: No lift", or the reason alone where the whole section was. */
export function describeSkips({
  state,
  skipped: count,
  reasons,
}: SectionProgress): string | undefined {
  if (count === 0) return undefined;
  const why = reasons.join(', ');
  return state === 'skipped' ? why : `${t('overview.skippedCount', { count })}: ${why}`;
}
