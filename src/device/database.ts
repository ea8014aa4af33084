import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Connection, Databases, SqlValue } from '../services/database';
import { folderAt } from './files';

export function connectionTo(database: SQLiteDatabase): Connection {
  return {
    async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement fails again, and would hide the first error's message.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

export const phoneDatabases: Databases = {
  async open(folder) {
    const directory = folderAt(folder);
    directory.create({ intermediates: true, idempotent: true });
    return connectionTo(await openDatabaseAsync('treadmark.db', {}, directory.uri));
  },
};
