import { idSchema } from '../domain/basics/id';
import { readJson } from '../domain/basics/storedJson';
import { kindOf } from '../domain/basics/subject';
import { uncheckedLosses } from '../domain/inspection/losses';
import type { SignedRecord } from '../domain/record/signedRecord';
import { listLineOf, listLineSchema } from '../domain/report/listLine';
import { summarySchema } from '../domain/report/summary';
import { settingsSchema } from '../domain/settings/settings';
import type { StorageServices } from '../services';
import type { Query } from '../services/database';
import { isDamage } from '../storage/damage';
import { IS_REPLACED } from '../storage/inspections/chains';
import { type InspectionSource, readDraft } from '../storage/inspections/readDraft';
import { migrate } from '../storage/migrate';
import type { Progress } from '../storage/progress';
import { readTemplates } from '../storage/templates';
import type { Loss } from './losses';
import { withScratchDatabase } from './scratchDatabase';
import { storedRecord } from './storedRecord';

// A backup and a restore both judge a database here, so that what one saves the other takes.

type Fault = 'damagedDatabase' | 'unlocked' | 'signedChanged';

export interface Examined {
  /** What keeps the database as a whole from being trusted. */
  fault: Fault | null;
  /** Damaged rows that harm nothing else. */
  losses: Loss[];
  /** Reports that only a newer release can open. */
  newerRecords: number;
}

interface InspectionRow {
  id: string;
  createdAt: string;
  signedAt: string | null;
  summary: string | null;
}

const DRAFT_LOSSES: Record<string, Loss['kind']> = { template: 'checklist', photo: 'photoDetails' };

export async function schemaOf(query: Query): Promise<string> {
  return JSON.stringify(await query('SELECT name, sql FROM sqlite_master ORDER BY name'));
}

/** Made afresh, since the phone's own database may be the damaged one. */
export function expectedSchema(services: StorageServices): Promise<string> {
  return withScratchDatabase(services, async (database) => {
    await migrate(database);
    return schemaOf(database.query);
  });
}

async function structureFault(query: Query, schema: string): Promise<Fault | null> {
  const [result] = await query<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') return 'damagedDatabase';
  // The triggers that lock signed inspections are part of the schema.
  if ((await schemaOf(query)) !== schema) return 'unlocked';
  const orphans = await query('PRAGMA foreign_key_check');
  const ids = await query<{ id: string }>('SELECT id FROM inspections UNION SELECT id FROM photos');
  const sound = orphans.length === 0 && ids.every(({ id }) => idSchema.safeParse(id).success);
  return sound ? null : 'damagedDatabase';
}

async function agrees(query: Query, row: InspectionRow, record: SignedRecord): Promise<boolean> {
  const photos = await query<{ id: string; sha256: string }>(
    'SELECT id, sha256 FROM photos WHERE inspection_id = ? AND deleted = 0',
    [row.id],
  );
  const hashes = new Map(photos.map(({ id, sha256 }) => [id, sha256]));
  const unmarked = await query(`SELECT 1 FROM inspections WHERE id = ? AND NOT ${IS_REPLACED}`, [
    record.report.correction?.replacesId ?? null,
  ]);
  const summary = row.summary ?? '';
  const schema = readJson(listLineSchema, summary) ? listLineSchema : summarySchema;
  return (
    unmarked.length === 0 &&
    record.signedAt === row.signedAt &&
    JSON.stringify(readJson(schema, summary)) ===
      JSON.stringify(schema.parse(listLineOf(record.report))) &&
    record.report.photos.every(({ id, sha256 }) => hashes.get(id) === sha256)
  );
}

async function examineInspection(
  source: InspectionSource,
  row: InspectionRow,
  found: Examined,
): Promise<Fault | null> {
  const { id, createdAt, signedAt, summary } = row;
  const lose = (kind: Loss['kind']): unknown => found.losses.push({ kind, inspectionId: id });
  const stored = await storedRecord(source, id);
  if (stored.state === 'none') {
    if (signedAt !== null || summary !== null) return 'signedChanged';
    for (const loss of uncheckedLosses(await readDraft(source, id, createdAt))) {
      lose(DRAFT_LOSSES[kindOf(loss.row)] ?? 'answers');
    }
    return null;
  }

  if (signedAt === null) return 'unlocked';
  if (stored.signed?.addendumLost) lose('lookups');
  if (stored.state === 'sound') {
    return (await agrees(source.database.query, row, stored.signed.record))
      ? null
      : 'signedChanged';
  }
  if (stored.state === 'newer') found.newerRecords++;
  else lose(stored.state);
  return null;
}

async function examineRest(source: InspectionSource): Promise<Loss[]> {
  const { unreadableIds } = await readTemplates(source);
  const losses = unreadableIds.map((): Loss => ({ kind: 'template' }));
  const [settings] = await source.database.query<{ value: string }>(
    "SELECT value FROM preferences WHERE name = 'settings'",
  );
  if (settings && !readJson(settingsSchema, settings.value)) losses.push({ kind: 'settings' });
  return losses;
}

/** Checks a migrated database, and changes nothing. */
export async function examineData(
  source: InspectionSource,
  schema: string,
  progress: Progress,
): Promise<Examined> {
  const { query } = source.database;
  const found: Examined = { fault: null, losses: [], newerRecords: 0 };
  try {
    found.fault = await structureFault(query, schema);
    if (found.fault) return found;
    const rows = await query<InspectionRow>(
      'SELECT id, created_at AS createdAt, signed_at AS signedAt, summary FROM inspections',
    );
    for (const [index, row] of rows.entries()) {
      found.fault = await examineInspection(source, row, found);
      if (found.fault) return found;
      await progress((index + 1) / rows.length);
    }
    found.losses.push(...(await examineRest(source)));
  } catch (error) {
    if (!isDamage(error)) throw error;
    found.fault = 'damagedDatabase';
  }
  return found;
}
