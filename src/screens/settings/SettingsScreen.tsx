import type { ReactNode } from 'react';

// UNBUILT
export function SettingsScreen(): ReactNode {
  return null;
}
