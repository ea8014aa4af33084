import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { printPdf } from '../../dev/host/printPdf';
import type { Subject } from '../../src/domain/basics/subject';
import { type Edit, patchPhoto } from '../../src/domain/inspection/edits';
import { reportOf } from '../../src/domain/record/inspection';
import type { Settings } from '../../src/domain/settings/settings';
import type { Template } from '../../src/domain/templates/template';
import type { Mark } from '../../src/domain/topics/photos/marks';
import type { Addendum } from '../../src/domain/topics/recalls/recallsEntry';
import type { ExportJob } from '../../src/exports/exportJob';
import { signInspection } from '../../src/storage/inspections/signInspection';
import { startInspection } from '../../src/storage/inspections/startInspection';
import { openStorage } from '../../src/storage/openStorage';
import { addPhoto, importPhoto } from '../../src/storage/photos/addPhoto';
import { settings as usualSettings } from '../drafts';
import { nodeServices } from '../nodeServices';
import { photoLike, sampleLogo } from './photoLike';

export interface Scenario {
  template: Template;
  edits: Edit[];
  photos?: { subject: Subject; marks?: Mark[]; imported?: boolean }[];
  settings?: Partial<Settings>;
  logo?: boolean;
  signed?: boolean;
  addendum?: Addendum;
}

/** Makes the inspection through the app's own write path, with Chromium as the printer. */
export async function withPrintJob<Result>(
  scenario: Scenario,
  task: (job: ExportJob) => Promise<Result>,
): Promise<Result> {
  const root = await fs.mkdtemp(join(tmpdir(), 'treadmark-'));
  const scratchFile = async (content: string | Buffer) => {
    const path = join(root, randomUUID());
    await fs.writeFile(path, content);
    return path;
  };
  // An "original" holds only its index, from which its copies are drawn.
  const services = nodeServices(root);
  services.images.encode = async (uri, { longEdge }) => {
    const { copies, ...size } = await photoLike(Number(await fs.readFile(uri, 'utf8')));
    return { ...size, uri: longEdge ? await scratchFile(copies[longEdge]!) : uri };
  };
  const storage = await openStorage(services, new Map());
  try {
    const businessLogo = scenario.logo ? await sampleLogo() : null;
    const settings = { ...usualSettings, businessLogo, ...scenario.settings };
    const inspectionId = await startInspection(storage, scenario.template, settings);
    scenario.edits.forEach((edit) => storage.inspections.edit(inspectionId, edit));
    for (const [index, { subject, marks = [], imported }] of (scenario.photos ?? []).entries()) {
      const uri = await scratchFile(String(index));
      const target = { inspectionId, subject };
      const id = await (imported
        ? importPhoto(storage, target, { uri, bytes: 1 })
        : addPhoto(storage, target, { ...(await photoLike(index)), uri }));
      storage.inspections.edit(inspectionId, patchPhoto(id, { marks }));
      await storage.photoFiles.copy(inspectionId, id, 800);
    }
    if (scenario.signed) await signInspection(storage, inspectionId, settings);

    const opened = (await storage.inspections.open(inspectionId))!;
    const { addendum = {} } = scenario;
    return await task({
      storage,
      printer: {
        toPdf: async (html) => scratchFile(await printPdf(html)),
        preview: async () => {},
      },
      inspection: opened.status === 'signed' ? { ...opened, addendum } : opened,
      report: reportOf(opened, settings),
      basePath: 'cache/report',
      progress: async () => {},
    });
  } finally {
    await storage.close();
    await fs.rm(root, { recursive: true, force: true, maxRetries: 5 });
  }
}
