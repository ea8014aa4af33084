import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { queryOn } from '../../src/device/database';
import { UserError } from '../../src/domain/basics/userError';
import type { Databases } from '../../src/services/database';
import { beforeWrite } from './disk';
import { browserFiles } from './files';

function openIn(folder: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(`${folder}.db`).catch((error: unknown) => {
    const taken = /NoModificationAllowed|Access Handle/i.test(String(error));
    throw taken
      ? new UserError('It is open in another tab. Close that tab and reload this one.')
      : error;
  });
}

/** In a browser, expo-sqlite keeps databases and journals in a pool of six files of its own. */
export const browserDatabases: Databases = {
  async open(folder) {
    const database = await openIn(folder);
    const query = queryOn(database);
    return {
      async query(sql, params) {
        if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) await beforeWrite();
        return query(sql, params);
      },
      snapshot: async (path) => browserFiles.write(path, await database.serializeAsync()),
      close: () => database.closeAsync(),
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
  },
  async remove(folder) {
    await deleteDatabaseAsync(`${folder}.db`);
    await deleteDatabaseAsync(`${folder}.db-journal`);
  },
};
