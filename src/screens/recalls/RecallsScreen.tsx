import type { ReactNode } from 'react';

// UNBUILT
export function RecallsScreen(): ReactNode {
  return null;
}
