import type { StorageServices } from '../services';
import type { BackupSource, BackupTarget } from '../services/backupPickers';
import { CACHE_FOLDER } from '../services/files';
import { keepDamagedDatabase } from '../storage/damagedCopies';
import {
  currentFolder,
  finishRescue,
  markDamaged,
  rescuedPath,
  SNAPSHOT_PATH,
} from '../storage/dataFolders';
import type { Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { countInFolder, type StoredCounts } from '../storage/storedCounts';
import { createTaskQueue } from '../storage/taskQueue';
import { type Loss, nameLosses } from './losses';
import { type DamagedData, type SoundData, withSalvagedData } from './salvage/salvageData';
import { stageBeside, type StagedRestore } from './stageRestore';
import { strayLosses, strayPhotos } from './storedPhotos';
import type { WrittenBackup } from './writeArchive';
import { writeSalvagedBackup } from './writeBackup';

export interface Survivors {
  counts: StoredCounts;
  losses: Loss[];
}

/** What can be done with a damaged data folder. None of it deletes the damaged data. */
export class Rescue {
  private readonly enqueue = createTaskQueue();

  constructor(private readonly data: DamagedData) {}

  /** Whether it holds changes that the damaged data lacks, and that reopening that would drop. */
  get holdsUnsavedWork(): boolean {
    return !!this.data.unsaved?.length;
  }

  survey(progress: Progress): Promise<Survivors> {
    const { services, folder } = this.data;
    return this.salvage(progress, async ({ source, losses }) => {
      const { query } = source.database;
      const strays = await strayPhotos(query, services.files, folder, () => progress(1));
      return {
        counts: await countInFolder(query, services.files, folder),
        losses: await nameLosses(source, [...losses, ...strayLosses(strays)]),
      };
    });
  }

  save(target: BackupTarget, progress: Progress): Promise<WrittenBackup> {
    return this.enqueue(() => writeSalvagedBackup(this.data, target, progress));
  }

  /** Puts what survives in the damaged database's place. The photos stay where they are. */
  carryOn(progress: Progress): Promise<void> {
    const { services, folder } = this.data;
    return this.salvage(progress, async ({ source: { database } }) => {
      await database.query("DELETE FROM preferences WHERE name = 'openScreens'");
      await services.files.remove(SNAPSHOT_PATH);
      await database.snapshot(SNAPSHOT_PATH);
      await keepDamagedDatabase(services, folder);
      await services.files.adopt(await services.files.uri(SNAPSHOT_PATH), rescuedPath(folder));
      await finishRescue(services, folder);
    });
  }

  async stageRestore(source: BackupSource, progress: Progress): Promise<StagedRestore> {
    const { services, folder } = this.data;
    const { enqueue } = this;
    const staged = await stageBeside({ services, folder, enqueue }, source, progress);
    return {
      ...staged,
      async replace() {
        await markDamaged(services.files, folder);
        await enqueue(() => services.files.remove(CACHE_FOLDER));
        await staged.replace();
      },
    };
  }

  /** Waits for the work under way, which opening the data would otherwise pull the files from. */
  close(): Promise<void> {
    return this.enqueue(async () => undefined);
  }

  private salvage<Result>(
    progress: Progress,
    work: (data: SoundData) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(() => withSalvagedData(this.data, progress, work));
  }
}

/** Rescues the data in use. If that is open, it is closed once the work under way has ended. */
export async function openRescue(services: StorageServices, open?: Storage): Promise<Rescue> {
  await open?.photoFiles.saved();
  // Damage can make closing fail too.
  await open?.inspections.enqueue(open.close).catch(() => undefined);
  const folder = await currentFolder(services.files);
  return new Rescue({ services, folder, unsaved: open?.queue.unsaved() });
}
