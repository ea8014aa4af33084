import { z } from 'zod';

const productIdSchema = z.enum(['weekly', 'yearly', 'lifetime']);
export type ProductId = z.infer<typeof productIdSchema>;

/** Prices are text, as the store formats them in the buyer's currency. */
export interface Product {
  id: ProductId;
  price: string;
  period: 'week' | 'year' | 'once';
  /** What a longer subscription comes to, for comparison. */
  pricePerWeek?: string;
}

/** The store's answer. An ended plan is inactive and still names its product. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  product: productIdSchema.nullable(),
  renewsAt: z.string().nullable(),
  checkedAt: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export type PlanNeed = 'inspection' | 'export';

/** Only the first inspection is free: none may exist, and none may ever have been signed. */
export function isFree(need: PlanNeed, used: { inspections: number; hasSigned: boolean }): boolean {
  return need === 'inspection' && used.inspections === 0 && !used.hasSigned;
}
