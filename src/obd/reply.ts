import type { Request } from './commands';
import { type Answers, type Decoder, DECODERS } from './decoders';
import { splitLines } from './lines';
import { type Framing, FRAMINGS, isCan, type Message, readMessages } from './messages';
import type { ReplyError } from './problems';

interface Exchange<Name extends Request = Request> {
  /** The number that ATDPN gave; "0" while none is found. */
  protocol: string;
  /** Whether the adapter agreed to ATH1. Some agree and ignore it. */
  headers: boolean;
  /** How the adapter has framed its answers so far. The first answer has to show it. */
  framing?: Framing;
  request: Name;
  reply: string;
}

/** Beside an error, it holds only what came from whole messages. */
export type Reply<Name extends Request> = Partial<Answers[Name]> & { error?: ReplyError };

const POSITIVE_OFFSET = 0x40;
const NEGATIVE = 0x7f;
const PLEASE_WAIT = 0x78;
const NOT_SUPPORTED = [0x11, 0x12, 0x31, 0x7f];

function topicOf(request: Request): { mode: number; pid: number[]; opening: number[] } {
  const mode = parseInt(request.slice(0, 2), 16);
  const pid = request.length > 2 ? [parseInt(request.slice(2), 16)] : [];
  return { mode, pid, opening: [mode + POSITIVE_OFFSET, ...pid] };
}

/** Takes a framing looser than was agreed only if every line then answers the request. */
export function framingOf({ protocol, headers, framing, request, reply }: Exchange): Framing {
  if (framing) return framing;
  if (!headers) return 'bare';
  const { lines } = splitLines(reply, request);
  const { mode, opening } = topicOf(request);
  const isOnTopic = ({ bytes }: Message): boolean =>
    [opening, [NEGATIVE, mode]].some((start) => start.every((byte, at) => bytes[at] === byte));
  const fitting = FRAMINGS.find((candidate) => {
    const { messages, garbled } = readMessages(lines, protocol, candidate);
    if (candidate === 'full') return messages.some(isOnTopic);
    return !garbled && messages.length > 0 && messages.every(isOnTopic);
  });
  return fitting ?? 'full';
}

/** What the negative replies mean for the result as a whole. */
function refusal(messages: Message[], answers: Message[], mode: number): ReplyError | undefined {
  const negatives = messages.filter(({ bytes }) => bytes[0] === NEGATIVE && bytes[1] === mode);
  const onTopic = messages.filter((said) => answers.includes(said) || negatives.includes(said));
  const reasons = negatives.flatMap((said) => {
    const reason = said.bytes[2] ?? 0;
    const saidMore = onTopic.findLast(({ ecu }) => ecu === said.ecu) !== said;
    return reason === PLEASE_WAIT && saidMore ? [] : reason;
  });
  if (reasons.length === 0) return undefined;
  if (reasons.includes(PLEASE_WAIT)) return 'incomplete';
  if (answers.length === 0) return 'refused';
  return reasons.every((reason) => NOT_SUPPORTED.includes(reason)) ? undefined : 'incomplete';
}

interface Decoded {
  answer: object | undefined;
  fault: ReplyError | undefined;
}

function decodeProtocol(lines: string[]): Decoded {
  // A leading A says that the adapter found the protocol by searching.
  const value = lines.find((line) => /^A?[0-9A-C]$/.test(line))?.slice(-1);
  if (value) return { answer: { value }, fault: undefined };
  return { answer: undefined, fault: lines.length > 0 ? 'bad-data' : undefined };
}

function decodeVehicle(lines: string[], exchange: Exchange, decoder: Decoder<object>): Decoded {
  const { protocol, request } = exchange;
  const { mode, pid, opening } = topicOf(request);
  const { messages, garbled, strayFrame } = readMessages(lines, protocol, framingOf(exchange));
  // A message cut off before it names its topic may have been an answer.
  const answers = messages.filter(({ bytes }) =>
    opening.every((byte, at) => (bytes[at] ?? byte) === byte),
  );
  const usable = answers
    .map(({ bytes, whole }) =>
      whole ? decoder.trim(bytes.slice(opening.length), isCan(protocol)) : null,
    )
    .filter((data) => data !== null);
  // Mode 01 answers fit one frame, so a stray frame there belongs to someone else's traffic.
  const missing = usable.length < answers.length || (strayFrame && pid.length === 0);

  const answer = usable.length > 0 ? decoder.merge(usable) : undefined;
  if (garbled) return { answer, fault: 'bad-data' };
  return { answer, fault: missing ? 'incomplete' : refusal(messages, answers, mode) };
}

/** Reads an adapter's text. It never throws, and whatever is not a clear answer is an error. */
export function parseReply<Name extends Request>(exchange: Exchange<Name>): Reply<Name> {
  const { request, reply }: Exchange = exchange;
  const { lines, complaint, ended } = splitLines(reply, request);
  const { answer, fault } =
    request === 'ATDPN' ? decodeProtocol(lines) : decodeVehicle(lines, exchange, DECODERS[request]);
  const error = complaint ?? (ended ? fault : 'incomplete') ?? (answer ? undefined : 'no-data');
  return { ...answer, ...(error && { error }) } as Reply<Name>;
}
