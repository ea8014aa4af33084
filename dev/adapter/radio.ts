import {
  type Adapters,
  BluetoothUnavailable,
  type Channel,
  type Link,
  whenAborted,
} from '../../src/services/adapters';
import { Elm327, inPieces } from './elm327';
import type { Scenario } from './scenarios';

const PACKET_BYTES = 20;

export const ADAPTER = { id: 'adapter', name: 'Simulated OBDII' };
export const EARBUDS = { id: 'earbuds', name: 'Simulated earbuds' };

export interface Simulation {
  scenario: () => Scenario;
  /** The time that one packet takes. */
  wait: () => Promise<void>;
  /** Cuts a reply into packets, of 20 bytes unless given. */
  split?: (reply: string) => string[];
  /** Sees all that is written to the adapter. */
  onWrite?: (text: string) => void;
}

function uuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}

export function channel(service: string, id: string, { listen, write }: Partial<Channel>): Channel {
  return {
    serviceUuid: uuid(service),
    uuid: uuid(id),
    canNotify: listen !== undefined,
    canWrite: write !== undefined,
    listen: listen ?? (() => () => undefined),
    write: write ?? (() => Promise.reject(new Error('The characteristic is not writable.'))),
  };
}

function inPackets(reply: string): string[] {
  return inPieces([...reply], PACKET_BYTES).map((packet) => packet.join(''));
}

function adapterLink(
  { scenario, wait, split = inPackets, onWrite }: Simulation,
  signal: AbortSignal,
): Link {
  const { vehicle, dropsDuring, refuses, ignores, distort = (reply: string) => reply } = scenario();
  const elm = new Elm327(vehicle, refuses, ignores);
  const drop = new AbortController();
  const isClosed = (): boolean => signal.aborted || drop.signal.aborted;
  const listeners = new Set<(text: string) => void>();

  const answer = async (command: string): Promise<void> => {
    for (const packet of split(distort(elm.answer(command), command))) {
      await wait();
      if (isClosed()) return;
      listeners.forEach((listener) => listener(packet));
      if (command === dropsDuring) drop.abort();
    }
  };

  const listen: Channel['listen'] = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const write: Channel['write'] = async (text) => {
    onWrite?.(text);
    if (isClosed()) throw new Error('The device is not connected.');
    if (text.endsWith('\r')) void answer(text.trim());
  };
  return {
    channels: [channel('fff0', 'fff1', { listen }), channel('fff0', 'fff2', { write })],
    closed: Promise.race([signal, drop.signal].map(whenAborted)),
  };
}

/** A Bluetooth radio with an ELM327 and a pair of earbuds in range. It also runs in Node. */
export function simulatedRadio(simulation: Simulation): Adapters {
  const { scenario, wait } = simulation;
  return {
    async prepare() {
      const { radioProblem } = scenario();
      if (radioProblem) throw new BluetoothUnavailable(radioProblem);
    },
    async search(onFound, signal) {
      for (const device of scenario().nothingNearby ? [] : [EARBUDS, ADAPTER, ADAPTER]) {
        await wait();
        if (!signal.aborted) onFound(device);
      }
      await whenAborted(signal);
    },
    async connect(deviceId, signal) {
      await wait();
      if (deviceId === ADAPTER.id) return adapterLink(simulation, signal);
      return { channels: [channel('180f', '2a19', {})], closed: whenAborted(signal) };
    },
  };
}
