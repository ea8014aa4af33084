import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureKind } from '../domain/basics/failures';
import type { Connection, Query, SqlValue } from '../services/database';
import { createTaskQueue } from './taskQueue';

/** One connection behind one queue, since overlapping transactions corrupt each other. */
export interface Database {
  query: Query;
  /** Inside, use only the query that is passed in: `database.query` would wait forever. */
  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
  snapshot: Connection['snapshot'];
  /** Set whenever a statement meets a damaged page, which only a rescue can mend. */
  damaged: StoreApi<boolean>;
  close(): Promise<void>;
}

// NORMAL can lose the last commits when the power goes.
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'busy_timeout = 5000',
  'foreign_keys = ON',
];

export async function queueDatabase(connection: Connection): Promise<Database> {
  const damaged = createStore<boolean>(() => false);
  const query = <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> =>
    connection.query<Row>(sql, params).catch((error: unknown) => {
      if (failureKind(error) === 'damagedData') damaged.setState(true);
      throw error;
    });
  for (const pragma of PRAGMAS) await query(`PRAGMA ${pragma}`);
  const enqueue = createTaskQueue();
  return {
    query: (sql, params) => enqueue(() => query(sql, params)),
    transaction: (work) =>
      enqueue(async () => {
        await query('BEGIN IMMEDIATE');
        try {
          const result = await work(query);
          await query('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and refuses to do it twice.
          await query('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    snapshot: (path) => enqueue(() => connection.snapshot(path)),
    damaged,
    close: () => enqueue(() => connection.close()),
  };
}
