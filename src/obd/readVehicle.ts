import { type Reading, readingSchema } from '../domain/topics/codes/reading';
import { CODE_KINDS } from '../domain/topics/codes/scan';
import { type Adapters, type NearbyDevice, whenAborted } from '../services/adapters';
import { Conversation } from './conversation';
import { type Problem, problemOf } from './problems';
import { Survey } from './survey';
import { openTerminal, type Terminal } from './terminal';
import { firstWithin, TIMED_OUT } from './waiting';

const CONNECT_MS = 15_000;

export const READ_STEPS = ['adapter', 'vehicle', 'readiness', ...CODE_KINDS, 'counters'] as const;
export type ReadStep = (typeof READ_STEPS)[number];

interface ReadOrder {
  device: NearbyDevice;
  readAt: string;
  signal: AbortSignal;
  onStep: (step: ReadStep) => void;
  /** Gets all that has been read so far, each time a result arrives. */
  onReading: (reading: Reading) => void;
}

async function interview(
  terminal: Terminal,
  { device, readAt, onStep, onReading }: ReadOrder,
): Promise<Problem | null> {
  const conversation = new Conversation(terminal);
  onStep('vehicle');
  await conversation.reachVehicle();

  const blank = readingSchema.parse({ adapterName: device.name, readAt });
  const survey = new Survey(conversation, blank, onReading);
  onStep('readiness');
  await survey.readReadiness();
  for (const kind of CODE_KINDS) {
    onStep(kind);
    await survey.readCodes(kind);
  }
  onStep('counters');
  await survey.readCounters();
  return survey.shortfall ?? null;
}

/** Connects, reads and disconnects. Resolves with what went wrong, or null after a complete read. */
export async function readVehicle(adapters: Adapters, order: ReadOrder): Promise<Problem | null> {
  const hangUp = new AbortController();
  void whenAborted(order.signal).then(() => hangUp.abort());
  try {
    order.onStep('adapter');
    const link = await firstWithin(CONNECT_MS, [adapters.connect(order.device.id, hangUp.signal)]);
    if (link === TIMED_OUT) return 'connect-failed';
    const terminal = await openTerminal(link, order.signal);
    return await interview(terminal, order).finally(terminal.close);
  } catch (error) {
    return problemOf(error, 'connect-failed');
  } finally {
    hangUp.abort();
  }
}
