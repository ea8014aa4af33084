import { z } from 'zod';
import { idSchema } from '../../basics/id';
import { subjectSchema } from '../../basics/subject';
import { markSchema } from './marks';

/** Where a photo goes when its own subject is lost. */
export const STRAY_SUBJECT = 'view:other';

export const photoSchema = z.object({
  id: idSchema,
  subject: subjectSchema,
  /** Its place in the order of taking; several photos can share one second. */
  sequence: z.number(),
  takenAt: z.string(),
  sha256: z.string(),
  bytes: z.number(),
  width: z.number(),
  height: z.number(),
  imported: z.boolean(),
  marks: z.array(markSchema),
  caption: z.string().default(''),
  /** Marked for deletion, and kept until signing or the next launch so that Undo works. */
  deleted: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

/** What became of the files picked from the library. */
export interface ImportOutcome {
  added: number;
  unreadable: number;
  /** Why each of the rest was not added. */
  failures: unknown[];
}
