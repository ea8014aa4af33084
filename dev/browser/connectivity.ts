import type { Connectivity } from '../../src/services/connectivity';

// UNBUILT
export function browserConnectivity(): Connectivity {
  return {};
}
