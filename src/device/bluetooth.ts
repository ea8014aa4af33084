import type { Adapters } from '../services/adapters';

// UNBUILT
export function bluetoothAdapters(): Adapters {
  return {};
}
