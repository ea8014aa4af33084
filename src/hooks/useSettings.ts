import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings/settings';
import { useStorage } from '../providers/services';

export function useSettings(): Settings {
  return useStore(useStorage().preferences, (values) => values.settings);
}

export function useChangeSettings(): (patch: Partial<Settings>) => void {
  const { preferences } = useStorage();
  return useCallback(
    (patch) => preferences.setState(({ settings }) => ({ settings: { ...settings, ...patch } })),
    [preferences],
  );
}
