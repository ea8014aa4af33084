export type BluetoothProblem = 'denied' | 'off' | 'location-off' | 'unsupported';

/** Something that the inspector must put right on the phone before a search can run. */
export class BluetoothUnavailable extends Error {
  constructor(readonly problem: BluetoothProblem) {
    super(`Bluetooth is unavailable: ${problem}`);
  }
}

export interface NearbyDevice {
  id: string;
  name: string;
}

/** One characteristic of a connected device. Its text holds one character for each byte. */
export interface Channel {
  /** Both are full 128-bit UUIDs. */
  serviceUuid: string;
  uuid: string;
  canNotify: boolean;
  canWrite: boolean;
  /** Returns the way to stop listening. */
  listen(onPacket: (text: string) => void): () => void;
  write(text: string): Promise<unknown>;
}

export interface Link {
  channels: Channel[];
  /** Resolves when the link ends, whichever side ends it. */
  closed: Promise<void>;
}

/** The phone's Bluetooth LE radio, as far as an OBD-II adapter needs it. */
export interface Adapters {
  /** Asks for permission and waits for the radio. Rejects with BluetoothUnavailable. */
  prepare(): Promise<void>;
  /** Reports named devices, perhaps repeatedly, until `signal` aborts. */
  search(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  /** The link, or the attempt to make it, lasts until `signal` aborts. */
  connect(deviceId: string, signal: AbortSignal): Promise<Link>;
}

export function whenAborted(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
