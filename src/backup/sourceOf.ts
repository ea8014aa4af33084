import type { StorageServices } from '../services';
import type { Database } from '../storage/database';
import type { InspectionSource } from '../storage/inspections/readDraft';
import { PhotoFiles } from '../storage/photos/photoFiles';
import { openPreferences } from '../storage/preferences';
import { WriteQueue } from '../storage/writeQueue';

/** Lets data that is not in use be read just as the app would read it. */
export async function sourceOf(
  services: StorageServices,
  folder: string,
  database: Database,
): Promise<InspectionSource> {
  const preferences = await openPreferences(database, new WriteQueue(database));
  return { services, database, preferences, photoFiles: new PhotoFiles(services, folder) };
}
