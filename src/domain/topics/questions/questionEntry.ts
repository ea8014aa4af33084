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

/** A photo alone does not tell the client yes or no. */
export function isAnswered({ answer }: QuestionResult): boolean {
  return answer !== '';
}

export function answerProgress(questions: QuestionResult[]): Record<'done' | 'total', number> {
  return { done: questions.filter(isAnswered).length, total: questions.length };
}
