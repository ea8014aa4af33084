import { useSyncExternalStore } from 'react';
import { useServices } from '../providers/services';

export function useOnline(): boolean {
  const { subscribe, isOnline } = useServices().connectivity;
  return useSyncExternalStore(subscribe, isOnline);
}
