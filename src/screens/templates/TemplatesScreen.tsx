import type { ReactNode } from 'react';

// UNBUILT
export function TemplatesScreen(): ReactNode {
  return null;
}
