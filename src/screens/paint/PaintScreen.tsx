import type { ReactNode } from 'react';

// UNBUILT
export function PaintScreen(): ReactNode {
  return null;
}
