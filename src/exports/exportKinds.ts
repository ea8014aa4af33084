import type { Report } from '../domain/report/report';
import { exportCsv } from './csv/exportCsv';
import type { ExportJob, ExportResult } from './exportJob';
import { exportFullPdf, exportSummaryPdf } from './pdf/exportPdf';
import { exportZip } from './zip/exportZip';

export const EXPORT_KINDS = ['full', 'summary', 'photos', 'data'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

interface Format {
  mimeType: string;
  write(job: ExportJob): Promise<ExportResult>;
  /** A generous guess at the room that its pictures take while it is being made. */
  pictureBytes(report: Report): number;
}

/** A large 800 px copy, once in the printed file and once in the stamped one. */
const BYTES_PER_PRINTED_PHOTO = 250_000;
const MOST_SUMMARY_PHOTOS = 12;

export const FORMATS: Record<ExportKind, Format> = {
  full: {
    mimeType: 'application/pdf',
    write: exportFullPdf,
    pictureBytes: ({ photos }) => photos.length * BYTES_PER_PRINTED_PHOTO,
  },
  summary: {
    mimeType: 'application/pdf',
    write: exportSummaryPdf,
    pictureBytes: ({ photos }) =>
      Math.min(photos.length, MOST_SUMMARY_PHOTOS) * BYTES_PER_PRINTED_PHOTO,
  },
  photos: {
    mimeType: 'application/zip',
    write: exportZip,
    pictureBytes: ({ photos }) => photos.reduce((total, { bytes }) => total + bytes, 0),
  },
  data: { mimeType: 'text/csv', write: exportCsv, pictureBytes: () => 0 },
};
