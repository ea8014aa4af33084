import { daysOf, mayFallOn, type Period } from '../../domain/basics/periods';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { LIST_FOLDER } from '../../storage/exportFolders';
import { type Dated, listStanding, readListedRow } from '../../storage/inspections/listing';
import { readListLine } from '../../storage/inspections/readListLine';
import type { Progress } from '../../storage/progress';
import type { Storage } from '../../storage/storage';
import { createTaskQueue } from '../../storage/taskQueue';
import { namePart } from '../fileNames';
import { csvFile, csvLines } from './csvFile';
import { dateCell, LIST_COLUMNS, type ListRow, listRow, unreadableRow } from './listRows';

export type ListScope = { kind: Period } | { kind: 'search'; search: string };

const ROWS_AT_ONCE = 100;

/** Newest first, without those that a correction has replaced. */
export async function inspectionsIn(
  { database, services }: Storage,
  scope: ListScope,
): Promise<Dated[]> {
  if (scope.kind === 'search') return listStanding(database.query, scope.search);
  const days = daysOf(scope.kind, services.clock.now());
  const all = await listStanding(database.query, '');
  return all.filter(({ createdAt }) => mayFallOn(days, createdAt));
}

/** "Inspections_2025-06-09_2025-06-15.csv", or "Inspections_Honda_2025-06-15.csv". */
function listName(scope: ListScope, now: Date): string {
  const { first, last } = daysOf(scope.kind === 'search' ? 'today' : scope.kind, now);
  const parts = [
    t('common.tabs.Inspections'),
    scope.kind === 'search' ? scope.search : first,
    last,
  ];
  return `${[...new Set(parts.map(namePart))].filter(Boolean).join('_')}.csv`;
}

async function rowOf(storage: Storage, id: string): Promise<ListRow> {
  try {
    const read = await readListLine(storage, id);
    return read ? listRow(read) : unreadableRow(null, '');
  } catch (error) {
    const listed = await readListedRow(storage.database.query, id);
    return unreadableRow(listed?.summary ?? null, describeError(error));
  }
}

async function writeRows(
  storage: Storage,
  path: string,
  inspections: Dated[],
  progress: Progress,
): Promise<void> {
  const writer = await storage.services.files.openWriter(path);
  try {
    await writer.write(csvFile(LIST_COLUMNS, []));
    for (let start = 0; start < inspections.length; start += ROWS_AT_ONCE) {
      const rows: ListRow[] = [];
      for (const { id, createdAt } of inspections.slice(start, start + ROWS_AT_ONCE)) {
        await progress((start + rows.length) / inspections.length);
        rows.push({ date: dateCell(createdAt), ...(await rowOf(storage, id)) });
      }
      await writer.write(csvLines(LIST_COLUMNS, rows));
    }
  } finally {
    await writer.close();
  }
}

async function writeList(
  storage: Storage,
  scope: ListScope,
  progress: Progress,
): Promise<{ path: string; name: string }> {
  const { files, clock } = storage.services;
  const name = listName(scope, clock.now());
  const path = `${LIST_FOLDER}/${name}`;
  await progress(0);
  await storage.inspections.enqueue(() => storage.queue.flush());
  await files.remove(LIST_FOLDER);
  try {
    await writeRows(storage, path, await inspectionsIn(storage, scope), progress);
    await progress(1);
    return { path, name };
  } catch (error) {
    await files.remove(LIST_FOLDER);
    throw error;
  }
}

/** A cancelled export may still be clearing its folder when the next is asked for. */
const enqueue = createTaskQueue();

/** One row an inspection. A failure or a cancel leaves no file. */
export const exportList: typeof writeList = (...job) => enqueue(() => writeList(...job));
