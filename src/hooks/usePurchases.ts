import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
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

/** Buys a product, or restores an earlier purchase, and says how it went. */
export function useStoreRequest(
  billing: Billing,
): UseMutationResult<StoreOutcome, unknown, ProductId | 'restore'> {
  const { plan } = useStorage();
  const toast = useToast();
  const tell = (outcome: StoreOutcome | 'unreachable'): void => {
    if (outcome === 'purchased' || outcome === 'restored') {
      return toast({ title: t(`paywall.${outcome}`) });
    }
    toast({
      icon: 'alert-circle',
      title: t(`paywall.outcome.${outcome}.title`),
      detail: t(`paywall.outcome.${outcome}.detail`),
    });
  };
  return useMutation({
    mutationFn: (request) =>
      request === 'restore' ? plan.restore(billing) : plan.purchase(billing, request),
    onSettled: (outcome) => tell(outcome ?? 'unreachable'),
  });
}
