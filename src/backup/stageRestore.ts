import type { StorageServices } from '../services';
import type { BackupSource } from '../services/backupPickers';
import { isDamage } from '../storage/damage';
import type { Database } from '../storage/database';
import { markReady, nextFolder, removeFolder } from '../storage/dataFolders';
import { openPreferences, type PreferenceValues } from '../storage/preferences';
import { CancelledError, partOf, type Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { countInFolder, type StoredCounts } from '../storage/storedCounts';
import type { TaskQueue } from '../storage/taskQueue';
import { WriteQueue } from '../storage/writeQueue';
import { RefusedBackupError } from './format';
import { withDatabase } from './scratchDatabase';
import { unpackBackup } from './unpackBackup';
import { type Verified, verifyData } from './verifyData';

interface BackupContents extends Verified {
  createdAt: string;
  counts: StoredCounts;
}

/** The data in use, and the queue that its long tasks wait in. */
interface CurrentData {
  services: StorageServices;
  folder: string;
  enqueue: TaskQueue;
}

/** A verified backup, unpacked beside the data in use. Only the first answer counts. */
export interface StagedRestore extends BackupContents {
  /** Makes it the data that opens from now on. The storage must then be closed and reopened. */
  replace(): Promise<void>;
  discard(): Promise<void>;
}

const UNPACKING_SHARE = 0.9;

/** Proves that the preferences open, and drops those that only the other phone could act on. */
async function settlePreferences(
  database: Database,
  lastBackup: PreferenceValues['lastBackup'],
): Promise<void> {
  const queue = new WriteQueue(database);
  const preferences = await openPreferences(database, queue);
  preferences.setState({ openScreens: [], pickingFor: null, lastBackup });
  await queue.stop();
  const { failure } = queue.status.getState();
  if (failure) throw failure;
}

async function fillFolder(
  services: StorageServices,
  source: BackupSource,
  folder: string,
  progress: Progress,
): Promise<BackupContents> {
  const unpacking = partOf(progress, 0, UNPACKING_SHARE);
  const { header, manifest } = await unpackBackup(services, source, folder, unpacking);
  const { createdAt } = header;
  try {
    const verifying = partOf(progress, UNPACKING_SHARE, 1);
    const verified = await verifyData(services, folder, manifest, verifying);
    return await withDatabase(services, folder, async (database) => {
      await settlePreferences(database, { at: createdAt, bytes: source.size });
      const counts = await countInFolder(database.query, services.files, folder);
      return { ...verified, createdAt, counts };
    });
  } catch (error) {
    throw isDamage(error) ? new RefusedBackupError('damagedDatabase', error) : error;
  }
}

/** Unpacks and verifies a backup. The data in use is not touched, and need not open. */
export function stageBeside(
  { services, folder: current, enqueue }: CurrentData,
  source: BackupSource,
  progress: Progress,
): Promise<StagedRestore> {
  return enqueue(async () => {
    const folder = await nextFolder(services.files, current);
    // What cannot be removed now goes at the next launch.
    const remove = (): Promise<void> => removeFolder(services, folder).catch(() => undefined);
    let contents: BackupContents;
    try {
      contents = await fillFolder(services, source, folder, progress);
      await progress(1);
    } catch (error) {
      await remove();
      throw error;
    }

    let answer: 'replaced' | 'discarded' | undefined;
    return {
      ...contents,
      replace: () =>
        enqueue(async () => {
          if (answer === 'discarded') throw new CancelledError();
          await markReady(services.files, folder);
          answer = 'replaced';
        }),
      discard: () =>
        enqueue(async () => {
          if (answer) return;
          answer = 'discarded';
          await remove();
        }),
    };
  });
}

export function stageRestore(
  { services, folder, inspections }: Storage,
  source: BackupSource,
  progress: Progress,
): Promise<StagedRestore> {
  return stageBeside({ services, folder, enqueue: inspections.enqueue }, source, progress);
}
