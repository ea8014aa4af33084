import type { Channel } from '../services/adapters';

export interface SerialPair {
  incoming: Channel;
  outgoing: Channel;
}

/** Service, notifying and writable characteristic of the common adapters. */
const KNOWN_PAIRS = [
  ['fff0', 'fff1', 'fff2'],
  ['ffe0', 'ffe1', 'ffe1'],
  ['18f0', '2af0', '2af1'],
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ],
].map((uuids) => uuids.join());

/** Access, attributes, device information and battery. */
const STANDARD_SERVICES = ['1800', '1801', '180a', '180f'];

function shortUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

function rank({ incoming, outgoing }: SerialPair): number {
  const uuids = [incoming.serviceUuid, incoming.uuid, outgoing.uuid].map(shortUuid);
  const at = KNOWN_PAIRS.indexOf(uuids.join());
  return at < 0 ? KNOWN_PAIRS.length : at;
}

/** The pairs of characteristics that could be an adapter's serial line, likeliest first. */
export function serialPairs(channels: Channel[]): SerialPair[] {
  return channels
    .filter(
      ({ canNotify, serviceUuid }) =>
        canNotify && !STANDARD_SERVICES.includes(shortUuid(serviceUuid)),
    )
    .flatMap((incoming) =>
      channels
        .filter(({ canWrite, serviceUuid }) => canWrite && serviceUuid === incoming.serviceUuid)
        .map((outgoing) => ({ incoming, outgoing })),
    )
    .sort((a, b) => rank(a) - rank(b));
}
