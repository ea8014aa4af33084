import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStorage } from '../../src/providers/services';
import type { Storage } from '../../src/storage/storage';
import { damageDatabase } from './damageDatabase';

declare global {
  /** The running app's storage and cache, for the panel, the browser tests and the benchmarks. */
  var treadmark: { storage: Storage; client: QueryClient; damage(tables: string[]): Promise<void> };
}

/** Mounted inside the app, where it can reach them. */
export function ExposeRunningApp(): null {
  const storage = useStorage();
  const client = useQueryClient();
  useEffect(() => {
    globalThis.treadmark = { storage, client, damage: (tables) => damageDatabase(storage, tables) };
  }, [storage, client]);
  return null;
}
