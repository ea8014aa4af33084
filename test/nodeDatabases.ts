import Sqlite from 'better-sqlite3';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { databaseFiles, refuseIfCutShort, removeLog } from '../src/device/databaseFiles';
import type { Databases } from '../src/services/database';
import type { Files } from '../src/services/files';

/** Real SQLite files under `root`. `beforeWrite` may throw, to stand for a failing disk. */
export function nodeDatabases(
  root: string,
  files: Files,
  beforeWrite: (what: string) => unknown,
): Databases {
  const prepare = (path: string) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  };
  return {
    async open(folder) {
      await refuseIfCutShort(files, folder);
      const database = new Sqlite(prepare(databaseFiles(folder).main));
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
        async snapshot(path) {
          await beforeWrite(path);
          database.prepare('VACUUM INTO ?').run(prepare(path));
        },
        close: async () => void database.close(),
      };
    },
    async adopt(path, folder) {
      await beforeWrite(folder);
      await removeLog(files, folder);
      renameSync(join(root, path), prepare(databaseFiles(folder).main));
    },
    filesOf: async (folder) => databaseFiles(folder),
    remove: async (folder) => rmSync(join(root, folder, 'treadmark.db'), { force: true }),
  };
}
