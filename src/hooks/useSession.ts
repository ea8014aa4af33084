import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { remembered } from '../domain/basics/remembered';
import type { Toast } from '../providers/toasts';
import type { Services } from '../services';
import { openStorage } from '../storage/openStorage';
import type { Storage } from '../storage/storage';
import { createQueryClient, inspectionCache } from './queryClient';

type Opening = { state: 'opening'; previous?: Storage; greeting?: Toast };
type Session =
  | Opening
  | { state: 'open'; storage: Storage; client: QueryClient; greeting?: Toast }
  | { state: 'failed'; failure: unknown; client: QueryClient };

async function open(services: Services, { previous, greeting }: Opening): Promise<Session> {
  const client = createQueryClient();
  try {
    await previous?.close();
    const storage = await openStorage(services, inspectionCache(client));
    return { state: 'open', storage, client, greeting };
  } catch (failure) {
    return { state: 'failed', failure, client };
  }
}

/**
 * Kept outside React: Android mounts the app anew in the same process when the font size or
 * language changes, and a second storage would write beside the first one's queue.
 */
const sessionOf = remembered((services: Services) => {
  const store = createStore<Session>(() => ({ state: 'opening' }));
  return {
    store,
    openOnce: remembered(async (opening: Opening) =>
      store.setState(await open(services, opening), true),
    ),
    reopen(greeting?: Toast): void {
      const current = store.getState();
      if (current.state === 'opening') return;
      const previous = current.state === 'open' ? current.storage : undefined;
      store.setState({ state: 'opening', previous, greeting }, true);
    },
  };
});

export function useSession(services: Services): [Session, reopen: (greeting?: Toast) => void] {
  const { store, openOnce, reopen } = sessionOf(services);
  const session = useStore(store);
  useEffect(() => {
    // The screens have unmounted by now, and the lookup queue has stopped with them.
    if (session.state === 'opening') void openOnce(session);
    // It has been shown, and the next mount must not show it again.
    if (session.state === 'open' && session.greeting) store.setState({ greeting: undefined });
  }, [store, openOnce, session]);
  return [session, reopen];
}
