import { z } from 'zod';
import { severitySchema } from '../basics/severity';

const statementSchema = z.object({
  label: z.string(),
  text: z.string(),
  /** What is compared, where the text is only our wording of it. */
  fact: z.string().optional(),
});
export type Statement = z.infer<typeof statementSchema>;

/** Whatever is blank is left out. The keys are stored, so they outlast any rewording. */
const statementsSchema = z.record(z.string(), statementSchema);
export type Statements = z.infer<typeof statementsSchema>;

const subjectSchema = z.object({
  title: z.string(),
  finding: z.object({ headline: z.string(), severity: severitySchema }).optional(),
  says: statementsSchema,
});
export type StatedSubject = z.infer<typeof subjectSchema>;

const photoSchema = z.object({
  subject: z.string(),
  title: z.string(),
  caption: z.string(),
  marks: z.string(),
});
export type StatedPhoto = z.infer<typeof photoSchema>;

/** What a report stated, so that its correction can be compared with it even once it is deleted. */
export const baselineSchema = z.object({
  cover: statementsSchema,
  subjects: z.record(z.string(), subjectSchema),
  /** By id. */
  photos: z.record(z.string(), photoSchema),
});
export type Baseline = z.infer<typeof baselineSchema>;

export function stated(
  key: string,
  label: string,
  text: string | false | null | undefined,
  fact?: unknown,
): Statements {
  if (!text) return {};
  return { [key]: { label, text, ...(fact !== undefined && { fact: JSON.stringify(fact) }) } };
}

export function allStated(parts: Statements[]): Statements {
  return Object.fromEntries(parts.flatMap((part) => Object.entries(part)));
}
