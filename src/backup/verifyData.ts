import type { StorageServices } from '../services';
import type { Query } from '../services/database';
import { isDamage } from '../storage/damage';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import { migrate, NewerDataError } from '../storage/migrate';
import { originalPath } from '../storage/photos/paths';
import { partOf, type Progress } from '../storage/progress';
import { type Examined, examineData, expectedSchema } from './examineData';
import { isOriginalPhoto, type Manifest, photoLosses, RefusedBackupError } from './format';
import { type Loss, lossKey, nameLosses } from './losses';
import { withSalvagedData } from './salvage/salvageData';
import { withDatabase } from './scratchDatabase';
import { sourceOf } from './sourceOf';
import { storedPhotos } from './storedPhotos';

// Anyone can write a manifest that matches, so the data has to stand up by itself as well.

export type Verified = Omit<Examined, 'fault'>;

async function verifyPhotos(query: Query, { files, alreadyLost, strays }: Manifest): Promise<void> {
  const lost = new Set(alreadyLost.map(({ name }) => name));
  const unpacked = new Map(files.map(({ name, sha256 }) => [name, sha256]));
  const expected = new Set(strays);
  for (const { inspectionId, id, sha256 } of await storedPhotos(query)) {
    const name = originalPath(inspectionId, id);
    expected.add(name);
    if (lost.has(name) || unpacked.get(name) === sha256) continue;
    throw new RefusedBackupError(unpacked.has(name) ? 'altered' : 'missingFile');
  }
  if (files.some(({ name }) => isOriginalPhoto(name) && !expected.has(name))) {
    throw new RefusedBackupError('foreignFile');
  }
}

async function examineFolder(
  services: StorageServices,
  folder: string,
  progress: Progress,
): Promise<Examined> {
  const schema = await expectedSchema(services);
  return withDatabase(services, folder, async (database) => {
    try {
      await migrate(database);
    } catch (error) {
      if (error instanceof NewerDataError) throw new RefusedBackupError('newer');
      if (!isDamage(error)) throw error;
      return { fault: 'damagedDatabase', losses: [], newerRecords: 0 };
    }
    return examineData(await sourceOf(services, folder, database), schema, progress);
  });
}

async function repairFolder(
  services: StorageServices,
  folder: string,
  progress: Progress,
): Promise<Examined> {
  const losses = await withSalvagedData({ services, folder }, partOf(progress, 0, 0.8), (data) =>
    data.source.database.snapshot(SNAPSHOT_PATH).then(() => data.losses),
  );
  await services.databases.adopt(SNAPSHOT_PATH, folder);
  return { ...(await examineFolder(services, folder, partOf(progress, 0.8, 1))), losses };
}

/** Migrates an unpacked backup and checks it. Damage from before the backup is named, not refused. */
export async function verifyData(
  services: StorageServices,
  folder: string,
  manifest: Manifest,
  progress: Progress,
): Promise<Verified> {
  const unpacked = await examineFolder(services, folder, partOf(progress, 0, 0.5));
  // Release 1 backed up damaged data without noticing, so its manifests cannot have named any.
  const repairs = unpacked.fault !== null && !manifest.losses;
  const { fault, losses, newerRecords } = repairs
    ? await repairFolder(services, folder, partOf(progress, 0.5, 1))
    : unpacked;
  if (fault) throw new RefusedBackupError(fault);

  const stated: Loss[] = manifest.losses ?? photoLosses(manifest);
  const statedKeys = new Set(stated.map(lossKey));
  const unstated = losses.filter((loss) => !statedKeys.has(lossKey(loss)));
  const wasSound = ({ inspectionId }: Loss): boolean =>
    !stated.some((loss) => loss.inspectionId === inspectionId && loss.kind === 'recordUnreadable');
  if (manifest.losses && unstated.some((loss) => loss.kind === 'recordAltered' && wasSound(loss))) {
    throw new RefusedBackupError('signedChanged');
  }
  return withDatabase(services, folder, async (database) => {
    if (!repairs) await verifyPhotos(database.query, manifest);
    const source = await sourceOf(services, folder, database);
    return { newerRecords, losses: await nameLosses(source, [...stated, ...unstated]) };
  });
}
