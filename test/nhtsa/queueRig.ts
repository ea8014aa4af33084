import { type Inspection, reportOf } from '../../src/domain/record/inspection';
import type { RecallSearch } from '../../src/domain/topics/recalls/recallSearch';
import { LookupQueue } from '../../src/lookups/lookupQueue';
import { readLookupJobs } from '../../src/storage/lookupJobs';
import { settings, VIN } from '../drafts';
import { testServices, testStorage } from '../testStorage';

export function decodeAnswer(vin: string) {
  const fields = { year: '2019', make: 'Honda', model: vin === VIN ? 'Civic' : 'Accord' };
  return {
    source: 'Test',
    fields: fields as Partial<typeof fields>,
    series: '',
    yearInDoubt: false,
  };
}

/** One campaign for each model, numbered after it. */
function recallsAnswer({ year, make, models }: RecallSearch) {
  const blank = { component: '', summary: '', consequence: '', remedy: '', reportDate: '' };
  const flags = { doNotDrive: false, parkOutside: false };
  return {
    source: 'Test',
    searched: models.map((model) => `${year} ${make} ${model}`),
    campaigns: models.map((campaign) => ({ campaign, ...blank, ...flags })),
    similar: [],
  };
}

/** A running queue on real storage, for use under Jest's fake timers. The same services relaunch it. */
export async function launchQueue({ online = true, services = testServices() } = {}) {
  services.clock = { now: () => new Date() };
  const storage = await testStorage(services);
  const listeners = new Set<() => void>();
  const lookup = {
    decode: jest.fn(async (vin: string) => decodeAnswer(vin)),
    recalls: jest.fn(async (search: RecallSearch) => recallsAnswer(search)),
  };
  const queue = new LookupQueue(storage, {
    clock: services.clock,
    vehicleLookup: lookup,
    connectivity: {
      isOnline: () => online,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  });
  await queue.start();

  /** Lets the time pass, and whatever it starts finish. */
  async function wait(ms = 0) {
    await jest.advanceTimersByTimeAsync(ms);
    await storage.queue.drain();
    await jest.advanceTimersByTimeAsync(0);
  }
  const open = (id: string) =>
    wait().then(() => storage.inspections.open(id) as Promise<Inspection>);

  return {
    services,
    storage,
    queue,
    lookup,
    wait,
    open,
    report: async (id: string) => reportOf(await open(id), settings),
    storedJobs: () => wait().then(() => readLookupJobs(storage.database.query)),
    setOnline(now: boolean) {
      online = now;
      listeners.forEach((listener) => listener());
    },
    /** Keeps the next decode in flight until the test ends it. */
    holdDecode() {
      const held = { answer() {}, fail() {} };
      lookup.decode.mockImplementationOnce(
        (vin) =>
          new Promise((resolve, reject) => {
            held.answer = () => resolve(decodeAnswer(vin));
            held.fail = () => reject(new Error('No route'));
          }),
      );
      return held;
    },
  };
}
