import { timestamp } from '../domain/basics/text/dates';
import type { Change } from '../domain/inspection/edits';
import {
  endJob,
  giveUp,
  type Lookups,
  searchOf,
  takeDecode,
  takeRecalls,
  vinToDecode,
} from '../domain/inspection/lookupChanges';
import { afterFailure, type JobChange, waitLeftMs } from '../domain/inspection/lookupJobs';
import { lookupsOf } from '../domain/record/inspection';
import type { Services } from '../services';
import { type LookupJob, readLookupJobs } from '../storage/lookupJobs';
import type { Storage } from '../storage/storage';

type Outcome = (lookups: Lookups) => Change[];

export const TYPING_PAUSE_MS = 2000;
/** Two, so that one request that hangs does not hold up the next. */
const MOST_AT_ONCE = 2;

function keyOf({ inspectionId, type }: Pick<LookupJob, 'inspectionId' | 'type'>): string {
  return `${inspectionId}/${type}`;
}

/**
 * Runs the stored lookup jobs. It reads them once and then follows the edits, so it keeps step
 * with the screens even while saving is stuck.
 */
export class LookupQueue {
  private readonly jobs = new Map<string, LookupJob>();
  private readonly running = new Set<LookupJob>();
  private subscriptions: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private connectionChanges = 0;
  private stopped = false;

  constructor(
    private readonly storage: Storage,
    private readonly services: Pick<Services, 'vehicleLookup' | 'connectivity' | 'clock'>,
  ) {}

  async start(): Promise<void> {
    const { inspections, queue, database } = this.storage;
    this.subscriptions = [
      inspections.onJobChange((id, change) => this.follow(id, change)),
      this.services.connectivity.subscribe(() => this.connectionChanged()),
    ];
    await queue.drain();
    if (this.stopped) return;
    for (const job of await readLookupJobs(database.query)) {
      if (!this.jobs.has(keyOf(job))) this.jobs.set(keyOf(job), job);
    }
    this.runDue();
  }

  /** For good: a reply still in flight is dropped, and its job stays stored. */
  stop(): void {
    this.stopped = true;
    this.jobs.clear();
    clearTimeout(this.timer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  runDue(): void {
    clearTimeout(this.timer);
    if (this.stopped || !this.services.connectivity.isOnline()) return;
    let soonest = Infinity;
    for (const job of this.jobs.values()) {
      const wait = waitLeftMs(job, this.nowMs());
      if (wait > 0) soonest = Math.min(soonest, wait);
      else if (!this.running.has(job) && this.running.size < MOST_AT_ONCE) {
        void this.storage.inspections.holding(job.inspectionId, () => this.run(job));
      }
    }
    if (soonest < Infinity) this.timer = setTimeout(() => this.runDue(), soonest);
  }

  private nowMs(): number {
    return this.services.clock.now().getTime();
  }

  /** An edit that changes the question replaces the job, and that makes its reply stale. */
  private isCurrent(job: LookupJob): boolean {
    return this.jobs.get(keyOf(job)) === job;
  }

  private follow(inspectionId: string, { type, schedule, typing }: JobChange): void {
    const key = keyOf({ inspectionId, type });
    if (schedule) {
      const nextMs = typing ? this.nowMs() + TYPING_PAUSE_MS : schedule.nextMs;
      this.jobs.set(key, { inspectionId, type, attempts: schedule.attempts, nextMs });
    } else {
      this.jobs.delete(key);
    }
    this.runDue();
  }

  private connectionChanged(): void {
    this.connectionChanges += 1;
    for (const job of this.jobs.values()) job.nextMs = 0;
    this.runDue();
  }

  private async run(job: LookupJob): Promise<void> {
    const { inspections } = this.storage;
    this.running.add(job);
    // One that cannot be read says so when it is opened. Its job stays stored for the next launch.
    const inspection = await inspections.open(job.inspectionId).catch(() => null);
    if (inspection) {
      const outcome = await this.attempt(job, lookupsOf(inspection));
      if (this.stopped) return;
      await inspections.update(inspection.id, (now) =>
        this.isCurrent(job) ? outcome(lookupsOf(now)) : [],
      );
    }
    if (this.isCurrent(job)) this.jobs.delete(keyOf(job));
    this.running.delete(job);
    this.runDue();
  }

  private async attempt(job: LookupJob, lookups: Lookups): Promise<Outcome> {
    const { type, attempts } = job;
    const changesBefore = this.connectionChanges;
    try {
      return await this.ask(job, lookups);
    } catch {
      const lostSignal = this.connectionChanges !== changesBefore;
      const schedule = lostSignal ? { attempts, nextMs: 0 } : afterFailure(job, this.nowMs());
      return (now) => (schedule ? [{ kind: 'job', type, schedule }] : giveUp(now, type));
    }
  }

  private async ask({ type }: LookupJob, lookups: Lookups): Promise<Outcome> {
    const { vehicleLookup, clock } = this.services;
    const vin = type === 'decode' && vinToDecode(lookups);
    if (vin) {
      const answer = await vehicleLookup.decode(vin);
      return (now) => takeDecode(now, answer, timestamp(clock.now()));
    }
    const search = type === 'recalls' && searchOf(lookups);
    if (search) {
      const answer = await vehicleLookup.recalls({
        ...search,
        chosen: lookups.recalls.chosen?.model,
      });
      return (now) => takeRecalls(now, answer, timestamp(clock.now()));
    }
    return () => [endJob(type)];
  }
}
