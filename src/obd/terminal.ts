import type { Link } from '../services/adapters';
import { type Command, COMMANDS } from './commands';
import { ReadFailure } from './problems';
import { type SerialPair, serialPairs } from './serialPairs';
import { firstWithin, TIMED_OUT } from './waiting';

/** An adapter may print more after the prompt that follows a reset. */
const SETTLE_MS = 300;

interface Heard {
  text: string;
  /** Why the prompt never came. Nothing may be sent after this: a late reply would be misread. */
  cutShort?: 'silent' | 'link-lost';
}

function patienceMs(command: Command): number {
  if (command === 'ATZ') return 5_000;
  // The first request makes the adapter search for the vehicle's protocol.
  if (command === '0100') return 30_000;
  return command.startsWith('AT') ? 2_000 : 10_000;
}

/** An ELM327's command line: one command at a time, each answered up to a `>` prompt. */
export class Terminal {
  readonly close: () => void;
  private onPacket: ((packet: string) => void) | null = null;

  constructor(
    private readonly pair: SerialPair,
    private readonly link: Link,
    private readonly signal: AbortSignal,
  ) {
    this.close = pair.incoming.listen((packet) => this.onPacket?.(packet));
  }

  /** The only function that writes to an adapter. */
  async send(command: Command): Promise<Heard> {
    if (!COMMANDS.includes(command)) throw new Error(`“${command}” is not an allowed command.`);
    if (this.signal.aborted) return { text: '', cutShort: 'link-lost' };

    let text = '';
    // Some clones double the prompt, and the spare one must not end the next reply.
    const end = command === 'ATZ' ? />/ : /[\w?][^>]*>/;
    const prompted = new Promise<boolean>((resolve) => {
      this.onPacket = (packet) => {
        text += packet;
        if (packet.includes('>') && end.test(text)) resolve(true);
      };
      this.pair.outgoing.write(`${command}\r`).catch(() => resolve(false));
    });
    const lost = this.link.closed.then(() => false);
    const outcome = await firstWithin(patienceMs(command), [prompted, lost]);
    this.onPacket = null;
    if (outcome === true) return { text };
    return { text, cutShort: outcome === TIMED_OUT ? 'silent' : 'link-lost' };
  }
}

async function reset(terminal: Terminal): Promise<Heard> {
  const heard = await terminal.send('ATZ');
  // The first may only have finished a half-sent line or interrupted a request.
  const missed = !heard.cutShort && /\?|STOPPED/.test(heard.text);
  return missed ? terminal.send('ATZ') : heard;
}

/** Finds the pair of characteristics on which an adapter answers a reset. */
export async function openTerminal(link: Link, signal: AbortSignal): Promise<Terminal> {
  const pairs = serialPairs(link.channels);
  for (const pair of pairs) {
    const terminal = new Terminal(pair, link, signal);
    const { cutShort } = await reset(terminal);
    if (!cutShort) {
      await firstWithin(SETTLE_MS, [link.closed]);
      return terminal;
    }
    terminal.close();
    if (cutShort === 'link-lost') throw new ReadFailure(cutShort);
  }
  throw new ReadFailure(pairs.length > 0 ? 'silent' : 'not-an-adapter');
}
