import { idSchema } from '../../domain/basics/id';
import { timestamp } from '../../domain/basics/text/dates';
import { t } from '../../i18n';
import { UserError } from '../../domain/basics/userError';
import type { StorageServices } from '../../services';
import type { Query } from '../../services/database';
import { isDamage } from '../../storage/damage';
import type { Database } from '../../storage/database';
import type { InspectionSource } from '../../storage/inspections/readDraft';
import { migrate } from '../../storage/migrate';
import { MIGRATIONS } from '../../storage/migrations';
import { partOf, type Progress } from '../../storage/progress';
import type { Write } from '../../storage/writeQueue';
import { examineData, schemaOf } from '../examineData';
import type { Loss } from '../losses';
import { withScratchDatabase } from '../scratchDatabase';
import { sourceOf } from '../sourceOf';
import { type Copied, copyRows, type LostRow } from './copyRows';
import { mendChains } from './mendChains';
import { mendInspection } from './mendInspection';
import { openPages, schemaVersion, watched } from './pages';

/** A database that a restore will take, and what is damaged in it or missing from it. */
export interface SoundData {
  source: InspectionSource;
  losses: Loss[];
}

export interface DamagedData {
  services: StorageServices;
  folder: string;
  /** Work that the damaged database refused, and that only memory holds. */
  unsaved?: Write[];
}

/** Lifts the locks on signed inspections for one transaction. */
function unlocked<Result>(
  database: Database,
  work: (query: Query) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (query) => {
    const triggers = await query<{ name: string; sql: string }>(
      "SELECT name, sql FROM sqlite_master WHERE type = 'trigger'",
    );
    for (const { name } of triggers) await query(`DROP TRIGGER ${name}`);
    const result = await work(query);
    for (const { sql } of triggers) await query(sql);
    return result;
  });
}

/** Gives rows their inspection again. Returns the rows that are still lost after that. */
async function restoreOwners(query: Query, copied: Copied, now: Date): Promise<LostRow[]> {
  const orphans = await query<{ table: string }>('PRAGMA foreign_key_check');
  const dated = new Set<string | undefined>();
  const undated: LostRow[] = [];
  for (const table of new Set(orphans.map((orphan) => orphan.table))) {
    const owners = await query<{ id: string }>(
      `SELECT DISTINCT inspection_id AS id FROM ${table}
       WHERE inspection_id NOT IN (SELECT id FROM inspections)`,
    );
    for (const { id } of owners) {
      const ms = copied.startedMs.get(id);
      const started = new Date(typeof ms === 'number' ? ms : NaN);
      const known = !Number.isNaN(started.getTime());
      if (known) dated.add(id);
      else undated.push({ table: 'inspections', key: [id] });
      const date = known ? started : now;
      await query('INSERT INTO inspections (id, created_at, created_ms) VALUES (?, ?, ?)', [
        id,
        timestamp(date),
        date.getTime(),
      ]);
    }
  }
  const isBack = ({ table, key }: LostRow): boolean => table === 'inspections' && dated.has(key[0]);
  return [...copied.lostRows.filter((row) => !isBack(row)), ...undated];
}

/** Ids become file names. */
async function dropBadIds(query: Query): Promise<void> {
  for (const table of ['inspections', 'photos']) {
    for (const { id } of await query<{ id: string }>(`SELECT id FROM ${table}`)) {
      if (!idSchema.safeParse(id).success) await query(`DELETE FROM ${table} WHERE id = ?`, [id]);
    }
  }
}

async function mend(
  source: InspectionSource,
  lostRows: LostRow[],
  progress: Progress,
): Promise<Loss[]> {
  const { query } = source.database;
  await dropBadIds(query);
  const losses: Loss[] = [];
  const lostFrom = new Map<string, LostRow[]>();
  for (const { table, key } of lostRows) {
    const [owner = ''] = key;
    if (table === 'templates') losses.push({ kind: 'template' });
    else if (table !== 'preferences')
      lostFrom.set(owner, [...(lostFrom.get(owner) ?? []), { table, key }]);
    else if (owner === 'settings') losses.push({ kind: 'settings' });
  }
  const inspections = await query<{ id: string }>('SELECT id FROM inspections');
  for (const [index, { id }] of inspections.entries()) {
    losses.push(...(await mendInspection(source, id, lostFrom.get(id) ?? [])));
    lostFrom.delete(id);
    await progress((index + 1) / inspections.length);
  }
  losses.push(...(await mendChains(query, lostRows)));
  for (const [inspectionId, rows] of lostFrom) {
    // An id that only one index entry knows is damage to that entry, not an inspection.
    if (rows.length > 1) losses.push({ kind: 'inspection', inspectionId });
  }
  return losses;
}

/** Builds a sound database of all that survives in a data folder, which is only read. */
export async function withSalvagedData<Result>(
  { services, folder, unsaved = [] }: DamagedData,
  progress: Progress,
  work: (data: SoundData) => Promise<Result>,
): Promise<Result> {
  const { files, databases, clock } = services;
  await progress(0);
  return withScratchDatabase(services, async (database) => {
    const pages = await openPages(files, await databases.filesOf(folder));
    await migrate(database, MIGRATIONS.slice(0, (await schemaVersion(pages)) || undefined));
    await database.query('PRAGMA foreign_keys = OFF');
    const { lostRows, unaccounted } = await unlocked(database, async (query) => {
      const copied = await copyRows(watched(pages, partOf(progress, 0, 0.6)), query);
      return { ...copied, lostRows: await restoreOwners(query, copied, clock.now()) };
    });
    await database.query('PRAGMA foreign_keys = ON');
    await migrate(database);
    const source = await sourceOf(services, folder, database);
    const lost = await unlocked(database, (query) =>
      mend({ ...source, database: { ...database, query } }, lostRows, partOf(progress, 0.6, 0.8)),
    );
    if (unaccounted) lost.push({ kind: 'unknown' });
    for (const write of unsaved) {
      await database.transaction(write).catch((error: unknown) => {
        // It was named when it was first refused.
        if (!isDamage(error)) throw error;
      });
    }

    const schema = await schemaOf(database.query);
    const found = await examineData(source, schema, partOf(progress, 0.8, 1));
    if (found.fault) throw new UserError(t('backup.noSnapshot'));
    return work({ source, losses: [...lost, ...found.losses] });
  });
}
