import type { Entitlement, Product, ProductId } from '../domain/billing/plan';

export type Purchase =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' | 'refused' };

/** An app store. Every call rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(product: ProductId): Promise<Purchase>;
  /** Looks for earlier purchases, and may ask the user to sign in to the store. */
  restore(): Promise<Entitlement>;
  /** Never asks the user anything. */
  getEntitlement(): Promise<Entitlement>;
}
