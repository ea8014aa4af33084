import type { StorageServices } from '../services';
import { DamagedDataError, isDamage, refuseIfEmptied } from './damage';
import { type Database, queueDatabase } from './database';
import { currentFolder, finishRescue, removeLeftovers } from './dataFolders';
import { finishDeletions } from './inspections/deleteInspection';
import { type InspectionCache, OpenInspections } from './inspections/openInspections';
import { migrate } from './migrate';
import { PhotoFiles } from './photos/photoFiles';
import { recoverPhotos } from './photos/recoverPhotos';
import { PlanCache } from './plan/planCache';
import { readPlanFile } from './plan/planFile';
import { openPreferences } from './preferences';
import type { Storage } from './storage';
import { emptyTrash, trashDeletedPhotos } from './trash';
import { WriteQueue } from './writeQueue';

async function openPlan({ files }: StorageServices, database: Database): Promise<PlanCache> {
  const plan = new PlanCache(files, await readPlanFile(files));
  // This catches a signing that came in a backup, or just before the app was killed.
  const signed = await database.query('SELECT 1 FROM signed_records LIMIT 1');
  if (signed.length > 0) await plan.noteSigning();
  return plan;
}

/** Tidying can wait for another launch: a full disk must not keep the inspector out. */
async function tidy(storage: Storage): Promise<void> {
  const { services, folder, database } = storage;
  await removeLeftovers(services, folder).catch(() => undefined);
  await finishDeletions(storage).catch(() => undefined);
  await recoverPhotos(storage).catch(() => undefined);
  await database.transaction((query) => trashDeletedPhotos(query, null)).catch(() => undefined);
  await emptyTrash(storage);
}

async function openFolder(
  services: StorageServices,
  folder: string,
  cache: InspectionCache,
): Promise<Storage> {
  const connection = await services.databases.open(folder);
  try {
    await refuseIfEmptied(connection.query, services.files, folder);
    const database = await queueDatabase(connection);
    await migrate(database);
    const queue = new WriteQueue(database);
    const preferences = await openPreferences(database, queue);
    const source = {
      services,
      database,
      preferences,
      photoFiles: new PhotoFiles(services, folder),
    };
    const storage: Storage = {
      ...source,
      folder,
      queue,
      inspections: new OpenInspections(source, queue, cache),
      plan: await openPlan(services, database),
      async close() {
        await queue.stop();
        await storage.plan.saved();
        await database.close();
      },
    };
    await tidy(storage);
    return storage;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Rejects with a DamagedDataError when the data needs rescuing. */
export async function openStorage(
  services: StorageServices,
  cache: InspectionCache,
): Promise<Storage> {
  const folder = await currentFolder(services.files);
  await finishRescue(services, folder);
  return openFolder(services, folder, cache).catch((error: unknown) => {
    throw isDamage(error) ? new DamagedDataError(error) : error;
  });
}
