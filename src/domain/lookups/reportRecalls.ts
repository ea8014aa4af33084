import { z } from 'zod';
import { type Recalls, recallsSchema } from './lookupEntries';

export const reportRecallsSchema = recallsSchema.extend({
  /** A few words for a tile or the cover, such as "2 campaigns". */
  headline: z.string(),
  /** The source, the names searched and what the list cannot show, in sentences. */
  statements: z.array(z.string()),
});
export type ReportRecalls = z.infer<typeof reportRecallsSchema>;

export function reportRecalls(recalls: Recalls): ReportRecalls {
  return { ...recalls, headline: 'Not looked up', statements: ['Recalls were not looked up.'] };
}
