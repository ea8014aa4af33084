import { SNAPSHOT_PATH } from '../../src/storage/dataFolders';
import type { Storage } from '../../src/storage/storage';
import { unopenable } from '../browser/database';

/** Closes the storage and zeroes the first page of each table. The next launch is a rescue. */
export async function damageDatabase(storage: Storage, tables: string[]): Promise<void> {
  const { services, folder, database, queue } = storage;
  await queue.flush();
  const roots = await database.query<{ name: string; page: number; size: number }>(
    'SELECT name, rootpage AS page, page_size AS size FROM sqlite_master, pragma_page_size',
  );
  await database.snapshot(SNAPSHOT_PATH);
  await storage.close();
  const bytes = await services.files.read(SNAPSHOT_PATH);
  for (const { name, page, size } of roots) {
    if (tables.includes(name)) bytes.fill(0, (page - 1) * size, page * size);
  }
  await services.files.write(SNAPSHOT_PATH, bytes);
  await services.databases.adopt(SNAPSHOT_PATH, folder);
  unopenable.set(folder);
}
