import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../services/connectivity';

export function phoneConnectivity(): Connectivity {
  // Left on, the reachability probe calls a Google address every minute on iOS.
  configure({ reachabilityShouldRun: () => false });
  const online = createStore<boolean>(() => false);
  addEventListener(({ isConnected }) => online.setState(isConnected === true));
  return { isOnline: online.getState, subscribe: online.subscribe };
}
