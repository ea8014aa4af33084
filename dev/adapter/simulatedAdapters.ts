import type { Adapters } from '../../src/services/adapters';

// UNBUILT
export function simulatedAdapters(): Adapters {
  return {};
}
