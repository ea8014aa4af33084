import { useStore } from 'zustand';
import { useStorage } from '../providers/services';

/** Why the latest changes are not saved, or null while nothing is stuck. */
export function useSaveFailure(): unknown {
  return useStore(useStorage().queue.status, (status) => status.failure);
}

/** The name of the first write that was set aside and not dismissed, or ''. */
export function useSetAside(): { name: string; dismiss(): void } {
  const { queue } = useStorage();
  const first = useStore(queue.status, ({ setAside }) => setAside[0]);
  return { name: first?.name ?? '', dismiss: () => first && queue.dismiss(first.row) };
}

/** Whether the database has shown damage. Once dismissed, it waits for the next sign of it. */
export function useDatabaseDamage(): { found: boolean; dismiss(): void } {
  const { damaged } = useStorage().database;
  return { found: useStore(damaged), dismiss: () => damaged.setState(false) };
}
