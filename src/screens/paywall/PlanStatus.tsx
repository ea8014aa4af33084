import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/Notice';
import { useEntitlement } from '../../hooks/usePlan';
import { t } from '../../i18n';
import { describePlan } from './describePlan';

/** The plan that is running or has ended, if there ever was one. */
export function PlanStatus(): ReactNode {
  const entitlement = useEntitlement();
  if (!entitlement?.product) return null;
  const plan = describePlan(entitlement);
  return entitlement.active ? (
    <Notice tone="pass" icon="check-circle" title={t('paywall.active')} detail={plan} />
  ) : (
    <Notice icon="calendar-remove-outline" title={plan} detail={t('paywall.endedDetail')} />
  );
}
