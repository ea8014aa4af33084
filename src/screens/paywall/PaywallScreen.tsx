import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useHasPlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../hooks/useStack';
import { useServices } from '../../providers/services';
import { PaywallFrame } from './PaywallFrame';
import { Shop } from './Shop';
import { StoreNotice } from './StoreNotice';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { billing } = useServices();
  const need = route.params?.need;
  const hasPlan = useHasPlan();
  const focused = useIsFocused();

  // The gate carries on when its screen comes back, however the plan arrived.
  useEffect(() => {
    if (need && hasPlan && focused) navigation.goBack();
  }, [need, hasPlan, focused, navigation]);

  if (billing) return <Shop billing={billing} need={need} />;
  return (
    <PaywallFrame>
      <StoreNotice about="unavailable" />
    </PaywallFrame>
  );
}
