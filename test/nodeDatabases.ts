import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Databases } from '../src/services/database';

/** Real SQLite files under `root`. `beforeWrite` may throw, to stand for a failing disk. */
export function nodeDatabases(root: string, beforeWrite: (what: string) => unknown): Databases {
  return {
    async open(folder) {
      mkdirSync(join(root, folder), { recursive: true });
      const database = new Sqlite(join(root, folder, 'treadmark.db'));
      return {
        async query(sql, params = []) {
          if (/^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql)) await beforeWrite(sql);
          try {
            const statement = database.prepare(sql);
            if (statement.reader) return statement.all(params) as never[];
            statement.run(params);
            return [];
          } catch (error) {
            // The addon's own error comes from outside Jest's sandbox, where it is no Error.
            throw new Error((error as Error).message);
          }
        },
        close: async () => void database.close(),
      };
    },
  };
}
