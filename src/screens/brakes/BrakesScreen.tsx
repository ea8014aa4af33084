import type { ReactNode } from 'react';

// UNBUILT
export function BrakesScreen(): ReactNode {
  return null;
}
