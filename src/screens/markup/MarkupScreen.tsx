import type { ReactNode } from 'react';

// UNBUILT
export function MarkupScreen(): ReactNode {
  return null;
}
