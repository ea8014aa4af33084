import type { ReactNode } from 'react';
import { browserBilling, ownedPlan, storeBehaviour } from '../billing/browserBilling';
import { KnobSelect } from './KnobSelect';

export function BillingPanel(): ReactNode {
  return (
    <fieldset>
      <legend>Billing</legend>
      <KnobSelect
        label="Plan at the store"
        knob={ownedPlan}
        options={{
          none: 'None',
          weekly: 'Weekly',
          yearly: 'Yearly',
          lifetime: 'Lifetime',
          expired: 'Expired',
        }}
      />
      <KnobSelect
        label="Outcome"
        knob={storeBehaviour}
        options={{
          approves: 'Purchase succeeds',
          cancelled: 'Buyer cancels',
          refused: 'Payment refused',
          unreachable: 'Store unreachable',
        }}
      />
      <button type="button" onClick={() => void treadmark.storage.plan.check(browserBilling())}>
        Check the plan now
      </button>
    </fieldset>
  );
}
