import { type Adapters, type NearbyDevice, whenAborted } from '../services/adapters';
import { type Problem, problemOf } from './problems';
import { firstWithin } from './waiting';

const SEARCH_MS = 10_000;
const ADAPTER_NAMES = /obd|elm|v-?link|vgate|veepeak/i;

export interface FoundDevice extends NearbyDevice {
  /** Its name suggests an adapter. The inspector chooses all the same. */
  likely: boolean;
}

/** Lists devices in the order found. Resolves with what went wrong, or null if there are some. */
export async function findAdapters(
  adapters: Adapters,
  onChange: (devices: FoundDevice[]) => void,
  signal: AbortSignal,
): Promise<Problem | null> {
  const found = new Map<string, FoundDevice>();
  const add = ({ id, name: advertised }: NearbyDevice): void => {
    // Clones pad their names with NULs, and the name prints in the report.
    const name = advertised.replace(/\p{C}/gu, '').trim();
    if (name === '' || found.has(id)) return;
    found.set(id, { id, name, likely: ADAPTER_NAMES.test(name) });
    onChange([...found.values()]);
  };

  const stop = new AbortController();
  try {
    // The time spent on a permission prompt is not taken from the search.
    await adapters.prepare();
    if (signal.aborted) return null;
    await firstWithin(SEARCH_MS, [adapters.search(add, stop.signal), whenAborted(signal)]);
    return found.size > 0 ? null : 'nothing-found';
  } catch (error) {
    return problemOf(error, 'search-failed');
  } finally {
    stop.abort();
  }
}
