import type { CodeList, Reading } from '../domain/topics/codes/reading';
import type { CodeKind } from '../domain/topics/codes/scan';
import type { Conversation } from './conversation';
import type { ReplyError } from './problems';
import type { Reply } from './reply';

const CODE_REQUESTS = { stored: '03', pending: '07' } as const;
const COUNTERS = [
  ['0121', 'kmWithLampOn'],
  ['0130', 'warmUpsSinceReset'],
  ['0131', 'kmSinceReset'],
] as const;

function isUnreported(error: ReplyError | undefined): boolean {
  return error === 'no-data' || error === 'refused';
}

/** Puts the app's questions to a vehicle, and hands on the reading each time that it grows. */
export class Survey {
  /** The first thing that kept the reading from being complete. */
  shortfall: ReplyError | undefined;

  constructor(
    private readonly conversation: Conversation,
    private reading: Reading,
    private readonly onReading: (reading: Reading) => void,
  ) {}

  async readReadiness(): Promise<void> {
    const { error, mil = false, count = 0, monitors } = await this.conversation.ask('0101');
    // With one control unit's answer lost, "lamp off" could be false.
    if (monitors && !error) this.record({ readiness: { mil, count, monitors } });
    this.shortfall ??= error;
  }

  async readCodes(kind: CodeKind): Promise<void> {
    const request = CODE_REQUESTS[kind];
    const seen = new Set<string>();
    const save = (extent: CodeList['extent']): void =>
      this.record({ [kind]: { codes: [...seen], extent } });
    const keep = ({ codes = [], error }: Reply<typeof request>): void => {
      codes.forEach((code) => seen.add(code));
      if (error && codes.length > 0) save('partial');
    };

    let reply = await this.conversation.ask(request, keep);
    const counted = kind === 'stored' ? this.reading.readiness?.count : undefined;
    if (kind === 'stored' && reply.error === 'no-data') {
      await this.conversation.waitLonger();
      reply = await this.conversation.ask(request, keep);
      // Some vehicles stay silent when they hold no codes. Only their own count can confirm that.
      if (reply.error === 'no-data' && counted === 0 && seen.size === 0) return save('whole');
    }

    const error = reply.error ?? ((reply.listed ?? 0) < (counted ?? 0) ? 'incomplete' : undefined);
    if (!error) return save('whole');
    const unreported = isUnreported(error) && seen.size === 0;
    save(unreported ? 'notReported' : 'partial');
    if (kind === 'stored' || !unreported) this.shortfall ??= error;
  }

  async readCounters(): Promise<void> {
    const support = await this.conversation.ask('0120');
    const errors = [support.error];
    for (const [request, field] of COUNTERS) {
      if (!support.value?.includes(request.slice(2))) continue;
      const { value, error } = await this.conversation.ask(request);
      if (!error) this.record({ [field]: value });
      errors.push(error);
    }
    // Many older vehicles have no counters, and that does not make their scan partial.
    const failure = errors.find((error) => error && !isUnreported(error));
    if (!failure) this.record({ finished: true });
    this.shortfall ??= failure;
  }

  private record(results: Partial<Reading>): void {
    this.reading = { ...this.reading, ...results };
    this.onReading(this.reading);
  }
}
