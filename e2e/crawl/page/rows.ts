import type { Query } from '../../../src/services/database';
import type { Storage } from '../../../src/storage/storage';

/** Each row as JSON of its table and its columns, with the tables in the order of their making. */
export type Rows = Set<string>;

// The stand-in disk knows a write by its first word, and may be full or slow just now.
const PAST_THE_DISK = '/* rewind */';

let last: { database: unknown; changes: number; rows: Rows } | undefined;

export function readRows({ database }: Storage): Promise<Rows> {
  const read = async (query: Query) => {
    const [{ changes }] = await query<{ changes: number }>('SELECT total_changes() AS changes');
    if (last?.database === database && last.changes === changes) return last.rows;
    const rows: Rows = new Set();
    const tables = await query<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY rowid",
    );
    for (const { name } of tables) {
      for (const row of await query(`SELECT rowid, * FROM ${name}`).catch(() => []))
        rows.add(JSON.stringify([name, row]));
    }
    last = { database, changes, rows };
    return rows;
  };
  // Some states have a table that was damaged on purpose, which also fails the commit.
  return database.transaction(read).catch(() => read(database.query));
}

export async function writeRows(storage: Storage, wanted: Rows) {
  const { database, queue } = storage;
  await queue.drain();
  const present = await readRows(storage);
  const only = (these: Rows, others: Rows) =>
    [...these].filter((row) => !others.has(row)).map((row) => JSON.parse(row));
  const [extra, missing] = [only(present, wanted), only(wanted, present)];
  if (extra.length + missing.length === 0) return;

  // An inspection's own row goes first and returns last, so its lock holds nothing up.
  await database.query('PRAGMA foreign_keys = OFF');
  const writing = database.transaction(async (query) => {
    for (const [table, { rowid }] of extra)
      await query(`${PAST_THE_DISK} DELETE FROM ${table} WHERE rowid = ?`, [rowid]);
    for (const [table, row] of missing.reverse()) {
      const columns = Object.keys(row);
      await query(
        `${PAST_THE_DISK} REPLACE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
        Object.values(row),
      );
    }
    const [{ changes }] = await query<{ changes: number }>('SELECT total_changes() AS changes');
    last = { database, changes, rows: wanted };
  });
  await writing.finally(() => database.query('PRAGMA foreign_keys = ON'));
}

/** Times, and the hash and size of the fake camera's moving picture. */
const UNREPEATABLE = /\d{4}-\d\d-\d\dT[\d:.]+|\b\d{13}\b|\b[\da-f]{64}\b|"(bytes|rowid)\\*":\d+/g;

/** What is stored, less what differs between two runs of the same press. */
export async function storedResult(storage: Storage) {
  await storage.queue.drain();
  return [...(await readRows(storage))]
    .filter((row) => !row.includes('"name":"openScreens"'))
    .map((row) => row.replace(UNREPEATABLE, '#'))
    .sort();
}
