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

const INSPECTION = 'inspection';

/** Whatever is cached under this key goes when the inspection is let go. */
export function inspectionKey(id: string): string[] {
  return [INSPECTION, id];
}

export function loadKey(id: string): string[] {
  return [...inspectionKey(id), 'load'];
}

export function photosKey(id: string): string[] {
  return [...inspectionKey(id), 'photos'];
}

/** A card in the list may still be watching, so a query is emptied, and removed only once unwatched. */
function forget(client: QueryClient, id: string): void {
  // A reset query still keeps the last value that was set, to revert to.
  client.setQueryData(inspectionKey(id), null);
  void client.resetQueries({ queryKey: inspectionKey(id) });
  client.removeQueries({
    queryKey: [INSPECTION],
    predicate: (query) =>
      query.state.status === 'pending' &&
      query.state.fetchStatus === 'idle' &&
      query.getObserversCount() === 0,
  });
}

export function inspectionCache(client: QueryClient): InspectionCache {
  // An edit already shares what it left alone.
  client.setQueryDefaults([INSPECTION], { structuralSharing: false });
  return {
    get: (id) => client.getQueryData<Inspection | null>(inspectionKey(id)),
    set: (id, inspection) => client.setQueryData(inspectionKey(id), inspection),
    delete: (id) => forget(client, id),
  };
}
