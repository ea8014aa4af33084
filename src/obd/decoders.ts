import type { Readiness } from '../domain/topics/codes/monitors';
import type { Request } from './commands';
import { decodeReadiness } from './readiness';

/** What the reply to each request holds. */
export interface Answers {
  /** The protocol number. */
  ATDPN: { value: string };
  /** The mode 01 requests that are supported, such as "31". */
  '0100': { value: string[] };
  '0120': { value: string[] };
  '0101': Readiness;
  '0121': { value: number };
  '0130': { value: number };
  '0131': { value: number };
  /** `listed` counts a code once for each control unit, as the vehicle's own count does. */
  '03': { codes: string[]; listed: number };
  '07': Answers['03'];
}

export interface Decoder<Answer> {
  /** One message's data without its padding, or null if bytes are missing. */
  trim(data: number[], can: boolean): number[] | null;
  /** Takes the trimmed data of at least one message. */
  merge(answers: number[][]): Answer;
}

function hex(value: number, digits: number): string {
  return value.toString(16).toUpperCase().padStart(digits, '0');
}

function bigEndian(bytes: number[]): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

function take(length: number): (data: number[]) => number[] | null {
  return (data) => (data.length >= length ? data.slice(0, length) : null);
}

function codesIn(data: number[]): string[] {
  return Array.from({ length: data.length / 2 }, (_, at) =>
    bigEndian(data.slice(at * 2, at * 2 + 2)),
  )
    .filter((word) => word !== 0)
    .map((word) => 'PCBU'.charAt(word >> 14) + hex(word & 0x3fff, 4));
}

const codeList: Decoder<Answers['03']> = {
  trim(data, can) {
    // Only CAN puts a count before the codes.
    if (can) return take((data[0] ?? Infinity) * 2)(data.slice(1));
    return data.length % 2 === 0 ? data : null;
  },
  merge(answers) {
    const all = answers.flatMap(codesIn);
    return { codes: [...new Set(all)].sort(), listed: all.length };
  },
};

function supportAfter(base: number): Decoder<{ value: string[] }> {
  return {
    trim: take(4),
    merge: (answers) => ({
      value: Array.from({ length: 32 }, (_, bit) => bit)
        .filter((bit) => answers.some((data) => (bigEndian(data) >>> (31 - bit)) & 1))
        .map((bit) => hex(base + bit + 1, 2)),
    }),
  };
}

function counter(length: number, pick: typeof Math.min): Decoder<{ value: number }> {
  return { trim: take(length), merge: (answers) => ({ value: pick(...answers.map(bigEndian)) }) };
}

export const DECODERS: { [Name in Exclude<Request, 'ATDPN'>]: Decoder<Answers[Name]> } = {
  '0100': supportAfter(0x00),
  '0120': supportAfter(0x20),
  '0101': { trim: take(4), merge: decodeReadiness },
  // Control units count apart, so take the figure that a buyer would most want to know.
  '0121': counter(2, Math.max),
  '0130': counter(1, Math.min),
  '0131': counter(2, Math.min),
  '03': codeList,
  '07': codeList,
};
