import type { ReactNode } from 'react';

// UNBUILT
export function BillingPanel(): ReactNode {
  return null;
}
