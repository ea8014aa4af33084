import type { StorageServices } from '../services';
import type { BackupSource, BackupTarget } from '../services/backupPickers';
import { CACHE_FOLDER } from '../services/files';
import { keepDamagedDatabase, markDamaged, SNAPSHOT_PATH } from '../storage/dataFolders';
import type { Progress } from '../storage/progress';
import { countStored, type StoredCounts } from '../storage/storedCounts';
import { createTaskQueue } from '../storage/taskQueue';
import { type Loss, nameLosses } from './losses';
import { type SoundData, withSalvagedData } from './salvage/salvageData';
import { stageBeside, type StagedRestore } from './stageRestore';
import { strayLosses, strayPhotos } from './storedPhotos';
import type { WrittenBackup } from './writeArchive';
import { writeSalvagedBackup } from './writeBackup';

export interface Survivors {
  counts: StoredCounts;
  losses: Loss[];
}

/** What can be done with a data folder that does not open. None of it deletes the damaged data. */
export class Rescue {
  private readonly enqueue = createTaskQueue();

  constructor(
    private readonly services: StorageServices,
    private readonly folder: string,
  ) {}

  survey(progress: Progress): Promise<Survivors> {
    return this.salvage(progress, async ({ source, losses }) => {
      const { query } = source.database;
      const strays = await strayPhotos(query, this.services.files, this.folder);
      const counts = await countStored(query);
      return {
        counts: { ...counts, photos: counts.photos + strays.length },
        losses: await nameLosses(source, [...losses, ...strayLosses(strays)]),
      };
    });
  }

  save(target: BackupTarget, progress: Progress): Promise<WrittenBackup> {
    return this.enqueue(() => writeSalvagedBackup(this.services, this.folder, target, progress));
  }

  /** Puts what survives in the damaged database's place. The photos stay where they are. */
  carryOn(progress: Progress): Promise<void> {
    const { services, folder } = this;
    return this.salvage(progress, async ({ source: { database } }) => {
      await database.query("DELETE FROM preferences WHERE name = 'openScreens'");
      await services.files.remove(SNAPSHOT_PATH);
      await database.snapshot(SNAPSHOT_PATH);
      await keepDamagedDatabase(services, folder);
      await services.databases.adopt(SNAPSHOT_PATH, folder);
    });
  }

  async stageRestore(source: BackupSource, progress: Progress): Promise<StagedRestore> {
    const { services, folder, enqueue } = this;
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
    return this.enqueue(() => withSalvagedData(this.services, this.folder, progress, work));
  }
}
