import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useReopen, useStorage } from '../../src/providers/services';
import { useToast } from '../../src/providers/toasts';
import type { Storage } from '../../src/storage/storage';
import { damageDatabase } from './damageDatabase';

declare global {
  /** The running app's insides, for the panel, the browser tests and the benchmarks. */
  var treadmark: {
    storage: Storage;
    client: QueryClient;
    toast: ReturnType<typeof useToast>;
    reopen(): void;
    damage(tables: string[]): Promise<void>;
  };
}

/** Mounted inside the app, where it can reach them. */
export function ExposeRunningApp(): null {
  const storage = useStorage();
  const client = useQueryClient();
  const toast = useToast();
  const reopen = useReopen();
  useEffect(() => {
    globalThis.treadmark = {
      storage,
      client,
      toast,
      reopen,
      damage: (tables) => damageDatabase(storage, tables),
    };
  }, [storage, client, toast, reopen]);
  return null;
}
