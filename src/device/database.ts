import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Databases, Query, SqlValue } from '../services/database';
import { DATABASE_NAME, databaseFiles, refuseIfCutShort, removeLog } from './databaseFiles';
import { emptyFileAt, fileAt, folderAt, phoneFiles } from './files';

const TRANSACTION_STEP = /^(BEGIN|COMMIT|ROLLBACK)\b/;

export function queryOn(database: SQLiteDatabase): Query {
  return async <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> => {
    if (TRANSACTION_STEP.test(sql)) {
      // One call to the native side, where a prepared statement takes four.
      await database.execAsync(sql);
      return [];
    }
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeAsync<Row>(params);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement fails again, and would hide the first error's message.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}

/** SQLite itself takes a plain path, where Expo's modules take a file: address. */
function plainPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}

export const phoneDatabases: Databases = {
  async open(folder) {
    await refuseIfCutShort(phoneFiles, folder);
    const directory = folderAt(folder);
    directory.create({ intermediates: true, idempotent: true });
    const database = await openDatabaseAsync(DATABASE_NAME, {}, directory.uri);
    const query = queryOn(database);
    return {
      query,
      async snapshot(path) {
        await query('VACUUM INTO ?', [plainPath(emptyFileAt(path).uri)]);
      },
      close: () => database.closeAsync(),
    };
  },
  async adopt(path, folder) {
    await removeLog(phoneFiles, folder);
    await phoneFiles.adopt(fileAt(path).uri, databaseFiles(folder).main);
  },
  filesOf: async (folder) => databaseFiles(folder),
  remove: (folder) => phoneFiles.remove(databaseFiles(folder).main),
};
