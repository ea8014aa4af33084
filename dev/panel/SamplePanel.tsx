import type { ReactNode } from 'react';

// UNBUILT
export function SamplePanel(): ReactNode {
  return null;
}
