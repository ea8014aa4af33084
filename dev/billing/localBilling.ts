import dayjs from 'dayjs';
import { timestamp } from '../../src/domain/basics/text/dates';
import type { Entitlement, Product, ProductId } from '../../src/domain/billing/plan';
import type { Billing } from '../../src/services/billing';
import type { Clock } from '../../src/services/system';

export type OwnedPlan = ProductId | 'none' | 'expired';
export type StoreBehaviour = 'approves' | 'cancelled' | 'refused' | 'unreachable';

/** What stands in for an app store and the buyer's account there. */
interface LocalStore {
  owned(): Promise<OwnedPlan>;
  own(product: ProductId): Promise<void>;
  behaviour(): StoreBehaviour;
  isOnline(): boolean;
}

const PRODUCTS: Product[] = [
  { id: 'weekly', price: '$6.99', period: 'week' },
  { id: 'yearly', price: '$79.99', period: 'year', pricePerWeek: '$1.54' },
  { id: 'lifetime', price: '$199.99', period: 'once' },
];

function entitlementTo(owned: OwnedPlan, now: Date): Entitlement {
  const product = PRODUCTS.find(({ id }) => id === owned);
  const checkedAt = timestamp(now);
  if (!product) {
    const ended = owned === 'expired' ? 'weekly' : null;
    return { active: false, product: ended, renewsAt: null, checkedAt };
  }
  const { id, period } = product;
  const renewsAt = period === 'once' ? null : timestamp(dayjs(now).add(1, period).toDate());
  return { active: true, product: id, renewsAt, checkedAt };
}

/** Billing with sample prices, which charges nobody. */
export function localBilling(store: LocalStore, clock: Clock): Billing {
  const reach = (connected = store.isOnline()): void => {
    if (!connected || store.behaviour() === 'unreachable') throw new Error('No answer came.');
  };
  return {
    async getProducts() {
      reach();
      return PRODUCTS;
    },
    async purchase(product) {
      reach();
      const outcome = store.behaviour();
      if (outcome === 'cancelled' || outcome === 'refused') return { outcome };
      await store.own(product);
      return { outcome: 'purchased', entitlement: entitlementTo(product, clock.now()) };
    },
    async restore() {
      reach();
      return entitlementTo(await store.owned(), clock.now());
    },
    async getEntitlement() {
      const owned = await store.owned();
      // A purchase that never ends is proved by its receipt on the phone, with no connection.
      reach(store.isOnline() || owned === 'lifetime');
      return entitlementTo(owned, clock.now());
    },
  };
}
