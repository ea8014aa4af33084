import type { ReactNode } from 'react';

// UNBUILT
export function CodesScreen(): ReactNode {
  return null;
}
