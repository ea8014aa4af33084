import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Product, ProductId } from '../domain/billing/plan';
import { t } from '../i18n';
import { useStorage } from '../providers/services';
import { useToast } from '../providers/toasts';
import type { Billing } from '../services/billing';
import type { StoreOutcome } from '../storage/plan/planCache';
import { useOnline } from './useOnline';

/** Asked for again each time the paywall opens, and when the connection comes or goes. */
export function useProducts(billing: Billing): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ['products', useOnline()],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
}

export function isUnlocking(outcome: StoreOutcome): outcome is 'purchased' | 'restored' {
  return outcome === 'purchased' || outcome === 'restored';
}

/** Buys a product, or restores an earlier purchase. Success is a toast, as the paywall may close. */
export function useStoreRequest(
  billing: Billing,
): UseMutationResult<StoreOutcome, unknown, ProductId | 'restore'> {
  const { plan } = useStorage();
  const toast = useToast();
  const online = useOnline();
  const request = useMutation({
    mutationFn: (wanted: ProductId | 'restore') =>
      wanted === 'restore' ? plan.restore(billing) : plan.purchase(billing, wanted),
    onSuccess(outcome) {
      if (isUnlocking(outcome)) toast({ title: t(`paywall.${outcome}`) });
    },
  });
  // A failure for want of a signal says nothing about the store once the signal is back.
  const forgetFailure = useEffectEvent(() => request.isError && request.reset());
  useEffect(() => void forgetFailure(), [online]);
  return request;
}
