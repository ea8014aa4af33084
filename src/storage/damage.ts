import { failureKind } from '../domain/basics/failures';
import { UserError } from '../domain/basics/userError';
import type { Query } from '../services/database';
import type { Files } from '../services/files';

/** The data folder does not open, and trying again is unlikely to help. */
export class DamagedDataError extends Error {
  constructor(cause: unknown) {
    super('The data is damaged.', { cause });
  }
}

/** Damage has a hundred messages, so it is whatever nothing else explains. */
export function isDamage(error: unknown): boolean {
  const kind = failureKind(error);
  return !(error instanceof UserError) && kind !== 'fullDisk' && kind !== 'failingDisk';
}

/** An emptied database would otherwise open as a new install. It must not have been written to yet. */
export async function refuseIfEmptied(query: Query, files: Files, folder: string): Promise<void> {
  const tables = await query('SELECT 1 FROM sqlite_master LIMIT 1');
  if (tables.length === 0 && (await files.list(`${folder}/photos`)).length > 0) {
    throw new Error('There are photos, but no database.');
  }
}
