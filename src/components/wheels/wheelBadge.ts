import { type ReportWheel, wheelStatus } from '../../domain/report/wheelStatus';
import { t } from '../../i18n';
import { WHEEL_OUTCOMES } from '../../theme/statusTones';
import { findingBadge, OUTCOME_LOOKS } from '../findings/looks';
import type { BadgeProps } from '../ui/Badge';

export function wheelBadge(wheel: ReportWheel): BadgeProps {
  if (wheel.finding) return findingBadge(wheel.finding);
  const status = wheelStatus(wheel);
  return { ...OUTCOME_LOOKS[WHEEL_OUTCOMES[status]], label: t(`findings.wheelStatus.${status}`) };
}
