import type { Query, SqlValue } from '../../services/database';
import { freePages, type Pages } from './pages';
import { tableOf } from './tableOf';
import { readTreePage, type Row, walkTree } from './trees';

export interface LostRow {
  table: string;
  /** Its primary key, which starts with the inspection's id if it belongs to one. */
  key: string[];
}

export interface Copied {
  lostRows: LostRow[];
  /** Rows may be gone together with the index that would have named them. */
  unaccounted: boolean;
  /** When each inspection was started, as the indexes remember it. */
  startedMs: Map<SqlValue, SqlValue>;
}

/** Each entry is the indexed columns and then the rowid. */
interface Index {
  entries: Row[];
  whole: boolean;
}

interface Copier {
  take(rows: Row[]): Promise<void>;
  has(key: Row): boolean;
}

async function copierFor(query: Query, table: string): Promise<Copier> {
  const columns = await query<{ name: string; pk: number }>(`PRAGMA table_info(${table})`);
  const copied = new Set<string>();
  return {
    has: (key) => copied.has(key.join()),
    async take(rows) {
      for (const row of rows.filter(({ length }) => length > 0 && length <= columns.length)) {
        // A row written before a column was added is shorter.
        const names = columns.slice(0, row.length).map(({ name }) => name);
        const added = await query(
          `INSERT OR IGNORE INTO ${table} (${names}) VALUES (${names.map(() => '?')}) RETURNING 1`,
          row,
        );
        if (added.length > 0) copied.add(row.filter((_, at) => columns[at]?.pk).join());
      }
    },
  };
}

/** Copies every row that can be read into the empty tables, and tells which could not be. */
export async function copyRows(pages: Pages, query: Query): Promise<Copied> {
  const taken = new Set<number>();
  const roots = new Map<unknown, number>();
  await walkTree(pages, { kind: 'table', root: 1, taken: new Set() }, (rows) =>
    rows.forEach(([, name, , root]) => roots.set(name, Number(root))),
  );
  const readIndex = async (name: string): Promise<Index> => {
    const entries: Row[] = [];
    const tree = { kind: 'index', root: roots.get(name) ?? 0, taken: new Set<number>() } as const;
    return { entries, whole: await walkTree(pages, tree, (rows) => entries.push(...rows)) };
  };

  const tables = await query<{ name: string }>(
    // The trash is left behind: a damaged path could name a photo that is still wanted.
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'trash'",
  );
  const copiers = new Map<string, Copier>();
  const broken = new Map<string | undefined, Copier>();
  for (const { name } of tables) {
    const copier = await copierFor(query, name);
    copiers.set(name, copier);
    const owns = (rows: Row[]): boolean => (tableOf(rows) ?? name) === name;
    const tree = { kind: 'table', root: roots.get(name) ?? 0, taken, owns } as const;
    if (!(await walkTree(pages, tree, copier.take))) broken.set(name, copier);
  }

  const free = await freePages(pages);
  for (let page = 2; broken.size > 0 && page <= pages.count; page++) {
    if (taken.has(page) || free.has(page)) continue;
    const rows = (await readTreePage(pages, page, 'table'))?.rows ?? [];
    await broken.get(tableOf(rows))?.take(rows);
  }

  const lostRows: LostRow[] = [];
  let unaccounted = false;
  for (const [table, copier] of copiers) {
    const { entries, whole } = await readIndex(`sqlite_autoindex_${table}_1`);
    if (!whole && broken.has(table)) unaccounted = true;
    for (const key of entries.map((entry) => entry.slice(0, -1))) {
      if (!copier.has(key)) lostRows.push({ table, key: key.map(String) });
    }
  }

  const dates = (await readIndex('inspections_by_date')).entries;
  const msByRowid = new Map(dates.map(([ms, rowid]) => [rowid, ms]));
  const ids = (await readIndex('sqlite_autoindex_inspections_1')).entries;
  const startedMs = new Map(ids.map(([id = null, rowid]) => [id, msByRowid.get(rowid) ?? null]));
  return { lostRows, unaccounted, startedMs };
}
