import { useCallback } from 'react';
import type { Settings } from '../domain/settings/settings';
import { requiredContext } from '../providers/requiredContext';
import { useStorage } from '../providers/services';

/** A context, since every row reads them, and their store also changes with every answer. */
export const [SettingsProvider, useSettings] = requiredContext<Settings>('settings');

export function useChangeSettings(): (patch: Partial<Settings>) => void {
  const { preferences } = useStorage();
  return useCallback(
    (patch) => preferences.setState(({ settings }) => ({ settings: { ...settings, ...patch } })),
    [preferences],
  );
}
