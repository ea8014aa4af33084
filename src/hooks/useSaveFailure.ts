import { useStore } from 'zustand';
import { useStorage } from '../providers/services';

/** Why the latest changes are not saved, or null while nothing is stuck. */
export function useSaveFailure(): unknown {
  return useStore(useStorage().queue.status, (status) => status.failure);
}
