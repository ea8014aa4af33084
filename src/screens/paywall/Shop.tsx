import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { Button } from '../../components/ui/Button';
import { Busy } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { PlanNeed, Product, ProductId } from '../../domain/billing/plan';
import { useOnline } from '../../hooks/useOnline';
import { useEntitlement } from '../../hooks/usePlan';
import { useProducts, useStoreRequest } from '../../hooks/usePurchases';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import type { Billing } from '../../services/billing';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { PaywallFrame } from './PaywallFrame';
import { PlanOption } from './PlanOption';
import { PlanStatus } from './PlanStatus';
import { StoreNotice } from './StoreNotice';

interface Props {
  billing: Billing;
  need?: PlanNeed;
}

function headingFor(need: PlanNeed | undefined, owned: ProductId | null): string {
  if (owned) return t('paywall.change');
  return need ? t(`paywall.chooseFor.${need}`) : t('paywall.choose');
}

/** A store does not end a subscription when its owner buys the lifetime plan. */
function termsOf({ period }: Product, owned: ProductId | null): string {
  return owned && period === 'once'
    ? t('paywall.cancelSubscription')
    : t(`paywall.terms.${period}`);
}

/** The paywall of a build that has a store. */
export function Shop({ billing, need }: Props): ReactNode {
  const colors = useColors();
  const online = useOnline();
  const entitlement = useEntitlement();
  const products = useProducts(billing);
  const request = useStoreRequest(billing);
  const [wanted, setWanted] = useState<ProductId>('yearly');

  const owned = entitlement?.active ? entitlement.product : null;
  if (owned === 'lifetime') {
    return (
      <PaywallFrame>
        <PlanStatus />
      </PaywallFrame>
    );
  }

  const offered = products.data?.filter(({ id }) => id !== owned) ?? [];
  const chosen = offered.find(({ id }) => id === wanted) ?? offered.at(-1);
  const restoring = request.isPending && request.variables === 'restore';
  return (
    <PaywallFrame
      action={
        <Touch
          ground="headerChip"
          disabled={request.isPending}
          aria-busy={restoring}
          style={[layout.row, styles.restore]}
          onPress={() => request.mutate('restore')}
        >
          {restoring && <ActivityIndicator color={colors.onHeader} aria-hidden />}
          <Text variant="bodyStrong" color="onHeader" style={layout.shrink}>
            {t('paywall.restore')}
          </Text>
        </Touch>
      }
      footer={
        chosen && (
          <BottomBar reason={termsOf(chosen, owned)}>
            <Button
              grow={1}
              label={t(`paywall.buy.${chosen.period}`, { price: chosen.price })}
              busy={request.isPending}
              onPress={() => request.mutate(chosen.id)}
            />
          </BottomBar>
        )
      }
    >
      <PlanStatus />
      {products.isPending && <Busy />}
      {chosen && (
        <View role="radiogroup" aria-label={t('paywall.choose')} style={layout.stack}>
          <Heading title={headingFor(need, owned)} />
          {offered.map((product) => (
            <PlanOption
              key={product.id}
              product={product}
              chosen={product === chosen}
              disabled={request.isPending}
              onChoose={() => setWanted(product.id)}
            />
          ))}
        </View>
      )}
      {!products.isPending && !chosen && (
        <>
          <StoreNotice about={online ? 'unreachable' : 'offline'} />
          {online && <Button look="tint" label={t('common.retry')} onPress={products.refetch} />}
        </>
      )}
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({
  restore: { flexShrink: 1, paddingHorizontal: SPACE.sheet, borderRadius: RADIUS.card },
});
