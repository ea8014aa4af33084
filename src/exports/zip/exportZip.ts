import { timestamp } from '../../domain/basics/text/dates';
import { t } from '../../i18n';
import { partOf } from '../../storage/progress';
import type { ExportJob, ExportResult } from '../exportJob';
import { namePart, pathInZip } from '../fileNames';
import { manifest, type Packed, type PackedPhoto, RECORD_NAME } from './manifest';
import { writeZip, type ZipEntry } from './writeZip';

/** Past 4 GiB, jszip reports success and writes a corrupt file. */
const LARGEST_PART_BYTES = 3.5e9;

/** An archive's entries are fixed before the first is read, so missing photos are found here. */
async function planParts({ storage, report }: ExportJob): Promise<PackedPhoto[][]> {
  let part: PackedPhoto[] = [];
  let partBytes = 0;
  const parts = [part];
  for (const photo of report.photos) {
    const path = storage.photoFiles.original(report.inspectionId, photo.id);
    const bytes = await storage.services.files.size(path);
    if (partBytes > 0 && partBytes + (bytes ?? 0) > LARGEST_PART_BYTES) {
      part = [];
      partBytes = 0;
      parts.push(part);
    }
    part.push({ photo, damage: bytes === null ? 'missing' : null });
    partBytes += bytes ?? 0;
  }
  return parts;
}

/** Describes the very bytes that are packed, whatever was recorded about them. */
async function examine(job: ExportJob, content: Uint8Array, recorded: string): Promise<Packed> {
  const sha256 = await job.storage.services.hashes.sha256(content);
  return { bytes: content.length, sha256, damage: sha256 === recorded ? null : 'altered' };
}

/** Reading the entry fills in `packed`, ready for the manifest at the archive's end. */
function photoEntry(job: ExportJob, packed: PackedPhoto): ZipEntry {
  const { storage, report } = job;
  const { photo } = packed;
  return {
    name: pathInZip(report, photo),
    modifiedAt: photo.takenAt,
    async read() {
      const path = storage.photoFiles.original(report.inspectionId, photo.id);
      const content = await storage.services.files.read(path);
      Object.assign(packed, await examine(job, content, photo.sha256));
      return content;
    },
  };
}

/** Every part stands alone, with the record and a manifest of its own photos. */
async function writePart(job: ExportJob, path: string, photos: PackedPhoto[]): Promise<void> {
  const { inspection } = job;
  const { files, clock } = job.storage.services;
  const entries = photos
    .filter(({ damage }) => damage !== 'missing')
    .map((packed) => photoEntry(job, packed));

  let record: Packed | null = null;
  if (inspection.status === 'signed') {
    const content = new TextEncoder().encode(inspection.recordJson);
    const modifiedAt = inspection.record.signedAt;
    record = await examine(job, content, inspection.fingerprint);
    entries.push({ name: RECORD_NAME, modifiedAt, read: async () => content });
  }
  entries.push({
    name: 'manifest.csv',
    modifiedAt: timestamp(clock.now()),
    read: async () => manifest(job, photos, record),
  });

  const writer = await files.openWriter(path);
  await writeZip(writer, entries, job.progress).finally(() => writer.close());
}

export async function exportZip(job: ExportJob): Promise<ExportResult> {
  const parts = await planParts(job);
  const paths: string[] = [];
  for (const photos of parts) {
    const which = namePart(t('files.part', { part: paths.length + 1, total: parts.length }));
    const path = parts.length > 1 ? `${job.basePath}_${which}.zip` : `${job.basePath}.zip`;
    const progress = partOf(
      job.progress,
      paths.length / parts.length,
      (paths.length + 1) / parts.length,
    );
    await writePart({ ...job, progress }, path, photos);
    paths.push(path);
  }
  const damaged = parts.flat().flatMap(({ photo, damage }) => (damage ? [{ photo, damage }] : []));
  return { paths, damaged };
}
