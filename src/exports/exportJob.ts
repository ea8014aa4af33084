import type { Inspection } from '../domain/record/inspection';
import type { Report } from '../domain/report/report';
import type { Campaign } from '../domain/topics/recalls/recallsEntry';
import type { Printer } from '../services/printer';
import type { DamagedPhoto } from '../storage/photos/photoFiles';
import type { Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';

/** What each of the four exports is given. */
export interface ExportJob {
  storage: Storage;
  printer: Printer;
  inspection: Inspection;
  report: Report;
  /** Where to write, without the extension. Its folder is removed if the export fails. */
  basePath: string;
  progress: Progress;
}

export interface ExportResult {
  /** The recall warnings from after signing that a PDF holds. */
  lateWarnings?: Campaign[];
  /** One file, or several for a ZIP that had to be split. */
  paths: string[];
  pages?: number;
  damaged: DamagedPhoto[];
}
