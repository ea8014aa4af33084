import { z } from 'zod';
import { UserError } from '../basics/userError';
import { inWords } from '../report/itemTexts';
import type { Report } from '../report/report';
import { format1Schema } from './formats/format1';
import { type Format2, format2Schema } from './formats/format2';
import { linkReport } from './linkReport';
import { readFormat1 } from './readFormat1';

const NEWEST_FORMAT = 2;
const anyFormatSchema = z.discriminatedUnion('format', [format1Schema, format2Schema]);

/** A stored record of any format, read into today's Report. */
export interface SignedRecord {
  format: number;
  signedAt: string;
  report: Report;
}

export class NewerRecordError extends UserError {
  constructor() {
    super('This report was signed in a newer release of Treadmark. Update the app to open it.');
  }
}

export class DamagedRecordError extends UserError {
  constructor() {
    super('Its signed record is damaged. An earlier backup or export holds the original.');
  }
}

/** Done once, at signing. This text is stored, hashed and exported, and never rewritten. */
export function writeRecord(report: Report, signedAt: string): string {
  const sections = report.sections.map((section) => ({
    ...section,
    items: section.items.map(inWords),
  }));
  const record: Format2 = { format: NEWEST_FORMAT, signedAt, report: { ...report, sections } };
  // Parsing drops whatever the format does not name.
  return JSON.stringify(format2Schema.parse(record));
}

export function readRecord(json: string): SignedRecord {
  const stored = z.looseObject({ format: z.number() }).parse(JSON.parse(json));
  if (stored.format > NEWEST_FORMAT) throw new NewerRecordError();
  const { format, signedAt, report } = anyFormatSchema.parse(stored);
  return { format, signedAt, report: linkReport(format === 1 ? readFormat1(report) : report) };
}
