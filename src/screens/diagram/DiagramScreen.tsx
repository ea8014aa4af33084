import type { ReactNode } from 'react';

// UNBUILT
export function DiagramScreen(): ReactNode {
  return null;
}
