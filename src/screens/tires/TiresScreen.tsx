import type { ReactNode } from 'react';

// UNBUILT
export function TiresScreen(): ReactNode {
  return null;
}
