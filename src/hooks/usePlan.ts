import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { type Entitlement, isFree, type PlanNeed } from '../domain/billing/plan';
import { t } from '../i18n';
import { useServices, useStorage } from '../providers/services';
import { countStored } from '../storage/storedCounts';
import { useFailureToast } from './useFailureToast';
import { useForeground } from './useForeground';
import { useStack } from './useStack';

/** Null before the store has ever answered, and in a build that has no store. */
export function useEntitlement(): Entitlement | null {
  const { billing } = useServices();
  return useStore(useStorage().plan.state, ({ entitlement }) => billing && entitlement);
}

export function useHasPlan(): boolean {
  return useEntitlement()?.active ?? false;
}

/** Asks the store again at launch, on reconnecting and on returning to the foreground. */
export function usePlanChecks(): void {
  const { billing, connectivity } = useServices();
  const { plan } = useStorage();
  const check = useCallback(() => void (billing && plan.check(billing)), [billing, plan]);
  useForeground(check);
  useEffect(() => {
    check();
    return connectivity.subscribe(() => connectivity.isOnline() && check());
  }, [check, connectivity]);
}

/** The one gate. It carries on at once if that is allowed, and otherwise after a purchase. */
export function usePlanGate(): (need: PlanNeed, carryOn: () => void) => void {
  const navigation = useStack();
  const storage = useStorage();
  const { database, plan } = storage;
  const hasPlan = useHasPlan();
  const showFailure = useFailureToast(t('common.openFailed'));
  const deciding = useRef(false);
  const afterPaywall = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const carryOn = afterPaywall.current;
      afterPaywall.current = null;
      if (hasPlan) carryOn?.();
    }, [hasPlan]),
  );

  const decide = async (need: PlanNeed, carryOn: () => void): Promise<void> => {
    // Queued, so that a draft which is still being deleted is not counted.
    const { inspections } = await storage.inspections.enqueue(() => countStored(database.query));
    if (!navigation.isFocused()) return;
    if (isFree(need, { inspections, hasSigned: plan.state.getState().hasSigned })) return carryOn();
    afterPaywall.current = carryOn;
    navigation.navigate('Paywall', { need });
  };

  return (need, carryOn) => {
    if (hasPlan) return carryOn();
    // While a slow disk counts, another request must not also pass as the first inspection.
    if (deciding.current) return;
    deciding.current = true;
    decide(need, carryOn)
      .catch(showFailure)
      .finally(() => (deciding.current = false));
  };
}
