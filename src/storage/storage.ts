import type { StorageServices } from '../services';
import type { Database } from './database';
import type { OpenInspections } from './inspections/openInspections';
import type { PhotoFiles } from './photos/photoFiles';
import type { PlanCache } from './plan/planCache';
import type { Preferences } from './preferences';
import type { WriteQueue } from './writeQueue';

/** One open data folder: its database and its photos. */
export interface Storage {
  services: StorageServices;
  folder: string;
  database: Database;
  queue: WriteQueue;
  inspections: OpenInspections;
  photoFiles: PhotoFiles;
  preferences: Preferences;
  /** Kept outside the folder. */
  plan: PlanCache;
  close(): Promise<void>;
}
