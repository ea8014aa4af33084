import type { ReactNode } from 'react';

// UNBUILT
export function LookupPanel(): ReactNode {
  return null;
}
