import type { Services } from '../../src/services';
import type { Billing } from '../../src/services/billing';
import { localBilling, type OwnedPlan } from './localBilling';

const ACCOUNT_FILE = 'local-store.txt';

/** A development build on a phone has no panel: every purchase succeeds and is kept in a file. */
export function phoneBilling({ files, connectivity, clock }: Services): Billing {
  return localBilling(
    {
      async owned() {
        if (!(await files.size(ACCOUNT_FILE))) return 'none';
        return new TextDecoder().decode(await files.read(ACCOUNT_FILE)) as OwnedPlan;
      },
      own: (product) => files.write(ACCOUNT_FILE, new TextEncoder().encode(product)),
      behaviour: () => 'approves',
      isOnline: () => connectivity.isOnline(),
    },
    clock,
  );
}
