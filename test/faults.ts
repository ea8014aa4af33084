import type { NodeServices } from './nodeServices';

export const DISK_FAULTS = ['disk I/O error', 'database or disk is full'];

/** Lets `count` writes through and fails the rest. Returns the repair, which says if any failed. */
export function failAfter(services: NodeServices, count: number, message = DISK_FAULTS[0]) {
  let writes = 0;
  services.beforeWrite = () => {
    if (writes++ >= count) throw new Error(message);
  };
  return () => {
    services.beforeWrite = () => undefined;
    return writes > count;
  };
}
