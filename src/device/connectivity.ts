import type { Connectivity } from '../services/connectivity';

// UNBUILT
export function phoneConnectivity(): Connectivity {
  return {};
}
