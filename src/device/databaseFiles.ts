import type { DatabaseFiles } from '../services/database';
import type { Files } from '../services/files';

export const DATABASE_NAME = 'treadmark.db';
const PAGE_BYTES = 4096;

export function databaseFiles(folder: string): DatabaseFiles {
  const main = `${folder}/${DATABASE_NAME}`;
  return { main, log: `${main}-wal` };
}

/** SQLite would delete the log of an empty database, and pad a cut page with zeros, unasked. */
export async function refuseIfCutShort(files: Files, folder: string): Promise<void> {
  const { main, log } = databaseFiles(folder);
  const bytes = (await files.size(main)) ?? 0;
  const cut = (await files.size(log)) ? bytes < PAGE_BYTES : bytes % PAGE_BYTES !== 0;
  if (cut) throw new Error('The database is cut short.');
}

/** A log left beside another database would be played into it. */
export async function removeLog(files: Files, folder: string): Promise<void> {
  const { main, log } = databaseFiles(folder);
  await files.remove(`${main}-shm`);
  await files.remove(log);
}
