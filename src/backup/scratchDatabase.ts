import type { StorageServices } from '../services';
import { type Database, queueDatabase } from '../storage/database';
import { removeFolder, SCRATCH_FOLDER } from '../storage/dataFolders';

export async function withDatabase<Result>(
  { databases }: StorageServices,
  folder: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const connection = await databases.open(folder);
  try {
    return await work(await queueDatabase(connection));
  } finally {
    await connection.close();
  }
}

/** An empty database that lasts as long as the work. There is one at a time. */
export async function withScratchDatabase<Result>(
  services: StorageServices,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  await removeFolder(services, SCRATCH_FOLDER);
  try {
    return await withDatabase(services, SCRATCH_FOLDER, work);
  } finally {
    await removeFolder(services, SCRATCH_FOLDER).catch(() => undefined);
  }
}
