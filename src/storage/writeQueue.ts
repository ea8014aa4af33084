import { createStore } from 'zustand/vanilla';
import { UserError } from '../domain/basics/userError';
import type { Query } from '../services/database';
import type { Database } from './database';

export type Write = (query: Query) => Promise<unknown>;

const RETRY_MS = 3000;

export class UnsavedError extends UserError {
  constructor(cause: unknown) {
    super('Some changes are not saved yet.', { cause });
  }
}

/**
 * Saves at once, with no debounce. Whatever arrives during a write goes into the next one, where
 * a newer write of a row takes the place of an older. A failed write stays until it succeeds.
 */
export class WriteQueue {
  /** `failure` is null while nothing is stuck. */
  readonly status = createStore<{ failure: unknown }>(() => ({ failure: null }));
  private readonly waiting = new Map<string, Write>();
  private draining: Promise<void> | null = null;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly database: Database) {}

  put(row: string, write: Write): void {
    this.waiting.set(row, write);
    void this.drain();
  }

  /** Drops the waiting writes of rows that no longer exist. */
  forget(rowPrefix: string): void {
    for (const row of this.waiting.keys()) {
      if (row.startsWith(rowPrefix)) this.waiting.delete(row);
    }
  }

  /** Tries everything that is waiting. It never rejects: see `status`. */
  drain(): Promise<void> {
    this.draining ??= this.writeWaiting();
    return this.draining;
  }

  /** Resolves once everything is saved, or rejects with an UnsavedError. */
  async flush(): Promise<void> {
    await this.drain();
    const { failure } = this.status.getState();
    if (failure) throw new UnsavedError(failure);
  }

  async stop(): Promise<void> {
    await this.drain();
    this.stopped = true;
    clearTimeout(this.retry);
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
    const written = await this.database.transaction(async (query) => {
      const batch = [...this.waiting];
      for (const [, write] of batch) await write(query);
      return batch;
    });
    for (const [row, write] of written) {
      if (this.waiting.get(row) === write) this.waiting.delete(row);
    }
  }
}
