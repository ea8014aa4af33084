import { closeSync, openSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { testStorage } from './testStorage';

type TestStorage = Awaited<ReturnType<typeof testStorage>>;

export async function relaunch(storage: TestStorage) {
  await storage.close();
  return testStorage(storage.services);
}

/** Changes rows as a failing disk would, past the locks, and launches again. */
export async function damageRows(storage: TestStorage, sql: string, params: string[] = []) {
  await storage.queue.flush();
  await storage.database.transaction(async (query) => {
    const locks = await query<{ name: string; sql: string }>(
      "SELECT name, sql FROM sqlite_master WHERE type = 'trigger'",
    );
    for (const { name } of locks) await query(`DROP TRIGGER ${name}`);
    await query(sql, params);
    for (const lock of locks) await query(lock.sql);
  });
  return relaunch(storage);
}

/** Zeroes one leaf page of a table or an index, and launches again. */
export async function zeroLeaf(storage: TestStorage, name: string, leaf = 0) {
  await storage.queue.flush();
  const pages = await storage.database.query<{ pageno: number; pgsize: number }>(
    "SELECT pageno, pgsize FROM dbstat WHERE name = ? AND pagetype = 'leaf'",
    [name],
  );
  await storage.close();
  const { pageno, pgsize } = pages[leaf]!;
  const file = openSync(join(storage.services.root, storage.folder, 'treadmark.db'), 'r+');
  writeSync(file, new Uint8Array(pgsize), 0, pgsize, (pageno - 1) * pgsize);
  closeSync(file);
  return testStorage(storage.services);
}
