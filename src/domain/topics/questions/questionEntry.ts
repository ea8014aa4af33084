import { z } from 'zod';

/** Something that the client wants to know. It is never scored, and never counts in coverage. */
export const questionEntrySchema = z.object({
  order: z.number().default(0),
  text: z.string().default(''),
  answer: z.string().default(''),
});

export interface QuestionResult {
  answer: string;
}
