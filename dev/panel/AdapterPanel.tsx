import type { ReactNode } from 'react';

// UNBUILT
export function AdapterPanel(): ReactNode {
  return null;
}
