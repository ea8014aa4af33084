import { formatBytes } from '../domain/basics/text/bytes';
import { UserError } from '../domain/basics/userError';
import { LOOKUP_TYPES } from '../domain/inspection/lookupJobs';
import { type Inspection, reportOf } from '../domain/record/inspection';
import type { Report } from '../domain/report/report';
import { t } from '../i18n';
import type { Printer } from '../services/printer';
import { exportFolder, EXPORTS_FOLDER } from '../storage/exportFolders';
import { progressOf } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { createTaskQueue } from '../storage/taskQueue';
import type { ExportJob, ExportResult } from './exportJob';
import { EXPORT_KINDS, type ExportKind, FORMATS } from './exportKinds';
import { exportName, nameMark } from './fileNames';

export interface ExportedFile extends Pick<ExportResult, 'lateWarnings'> {
  path: string;
  name: string;
  mimeType: string;
  bytes: number;
}

export interface Exported extends Omit<ExportResult, 'paths' | 'lateWarnings'> {
  files: ExportedFile[];
}

/** For the file's text, and so that an export never takes the room that saving needs. */
const SPARE_BYTES = 10e6;

/** Noting that a warning was shared changes the addendum, and nothing that prints. */
function printsAlike(one: Inspection, other: Inspection): boolean {
  if (one.status === 'draft' || other.status === 'draft') return one === other;
  return (
    one.record === other.record &&
    one.replacedAt === other.replacedAt &&
    LOOKUP_TYPES.every((type) => one.addendum[type] === other.addendum[type])
  );
}

/** Makes the four files, one at a time. Only the latest inspection's files stay on the phone. */
export class Exporter {
  private readonly enqueue = createTaskQueue();
  private readonly made = new Map<
    ExportKind,
    { inspection: Inspection; report: Report; exported: Exported }
  >();
  /** Read again, the inspection would no longer be the one that its files were made from. */
  private releaseLatest: (() => void) | undefined;

  constructor(
    private readonly storage: Storage,
    private readonly printer: Printer,
  ) {}

  /** The file made earlier, unless an edit, a setting, signing or an addendum has outdated it. */
  current(inspection: Inspection, kind: ExportKind): Exported | null {
    const made = this.made.get(kind);
    const stillTrue =
      !!made && printsAlike(made.inspection, inspection) && made.report === this.report(inspection);
    return stillTrue ? made.exported : null;
  }

  /** A failure or a cancel leaves no file behind. */
  make(inspectionId: string, kind: ExportKind, progress = progressOf({})): Promise<Exported> {
    const { photoFiles, inspections, queue } = this.storage;
    return this.enqueue(async () => {
      await progress(0);
      this.releaseLatest?.();
      this.releaseLatest = inspections.hold(inspectionId);
      await photoFiles.saved();
      const inspection = await inspections.enqueue(() => inspections.open(inspectionId));
      if (!inspection) throw new UserError(t('common.inspectionGone'));
      await queue.flush();

      const earlier = this.current(inspection, kind);
      if (earlier && (await this.isReusable(earlier))) return earlier;
      this.made.delete(kind);
      await this.removeOutdated(inspection);

      const report = this.report(inspection);
      await this.requireRoom(FORMATS[kind].pictureBytes(report) + SPARE_BYTES);
      const exported = await this.write(kind, { inspection, report, progress });
      this.made.set(kind, { inspection, report, exported });
      return exported;
    });
  }

  private report(inspection: Inspection): Report {
    return reportOf(inspection, this.storage.preferences.getState().settings);
  }

  /** The system may have emptied the cache, and a photo that would not read may read now. */
  private async isReusable({ files, damaged }: Exported): Promise<boolean> {
    const sizes = await Promise.all(
      files.map(({ path }) => this.storage.services.files.size(path)),
    );
    return damaged.length === 0 && files.every(({ bytes }, index) => bytes === sizes[index]);
  }

  private async removeOutdated(inspection: Inspection): Promise<void> {
    const { files } = this.storage.services;
    for (const id of await files.list(EXPORTS_FOLDER)) {
      if (id !== inspection.id) await files.remove(exportFolder(id));
    }
    for (const kind of EXPORT_KINDS) {
      if (this.current(inspection, kind)) continue;
      this.made.delete(kind);
      await files.remove(`${exportFolder(inspection.id)}/${kind}`);
    }
  }

  private async requireRoom(needed: number): Promise<void> {
    const free = await this.storage.services.files.freeBytes();
    if (free >= needed) return;
    throw new UserError(
      t('files.noRoom', { needed: formatBytes(needed), free: formatBytes(free) }),
    );
  }

  private async write(
    kind: ExportKind,
    job: Pick<ExportJob, 'inspection' | 'report' | 'progress'>,
  ): Promise<Exported> {
    const { storage, printer } = this;
    const { files } = storage.services;
    const { write, mimeType } = FORMATS[kind];
    const folder = `${exportFolder(job.inspection.id)}/${kind}`;
    const mark = nameMark(job.inspection);
    const basePath = `${folder}/${exportName(job.report, mark, t(`files.kinds.${kind}.title`))}`;
    try {
      const { paths, lateWarnings, ...result } = await write({
        ...job,
        storage,
        printer,
        basePath,
      });
      await job.progress(1);
      const written = paths.map(async (path) => ({
        path,
        name: path.slice(folder.length + 1),
        mimeType,
        lateWarnings,
        bytes: (await files.size(path)) ?? 0,
      }));
      return { ...result, files: await Promise.all(written) };
    } catch (error) {
      await files.remove(folder);
      throw error;
    }
  }
}
