import { t } from '../../i18n';
import { findingBadge, OUTCOME_LOOKS, outcomeBadge } from '../findings/looks';
import type { BadgeProps } from '../ui/Badge';
import type { ReportWheel } from './useWheelWalk';

/** Figures within their limits are "no flags", which claims less than a pass. */
export function wheelBadge({ finding, notFitted, inspected }: ReportWheel): BadgeProps {
  if (finding) return findingBadge(finding);
  if (notFitted) return { ...OUTCOME_LOOKS.na, label: t('tires.notFitted') };
  if (!inspected) return outcomeBadge('notInspected');
  return { tone: 'pass', icon: 'check-circle', label: t('tires.wheel.noFlags') };
}
