import type { ReplyError } from './problems';

/** What an adapter prints while it waits, on a line of its own or run into the data. */
const CHATTER = /^(SEARCHING|BUSINIT:?|\.|OK)+(?=[0-9A-F:]*$)/;

const COMPLAINTS: [RegExp, ReplyError][] = [
  [/LVRESET|^ERR\d\d|(ACT|LP)ALERT|ELM32\d/, 'adapter-reset'],
  [/UNABLETOCONNECT|^BUSINIT.*ERROR/, 'no-vehicle'],
  [/(CAN|BUS|FB)ERROR|BUSBUSY/, 'bus-error'],
  [/(DATA|RX)ERROR/, 'bad-data'],
  [/BUFFERFULL/, 'incomplete'],
  [/STOPPED/, 'stopped'],
  [/^\?$/, 'unknown-command'],
  [/NODATA/, 'no-data'],
];

interface Lines {
  /** What should be data, in upper case and without spaces. */
  lines: string[];
  /** The most serious thing that the adapter itself said went wrong. */
  complaint: ReplyError | undefined;
  /** Whether the prompt, the only end marker, arrived. */
  ended: boolean;
}

export function splitLines(reply: string, command: string): Lines {
  const promptAt = reply.lastIndexOf('>');
  const ended = promptAt >= 0;
  const all = (ended ? reply.slice(0, promptAt) : reply)
    .replace(/[^!-~\r\n]/g, '')
    .toUpperCase()
    .split(/[\r\n>]/);
  const said = (ended ? all : all.slice(0, -1))
    .map((line) => line.replace(CHATTER, ''))
    .filter((line) => line !== '' && line !== command);
  return {
    lines: said.filter((line) => !COMPLAINTS.some(([pattern]) => pattern.test(line))),
    complaint: COMPLAINTS.find(([pattern]) => said.some((line) => pattern.test(line)))?.[1],
    ended,
  };
}
