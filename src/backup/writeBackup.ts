import dayjs from 'dayjs';
import type { StorageServices } from '../services';
import type { BackupTarget } from '../services/backupPickers';
import { isDamage } from '../storage/damage';
import { ifDamaged } from '../storage/damagedRows';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import { partOf, type Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { examineData, expectedSchema } from './examineData';
import { type DamagedData, withSalvagedData } from './salvage/salvageData';
import { type Snapshot, takeSnapshot, writeArchive, type WrittenBackup } from './writeArchive';

const CHECKING_SHARE = 0.15;
const SALVAGING_SHARE = 0.3;

export function backupName(now: Date): string {
  return `Treadmark-backup-${dayjs(now).format('YYYY-MM-DD-HHmmss')}.tar`;
}

/** A backup that fails or is cancelled leaves no file behind. */
async function orNoFile(
  { files }: StorageServices,
  target: BackupTarget,
  write: () => Promise<WrittenBackup>,
): Promise<WrittenBackup> {
  try {
    return await write();
  } catch (error) {
    await target.discard().catch(() => undefined);
    throw error;
  } finally {
    await files.remove(SNAPSHOT_PATH).catch(() => undefined);
  }
}

/** Null when the database is too damaged to be copied as it is. */
async function snapshotIfSound(storage: Storage, progress: Progress): Promise<Snapshot | null> {
  const { services, folder } = storage;
  const schema = await expectedSchema(services);
  const { fault, losses } = await examineData(storage, schema, partOf(progress, 0, 0.9));
  if (fault) return null;
  const data = { source: storage, losses };
  return takeSnapshot(services, folder, data, partOf(progress, 0.9, 1)).catch((error: unknown) => {
    if (isDamage(error)) return null;
    throw error;
  });
}

/** Backs up all that can be read in a data folder, whose database need not open. */
export function writeSalvagedBackup(
  damaged: DamagedData,
  target: BackupTarget,
  progress: Progress,
): Promise<WrittenBackup> {
  const { services, folder } = damaged;
  const rest = partOf(progress, SALVAGING_SHARE, 1);
  return orNoFile(services, target, () =>
    withSalvagedData(damaged, partOf(progress, 0, SALVAGING_SHARE), async (data) => {
      const snapshot = await takeSnapshot(services, folder, data, () => rest(0));
      return writeArchive(services, snapshot, target, rest);
    }),
  );
}

/** Backs up everything to the target, or all that survives, and names what is damaged. */
export async function writeBackup(
  storage: Storage,
  target: BackupTarget,
  progress: Progress,
): Promise<WrittenBackup> {
  const { services, folder } = storage;
  await storage.photoFiles.saved();
  // Deleting and signing wait for this task, so no photo goes while it is being copied.
  return storage.inspections.enqueue(async () => {
    const written = await orNoFile(services, target, async () => {
      await progress(0);
      // A change that a damaged database refuses must not keep the rest from being saved.
      await storage.queue.flush().catch(ifDamaged(() => undefined));
      const snapshot = await snapshotIfSound(storage, partOf(progress, 0, CHECKING_SHARE));
      const rest = partOf(progress, CHECKING_SHARE, 1);
      if (snapshot) return writeArchive(services, snapshot, target, rest);
      storage.database.damaged.setState(true);
      const unsaved = storage.queue.unsaved();
      return writeSalvagedBackup({ services, folder, unsaved }, target, rest);
    });
    storage.preferences.setState({ lastBackup: { at: written.createdAt, bytes: written.bytes } });
    return written;
  });
}
