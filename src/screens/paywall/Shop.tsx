import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { Button } from '../../components/ui/Button';
import { Busy } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import type { PlanNeed, Product, ProductId } from '../../domain/billing/plan';
import { useOnline } from '../../hooks/useOnline';
import { useEntitlement } from '../../hooks/usePlan';
import { isUnlocking, useProducts, useStoreRequest } from '../../hooks/usePurchases';
import { t } from '../../i18n';
import type { Billing } from '../../services/billing';
import { layout } from '../../theme/layout';
import { PaywallFrame } from './PaywallFrame';
import { PlanOption } from './PlanOption';
import { PlanStatus } from './PlanStatus';
import { RestoreButton } from './RestoreButton';
import { LiveStoreNotice, StoreNotice } from './StoreNotice';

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
  const online = useOnline();
  const entitlement = useEntitlement();
  const products = useProducts(billing);
  const request = useStoreRequest(billing);
  const [wanted, setWanted] = useState<ProductId | null>(null);

  const owned = entitlement?.active ? entitlement.product : null;
  if (owned === 'lifetime') {
    return (
      <PaywallFrame>
        <PlanStatus />
      </PaywallFrame>
    );
  }

  const offered = products.data?.filter(({ id }) => id !== owned) ?? [];
  // Nothing is chosen for someone who has a plan, so that a stray tap cannot buy a second.
  const suggested = owned ? undefined : (offered.find(({ id }) => id === 'yearly') ?? offered[0]);
  const chosen = offered.find(({ id }) => id === wanted) ?? suggested;
  const noAnswer = online ? 'unreachable' : 'offline';
  const declined = request.data && !isUnlocking(request.data) ? request.data : null;
  const setback = request.isError && offered.length > 0 ? noAnswer : declined;
  const restoring = request.isPending && request.variables === 'restore';
  return (
    <PaywallFrame
      action={
        <RestoreButton
          busy={restoring}
          disabled={request.isPending}
          onPress={() => request.mutate('restore')}
        />
      }
      notice={<LiveStoreNotice about={setback} />}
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
      {offered.length > 0 && (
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
      {!products.isPending && offered.length === 0 && (
        <>
          <StoreNotice about={noAnswer} />
          {online && <Button look="tint" label={t('common.retry')} onPress={products.refetch} />}
        </>
      )}
    </PaywallFrame>
  );
}
