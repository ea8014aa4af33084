import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { openRescue, type Rescue } from '../backup/rescue';
import { remembered } from '../domain/basics/remembered';
import type { Toast } from '../providers/toasts';
import type { Services } from '../services';
import { DamagedDataError } from '../storage/damage';
import { openStorage } from '../storage/openStorage';
import type { Storage } from '../storage/storage';
import { createQueryClient, inspectionCache } from './queryClient';

type Opening = { state: 'opening'; previous?: Storage; greeting?: Toast; toRescue?: boolean };
type Session =
  | Opening
  | { state: 'open'; storage: Storage; client: QueryClient; greeting?: Toast }
  | { state: 'rescuing'; rescue: Rescue; client: QueryClient }
  | { state: 'failed'; failure: unknown; client: QueryClient };

interface SessionControls {
  session: Session;
  reopen(greeting?: Toast): void;
  startRescue(): void;
}

async function open(
  services: Services,
  { previous, greeting, toRescue }: Opening,
): Promise<Session> {
  const client = createQueryClient();
  try {
    if (toRescue) {
      return { state: 'rescuing', rescue: await openRescue(services, previous), client };
    }
    await previous?.close();
    const storage = await openStorage(services, inspectionCache(client));
    return { state: 'open', storage, client, greeting };
  } catch (failure) {
    if (failure instanceof DamagedDataError) {
      return open(services, { state: 'opening', toRescue: true });
    }
    return { state: 'failed', failure, client };
  }
}

/**
 * Kept outside React: Android mounts the app anew in the same process when the font size or
 * language changes, and a second storage would write beside the first one's queue.
 */
const sessionOf = remembered((services: Services) => {
  const store = createStore<Session>(() => ({ state: 'opening' }));
  function ask(request: Pick<Opening, 'greeting' | 'toRescue'>): void {
    const current = store.getState();
    if (current.state === 'opening') return;
    const previous = current.state === 'open' ? current.storage : undefined;
    store.setState({ state: 'opening', previous, ...request }, true);
  }
  return {
    store,
    openOnce: remembered(async (opening: Opening) =>
      store.setState(await open(services, opening), true),
    ),
    reopen: (greeting?: Toast) => ask({ greeting }),
    startRescue: () => ask({ toRescue: true }),
  };
});

export function useSession(services: Services): SessionControls {
  const { store, openOnce, ...controls } = sessionOf(services);
  const session = useStore(store);
  useEffect(() => {
    // The screens have unmounted by now, and the lookup queue has stopped with them.
    if (session.state === 'opening') void openOnce(session);
    // It has been shown, and the next mount must not show it again.
    if (session.state === 'open' && session.greeting) store.setState({ greeting: undefined });
  }, [store, openOnce, session]);
  return { session, ...controls };
}
