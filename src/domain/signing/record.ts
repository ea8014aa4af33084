import { z } from 'zod';
import { reportSchema } from '../report/report';

export const RECORD_FORMAT = 1;

/** Serialised once at signing. Those bytes are stored, hashed and exported, and never rewritten. */
export const signedRecordSchema = z.object({
  format: z.literal(RECORD_FORMAT),
  signedAt: z.string(),
  report: reportSchema,
});
export type SignedRecord = z.infer<typeof signedRecordSchema>;
