import { useEffect, useEffectEvent, useRef } from 'react';
import { t } from '../i18n';
import { LookupQueue } from '../lookups/lookupQueue';
import { useServices, useStorage } from '../providers/services';
import { useFailureToast } from './useFailureToast';
import { useForeground } from './useForeground';

/** Runs the lookup queue for as long as the storage is open. */
export function useLookupQueue(): void {
  const storage = useStorage();
  const services = useServices();
  const showFailure = useEffectEvent(useFailureToast(t('vehicle.lookup.notStarted')));
  const running = useRef<LookupQueue>(null);
  useEffect(() => {
    const queue = new LookupQueue(storage, services);
    running.current = queue;
    queue.start().catch((error: unknown) => showFailure(error));
    return () => queue.stop();
  }, [storage, services]);
  // Timers stand still in the background.
  useForeground(() => running.current?.runDue());
}
