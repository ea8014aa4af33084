import { z } from 'zod';
import { subjectSchema } from '../inspection/subject';
import { reportPhotoSchema } from '../photos/photo';
import { type Penalties, type Severity, severitySchema } from './severity';

/** What is wrong with a subject, before the Report numbers and weighs it. */
export interface Fault {
  severity: Severity;
  /** What the figures show, in sentences. */
  detail: string;
  /** Follows the subject's name in the finding's title. */
  problem?: string;
  advisory?: boolean;
  penalties?: Penalties;
}

export const findingSchema = z.object({
  number: z.number(),
  subject: subjectSchema,
  title: z.string(),
  detail: z.string(),
  note: z.string(),
  sectionId: z.string(),
  sectionTitle: z.string(),
  severity: severitySchema,
  /** An item answered Advisory, which always counts as minor. */
  advisory: z.boolean(),
  penalty: z.number(),
  weight: z.number(),
  points: z.number(),
  estimate: z.number().nullable(),
  photos: z.array(reportPhotoSchema),
});
export type Finding = z.infer<typeof findingSchema>;

/** What every subject has in the Report. */
export const evidenceSchema = z.object({
  subject: subjectSchema,
  title: z.string(),
  sectionTitle: z.string(),
  note: z.string(),
  photos: z.array(reportPhotoSchema),
  finding: findingSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;
