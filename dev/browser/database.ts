import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { queryOn } from '../../src/device/database';
import { UserError } from '../../src/domain/basics/userError';
import { databaseFiles } from '../../src/device/databaseFiles';
import type { Databases } from '../../src/services/database';
import { CACHE_FOLDER } from '../../src/services/files';
import { beforeWrite } from './disk';
import { browserFiles } from './files';
import { knob } from './knobs';

/** The data folder whose database acts as if cut short, since the pool's files cannot be cut. */
export const unopenable = knob<string>('unopenable', '');

function nameOf(folder: string): string {
  return `${folder.replaceAll('/', '-')}.db`;
}

function openIn(folder: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(nameOf(folder)).catch((error: unknown) => {
    const taken = /NoModificationAllowed|Access Handle/i.test(String(error));
    throw taken
      ? new UserError('It is open in another tab. Close that tab and reload this one.')
      : error;
  });
}

/** Opening a database again shares its connection, and closing that closes both. */
const inUse = new Map<string, SQLiteDatabase>();

/** In a browser, expo-sqlite keeps databases and journals in a pool of six files of its own. */
export const browserDatabases: Databases = {
  async open(folder) {
    if (unopenable.get() === folder) throw new Error('database disk image is malformed');
    const database = await openIn(folder);
    inUse.set(folder, database);
    const query = queryOn(database);
    return {
      async query(sql, params) {
        // A migration reaches the disk once, so its last statement stands for it all.
        if (/^\s*(INSERT|UPDATE|DELETE|PRAGMA user_version =)/.test(sql)) await beforeWrite();
        return query(sql, params);
      },
      snapshot: async (path) => browserFiles.write(path, await database.serializeAsync()),
      close() {
        inUse.delete(folder);
        return database.closeAsync();
      },
    };
  },
  async adopt(path, folder) {
    // Leftovers are found by their folder, and a backup with no photos would make none.
    await browserFiles.write(`${folder}/has-database`, new Uint8Array());
    const sourceDatabase = await deserializeDatabaseAsync(await browserFiles.read(path));
    const destDatabase = await openIn(folder);
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    }
    await browserFiles.remove(path);
    if (unopenable.get() === folder) unopenable.set('');
  },
  async filesOf(folder) {
    // The pool's files are out of reach, so a copy stands in.
    const copy = databaseFiles(CACHE_FOLDER);
    const database = inUse.get(folder) ?? (await openIn(folder));
    try {
      const pages = await database.getFirstAsync<{ page_count: number }>('PRAGMA page_count');
      const bytes = pages?.page_count ? await database.serializeAsync() : new Uint8Array();
      await browserFiles.write(copy.main, bytes);
    } finally {
      if (!inUse.has(folder)) await database.closeAsync();
    }
    return copy;
  },
  async remove(folder) {
    await deleteDatabaseAsync(nameOf(folder));
    await deleteDatabaseAsync(`${nameOf(folder)}-journal`);
  },
};
