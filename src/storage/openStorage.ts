import type { StorageServices } from '../services';
import { queueDatabase } from './database';
import { type InspectionCache, OpenInspections } from './inspections/openInspections';
import { migrate } from './migrate';
import { PhotoFiles } from './photos/photoFiles';
import { openPreferences } from './preferences';
import type { Storage } from './storage';
import { emptyTrash, trashDeletedPhotos } from './trash';
import { WriteQueue } from './writeQueue';

export async function openStorage(
  services: StorageServices,
  cache: InspectionCache,
): Promise<Storage> {
  const folder = 'data-1';
  const database = await queueDatabase(await services.databases.open(folder));
  await migrate(database);
  const queue = new WriteQueue(database);
  const storage: Storage = {
    services,
    folder,
    database,
    queue,
    inspections: new OpenInspections(database, queue, cache),
    photoFiles: new PhotoFiles(services, folder),
    preferences: await openPreferences(database, queue),
    async close() {
      await queue.stop();
      await database.close();
    },
  };
  // Tidying can wait for another launch: a full disk must not keep the inspector out.
  await database.transaction((query) => trashDeletedPhotos(query, null)).catch(() => undefined);
  await emptyTrash(storage);
  return storage;
}
