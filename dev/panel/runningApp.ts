import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStorage } from '../../src/providers/services';
import type { Storage } from '../../src/storage/storage';

declare global {
  /** The running app's storage and cache, for the panel, the browser tests and the benchmarks. */
  var treadmark: { storage: Storage; client: QueryClient };
}

/** Mounted inside the app, where it can reach them. */
export function ExposeRunningApp(): null {
  const storage = useStorage();
  const client = useQueryClient();
  useEffect(() => {
    globalThis.treadmark = { storage, client };
  }, [storage, client]);
  return null;
}
