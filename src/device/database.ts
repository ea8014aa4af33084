import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { Databases, Query, SqlValue } from '../services/database';
import { DATABASE_NAME, databaseFiles, refuseIfCutShort, removeLog } from './databaseFiles';
import { emptyFileAt, fileAt, folderAt, phoneFiles } from './files';

/** These are few and run at every tap. Kept prepared, each is one call to the native side, not three. */
const WRITE = /^\s*(BEGIN|COMMIT|INSERT|UPDATE|DELETE)\b/;

/** Closing the database finalizes the statements that were kept. */
export function queryOn(database: SQLiteDatabase): Query {
  const idle = new Map<string, SQLiteStatement>();
  return async <Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> => {
    const statement = idle.get(sql) ?? (await database.prepareAsync(sql));
    idle.delete(sql);
    try {
      const result = await statement.executeAsync<Row>(params);
      const rows = await result.getAllAsync();
      if (WRITE.test(sql)) idle.set(sql, statement);
      return rows;
    } finally {
      // Finalizing a failed statement fails again, and would hide the first error's message.
      if (!idle.has(sql)) await statement.finalizeAsync().catch(() => undefined);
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
