import type { Connectivity } from '../../src/services/connectivity';
import { knob } from './knobs';

export const online = knob<boolean>('online', true);

export function browserConnectivity(): Connectivity {
  return {
    isOnline: () => online.get() && navigator.onLine,
    subscribe(listener) {
      // Every knob shares one event, and turning another is no reconnection.
      let wasOnline = online.get();
      const stopKnob = online.subscribe(() => {
        if (online.get() === wasOnline) return;
        wasOnline = online.get();
        listener();
      });
      addEventListener('online', listener);
      addEventListener('offline', listener);
      return () => {
        stopKnob();
        removeEventListener('online', listener);
        removeEventListener('offline', listener);
      };
    },
  };
}
