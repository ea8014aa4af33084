import type { ReportPhoto } from '../../domain/report/finding';
import type { FileDamage } from '../../storage/photos/photoFiles';
import { csvFile, type CsvRow, statusCell } from '../csv/csvFile';
import type { ExportJob } from '../exportJob';
import { pathInZip } from '../fileNames';

export const RECORD_NAME = 'record.json';

const COLUMNS = [
  'status',
  'file',
  'sha256',
  'bytes',
  'condition',
  'photo',
  'section',
  'subject',
  'finding',
  'origin',
  'recorded_at',
  'recorded_sha256',
  'caption',
] as const;
type Row = CsvRow<(typeof COLUMNS)[number]>;

/** A file as it went into the archive. A missing photo has no size or hash. */
export interface Packed {
  bytes?: number;
  sha256?: string;
  damage: FileDamage | null;
}
export type PackedPhoto = Packed & { photo: ReportPhoto };

function fileCells({ bytes, sha256, damage }: Packed): Row {
  return { bytes, sha256, condition: damage ?? 'intact' };
}

export function manifest(
  { inspection, report }: ExportJob,
  photos: PackedPhoto[],
  record: Packed | null,
): Uint8Array {
  const findings = new Map(report.findings.map(({ subject, number }) => [subject, number]));
  const rows = photos.map(({ photo, ...packed }): Row => ({
    file: packed.damage === 'missing' ? '' : pathInZip(report, photo),
    ...fileCells(packed),
    photo: photo.number,
    section: photo.sectionTitle,
    subject: photo.subjectTitle,
    finding: findings.get(photo.subject),
    origin: photo.imported ? 'imported' : 'camera',
    recorded_at: photo.takenAt,
    recorded_sha256: photo.sha256,
    caption: photo.caption,
  }));
  if (record && inspection.status === 'signed') {
    rows.push({
      file: RECORD_NAME,
      ...fileCells(record),
      recorded_at: inspection.record.signedAt,
      recorded_sha256: inspection.fingerprint,
    });
  }
  const status = statusCell(inspection);
  return csvFile(
    COLUMNS,
    rows.map((row) => ({ status, ...row })),
  );
}
