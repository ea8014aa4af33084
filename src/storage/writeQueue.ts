import { createStore } from 'zustand/vanilla';
import { failureKind } from '../domain/basics/failures';
import { UserError } from '../domain/basics/userError';
import type { Query } from '../services/database';
import type { Database } from './database';

export type Write = (query: Query) => Promise<unknown>;

interface WriteOptions {
  /** What to call it if it is set aside. One with no name held nothing of the inspector's. */
  name?: () => string;
  onSetAside?: () => void;
  onSaved?: () => unknown;
}

interface Queued extends WriteOptions {
  write: Write;
  refused?: boolean;
}

interface Status {
  /** Null while nothing is stuck. */
  failure: unknown;
  /** Until each is dismissed, saved or replaced. */
  setAside: { row: string; name: string }[];
}

const RETRY_MS = 3000;

export class UnsavedError extends UserError {
  constructor(cause: unknown) {
    super('Some changes are not saved yet.', { cause });
  }
}

/**
 * Saves at once, with no debounce. Whatever arrives during a write goes into the next one, where
 * a newer write of a row takes the place of an older. A write that the disk fails stays until it
 * succeeds. One that fails for a reason of its own is set aside, so that it blocks no other.
 */
export class WriteQueue {
  readonly status = createStore<Status>(() => ({ failure: null, setAside: [] }));
  private readonly waiting = new Map<string, Queued>();
  private readonly aside = new Map<string, Queued>();
  private draining: Promise<void> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly database: Database) {}

  put(row: string, write: Write, options: WriteOptions = {}): void {
    this.aside.delete(row);
    this.waiting.set(row, { write, ...options });
    void this.drain();
  }

  /** Drops the writes of rows that no longer exist, or can no longer change. */
  forget(rowPrefix: string): void {
    for (const row of this.rowsUnder(rowPrefix)) {
      this.waiting.delete(row);
      this.aside.delete(row);
      this.dismiss(row);
    }
  }

  /** Whether any such row is waiting, or was set aside. */
  hasUnwritten(rowPrefix: string): boolean {
    return this.rowsUnder(rowPrefix).length > 0;
  }

  /** Stops naming a write that was set aside. */
  dismiss(row: string): void {
    const { setAside } = this.status.getState();
    const others = setAside.filter((named) => named.row !== row);
    if (others.length < setAside.length) this.status.setState({ setAside: others });
  }

  /** The inspector's work that the database has not taken. */
  unsaved(): Write[] {
    const left = [...this.aside.values(), ...this.waiting.values()];
    return left.filter(({ name }) => name).map(({ write }) => write);
  }

  /** Tries everything that is waiting. It never rejects: see `status`. */
  drain(): Promise<void> {
    this.draining ??= this.writeWaiting();
    return this.draining;
  }

  /** Resolves once everything is saved or set aside, or rejects with an UnsavedError. */
  async flush(): Promise<void> {
    // What was set aside gets another try.
    this.aside.forEach((queued, row) => this.waiting.set(row, queued));
    this.aside.clear();
    await this.drain();
    const { failure } = this.status.getState();
    if (failure) throw new UnsavedError(failure);
  }

  async stop(): Promise<void> {
    await this.drain();
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private rowsUnder(prefix: string): string[] {
    return [...this.waiting.keys(), ...this.aside.keys()].filter((row) => row.startsWith(prefix));
  }

  private async writeWaiting(): Promise<void> {
    clearTimeout(this.retry);
    // The other rows of the same edit are put in this tick, and belong in the same transaction.
    await Promise.resolve();
    let failure: unknown = null;
    try {
      while (this.waiting.size > 0 && !this.stopped) await this.writeBatch();
    } catch (error) {
      failure = error;
      this.retry = setTimeout(() => void this.drain(), RETRY_MS);
    }
    this.draining = null;
    if (failure !== this.status.getState().failure) this.status.setState({ failure });
  }

  private async writeBatch(): Promise<void> {
    let batch: [string, Queued][] = [];
    let done = 0;
    try {
      await this.database.transaction(async (query) => {
        batch = [...this.waiting];
        for (const [, { write }] of batch) {
          await write(query);
          done += 1;
        }
      });
    } catch (error) {
      const culprit = batch[done];
      const kind = failureKind(error);
      if (!culprit || kind === 'fullDisk' || kind === 'failingDisk') throw error;
      return this.setAside(...culprit);
    }
    for (const [row, queued] of batch) {
      if (this.waiting.get(row) === queued) this.waiting.delete(row);
      this.dismiss(row);
      queued.onSaved?.();
    }
  }

  private setAside(row: string, queued: Queued): void {
    if (this.waiting.get(row) !== queued) return;
    this.waiting.delete(row);
    this.aside.set(row, { ...queued, refused: true });
    if (queued.refused) return;
    queued.onSetAside?.();
    const name = queued.name?.();
    if (!name) return;
    this.dismiss(row);
    this.status.setState(({ setAside }) => ({ setAside: [...setAside, { row, name }] }));
  }
}
