import { formatDate } from '../../domain/basics/text/dates';
import type { Entitlement } from '../../domain/billing/plan';
import { t } from '../../i18n';

export function describePlan(entitlement: Entitlement | null): string {
  if (!entitlement?.product) return t('paywall.noPlan');
  const { active, renewsAt } = entitlement;
  const product = t(`paywall.product.${entitlement.product}`);
  if (!active) return t('paywall.ended', { product });
  return renewsAt ? t('paywall.renews', { product, date: formatDate(renewsAt) }) : product;
}
