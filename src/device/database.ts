import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Databases, Query, SqlValue } from '../services/database';
import { emptyFileAt, fileAt, folderAt, phoneFiles } from './files';

const FILE_NAME = 'treadmark.db';

export function queryOn(database: SQLiteDatabase): Query {
  return async <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> => {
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
    const directory = folderAt(folder);
    directory.create({ intermediates: true, idempotent: true });
    const database = await openDatabaseAsync(FILE_NAME, {}, directory.uri);
    const query = queryOn(database);
    return {
      query,
      async snapshot(path) {
        await query('VACUUM INTO ?', [plainPath(emptyFileAt(path).uri)]);
      },
      close: () => database.closeAsync(),
    };
  },
  adopt: (path, folder) => phoneFiles.adopt(fileAt(path).uri, `${folder}/${FILE_NAME}`),
  remove: (folder) => phoneFiles.remove(`${folder}/${FILE_NAME}`),
};
