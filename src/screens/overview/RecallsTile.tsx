import type { ReactNode } from 'react';

// UNBUILT
export function RecallsTile(): ReactNode {
  return null;
}
