import type { ReactNode } from 'react';

// UNBUILT
export function CodesTile(): ReactNode {
  return null;
}
