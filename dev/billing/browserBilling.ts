import type { Billing } from '../../src/services/billing';
import { browserClock } from '../browser/clock';
import { browserConnectivity } from '../browser/connectivity';
import { knob } from '../browser/knobs';
import { localBilling, type OwnedPlan, type StoreBehaviour } from './localBilling';

/** What the store knows. The app learns it at its next check. */
export const ownedPlan = knob<OwnedPlan>('plan', 'none');
export const storeBehaviour = knob<StoreBehaviour>('store', 'approves');

export function browserBilling(): Billing {
  const connectivity = browserConnectivity();
  return localBilling(
    {
      owned: async () => ownedPlan.get(),
      own: async (product) => ownedPlan.set(product),
      behaviour: storeBehaviour.get,
      isOnline: () => connectivity.isOnline(),
    },
    browserClock,
  );
}
