import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { Inspection } from '../domain/record/inspection';
import type { InspectionCache } from '../storage/inspections/openInspections';

// The default waits for a timer, which can cost a tap its frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is on the phone: being offline changes nothing, and only this app changes it.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function inspectionKey(id: string): string[] {
  return ['inspection', id];
}

export function inspectionCache(client: QueryClient): InspectionCache {
  return {
    get: (id) => client.getQueryData<Inspection | null>(inspectionKey(id)),
    set: (id, inspection) => client.setQueryData(inspectionKey(id), inspection),
  };
}
