import { type Command, FALLBACK_PROTOCOLS, type Request } from './commands';
import { splitLines } from './lines';
import type { Framing } from './messages';
import { ReadFailure, type ReplyError } from './problems';
import { framingOf, parseReply, type Reply } from './reply';
import type { Terminal } from './terminal';

const WORTH_A_RETRY: (ReplyError | undefined)[] = ['bad-data', 'incomplete', 'stopped'];

async function retryOnce<Result extends { error?: ReplyError }>(
  attempt: () => Promise<Result>,
): Promise<Result> {
  const first = await attempt();
  return WORTH_A_RETRY.includes(first.error) ? attempt() : first;
}

/** Talks to a vehicle through an adapter. It throws a ReadFailure when the talk cannot go on. */
export class Conversation {
  private protocol = '0';
  private headers = false;
  private framing: Framing | undefined;

  constructor(private readonly terminal: Terminal) {}

  /** Sets the adapter up and finds the protocol that the vehicle answers on. */
  async reachVehicle(): Promise<void> {
    // The parser copes with an adapter that refuses any of these.
    for (const setting of ['ATE0', 'ATL0', 'ATS0'] as const) await this.say(setting);
    this.headers = (await this.say('ATH1')).includes('OK');
    await this.say('ATSP0');

    const { value, error = 'no-data' } = await retryOnce(() => this.searchProtocols());
    if (value) return;
    // A refusal comes from a vehicle, so the protocol is the right one already.
    if (error !== 'refused' && (await this.tryEachProtocol())) return;
    throw new ReadFailure(error === 'no-data' ? 'no-vehicle' : error);
  }

  /** `onReply` sees every attempt, also one that a lost link cut short. */
  ask<Name extends Request>(
    request: Name,
    onReply?: (reply: Reply<Name>) => void,
  ): Promise<Reply<Name>> {
    return retryOnce(async () => {
      const text = await this.say(request, (heard) => onReply?.(this.parse(request, heard)));
      return this.parse(request, text);
    });
  }

  /** Gives slow control units a fixed 600 ms to answer. */
  async waitLonger(): Promise<void> {
    await this.say('ATAT0');
    await this.say('ATST96');
  }

  /** The reply can only be read once the adapter has said which protocol it came in. */
  private async searchProtocols(): Promise<Reply<'0100'>> {
    const text = await this.say('0100');
    this.protocol = (await this.ask('ATDPN')).value ?? '0';
    return this.parse('0100', text);
  }

  private async tryEachProtocol(): Promise<boolean> {
    for (const protocol of FALLBACK_PROTOCOLS) {
      await this.say(`ATTP${protocol}`);
      this.protocol = protocol;
      if ((await this.ask('0100')).value) return true;
    }
    return false;
  }

  private async say(command: Command, onHeard?: (text: string) => void): Promise<string> {
    const { text, cutShort } = await this.terminal.send(command);
    onHeard?.(text);
    if (cutShort) throw new ReadFailure(cutShort);
    const { complaint } = splitLines(text, command);
    if (complaint === 'adapter-reset') throw new ReadFailure(complaint);
    return text;
  }

  private parse<Name extends Request>(request: Name, reply: string): Reply<Name> {
    const { protocol, headers, framing } = this;
    const exchange = { protocol, headers, framing, request, reply };
    const parsed = parseReply(exchange);
    // The first answer settles the framing, so a line that loses bytes never passes for a clone's.
    if (request === '0100' && 'value' in parsed) this.framing = framingOf(exchange);
    return parsed;
  }
}
