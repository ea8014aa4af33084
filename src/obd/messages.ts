/** What one control unit said, with the framing taken off. */
export interface Message {
  /** Empty when the adapter prints no headers. */
  ecu: string;
  bytes: number[];
  /** False when frames or bytes are missing. */
  whole: boolean;
}

/** What an adapter prints around the data. Clones leave off KWP's check byte, or the header too. */
export const FRAMINGS = ['full', 'unchecked', 'bare'] as const;
export type Framing = (typeof FRAMINGS)[number];

interface Framed {
  messages: Message[];
  /** Some line could not be read. */
  garbled: boolean;
  /** Some frame continued a message whose start never came. */
  strayFrame: boolean;
}

type CanFrame = { ecu: string; data: number[] } & (
  { length: number; nextIndex: number } | { index: number }
);

const MOST_DATA_BYTES = 7;
const KWP_FORMAT = 0x80;
const KWP_LENGTH_BITS = 0x3f;

function hexBytes(hex: string): number[] | null {
  if (!/^([0-9A-F]{2})+$/.test(hex)) return null;
  return Array.from(hex.matchAll(/../g), ([pair]) => parseInt(pair, 16));
}

function frameWithHeader(line: string, idLength: number): CanFrame | null {
  const ecu = line.slice(0, idLength);
  const [control, ...data] = hexBytes(line.slice(idLength)) ?? [];
  if (control === undefined || !/^[0-9A-F]+$/.test(ecu)) return null;
  const low = control & 0x0f;
  switch (control >> 4) {
    case 0:
      return low > 0 && low <= MOST_DATA_BYTES ? { ecu, data, length: low, nextIndex: NaN } : null;
    case 1:
      return { ecu, data: data.slice(1), length: low * 256 + (data[0] ?? Infinity), nextIndex: 1 };
    case 2:
      return { ecu, data, index: low };
    default:
      return null;
  }
}

/** A line is a whole message, or the length of a long one, or a numbered part of that. */
function frameWithoutHeader(line: string): CanFrame | null {
  const ecu = '';
  if (/^[0-9A-F]{3}$/.test(line))
    return { ecu, data: [], length: parseInt(line, 16), nextIndex: 0 };
  const numbered = /^[0-9A-F]:/.test(line);
  const data = hexBytes(numbered ? line.slice(2) : line);
  if (!data) return null;
  return numbered
    ? { ecu, data, index: parseInt(line.charAt(0), 16) }
    : { ecu, data, length: data.length, nextIndex: NaN };
}

/** Frames of several control units interleave. A `nextIndex` of NaN accepts no further frame. */
function assemble(frames: (CanFrame | null)[]): Framed {
  type Started = Extract<CanFrame, { length: number }>;
  const started: Started[] = [];
  const open = new Map<string, Started>();
  let strayFrame = false;
  // Only a last frame can be short. After any other, padding would make up for the lost bytes.
  const endIfShort = ({ ecu, data }: CanFrame, isFirst: boolean): void => {
    if (data.length < MOST_DATA_BYTES - Number(isFirst)) open.delete(ecu);
  };
  for (const frame of frames) {
    if (!frame) continue;
    if ('length' in frame) {
      started.push(frame);
      if (!Number.isNaN(frame.nextIndex)) open.set(frame.ecu, frame);
      if (frame.nextIndex === 1) endIfShort(frame, true);
      continue;
    }
    const message = open.get(frame.ecu);
    if (message?.nextIndex === frame.index) {
      endIfShort(frame, message.data.length === 0);
      message.data.push(...frame.data);
      message.nextIndex = (frame.index + 1) % 16;
    } else {
      strayFrame = true;
      open.delete(frame.ecu);
    }
  }
  const messages = started.map(({ ecu, data, length }) => ({
    ecu,
    bytes: data.slice(0, length),
    whole: data.length >= length,
  }));
  return { messages, garbled: frames.includes(null), strayFrame };
}

/** The size of the header and, on KWP, the number of data bytes that it promises. */
function olderHeader(all: number[], protocol: string): { size: number; promised?: number } {
  const [format = 0, , , lengthByte = 0] = all;
  if (!'45'.includes(protocol) || format < KWP_FORMAT) return { size: 3 };
  const promised = format & KWP_LENGTH_BITS;
  return promised > 0 ? { size: 3, promised } : { size: 4, promised: lengthByte };
}

function olderData(all: number[], protocol: string, framing: Framing): number[] | null {
  if (framing === 'bare') return all;
  const { size, promised } = olderHeader(all, protocol);
  if (framing === 'unchecked') return all.length - size === promised ? all.slice(size) : null;

  const data = all.slice(size, -1);
  const sum = all.slice(0, -1).reduce((total, byte) => total + byte, 0) % 256;
  // J1850 ends in a CRC, which the adapter has checked.
  const corrupt = '345'.includes(protocol) && sum !== all.at(-1);
  return corrupt || data.length !== (promised ?? data.length) ? null : data;
}

/** J1850, ISO 9141 and KWP: one line is one message. */
function olderMessage(line: string, protocol: string, framing: Framing): Message | null {
  const all = hexBytes(line);
  const bytes = all && olderData(all, protocol, framing);
  if (!bytes || bytes.length === 0 || bytes.length > MOST_DATA_BYTES) return null;
  return { ecu: framing === 'bare' ? '' : line.slice(4, 6), bytes, whole: true };
}

export function isCan(protocol: string): boolean {
  return /^[6-9]$/.test(protocol);
}

/** The protocol number decides the framing. A line's length would only be a guess. */
export function readMessages(lines: string[], protocol: string, framing: Framing): Framed {
  if (isCan(protocol)) {
    const idLength = '68'.includes(protocol) ? 3 : 8;
    return assemble(
      lines.map((line) =>
        framing === 'bare' ? frameWithoutHeader(line) : frameWithHeader(line, idLength),
      ),
    );
  }
  const known = /^[1-5]$/.test(protocol);
  const messages = known
    ? lines.flatMap((line) => olderMessage(line, protocol, framing) ?? [])
    : [];
  return { messages, garbled: messages.length < lines.length, strayFrame: false };
}
