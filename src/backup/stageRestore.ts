import type { BackupSource } from '../services/backupPickers';
import { type Database, queueDatabase } from '../storage/database';
import { markReady, nextFolder, removeFolder } from '../storage/dataFolders';
import { openPreferences, type PreferenceValues } from '../storage/preferences';
import { CancelledError, type Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { countStored, type StoredCounts } from '../storage/storedCounts';
import { WriteQueue } from '../storage/writeQueue';
import { RefusedBackupError } from './format';
import { unpackBackup } from './unpackBackup';
import { verifyData } from './verifyData';

interface BackupContents {
  createdAt: string;
  counts: StoredCounts;
  /** Photos that were already missing or altered when the backup was made. */
  lostPhotos: number;
}

/** A verified backup, unpacked beside the data in use. Only the first answer counts. */
export interface StagedRestore extends BackupContents {
  /** Makes it the data that opens from now on. The storage must then be closed and reopened. */
  replace(): Promise<void>;
  discard(): Promise<void>;
}

const UNPACKING_SHARE = 0.9;
const DISK_FAILURE = /disk is full|disk I\/O|ENOSPC/;

/** Whatever else stops a database from being read is the fault of the backup. */
function refusalOrDiskFailure(error: unknown): unknown {
  const explained =
    error instanceof RefusedBackupError ||
    error instanceof CancelledError ||
    DISK_FAILURE.test(String(error));
  return explained ? error : new RefusedBackupError('damagedDatabase', error);
}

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
  storage: Storage,
  source: BackupSource,
  folder: string,
  progress: Progress,
): Promise<BackupContents> {
  const { header, manifest } = await unpackBackup(storage.services, source, folder, (fraction) =>
    progress(fraction * UNPACKING_SHARE),
  );
  const connection = await storage.services.databases.open(folder);
  try {
    const database = await queueDatabase(connection);
    await verifyData(database, manifest, storage, (fraction) =>
      progress(UNPACKING_SHARE + fraction * (1 - UNPACKING_SHARE)),
    );
    await settlePreferences(database, { at: header.createdAt, bytes: source.size });
    const counts = await countStored(database.query);
    return { createdAt: header.createdAt, counts, lostPhotos: manifest.alreadyLost.length };
  } catch (error) {
    throw refusalOrDiskFailure(error);
  } finally {
    await connection.close();
  }
}

/** Unpacks and verifies a backup. The data in use is not touched. */
export function stageRestore(
  storage: Storage,
  source: BackupSource,
  progress: Progress,
): Promise<StagedRestore> {
  const { services } = storage;
  const { enqueue } = storage.inspections;
  return enqueue(async () => {
    const folder = await nextFolder(services.files, storage.folder);
    // What cannot be removed now goes at the next launch.
    const remove = (): Promise<void> => removeFolder(services, folder).catch(() => undefined);
    let contents: BackupContents;
    try {
      contents = await fillFolder(storage, source, folder, progress);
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
