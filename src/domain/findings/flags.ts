import { z } from 'zod';
import type { Fault } from './finding';
import { remarksSchema } from './remarks';
import { severitySchema, worstOf } from './severity';

/** Something that a tire's, brake corner's or panel's own figures show. */
export const flagSchema = z.object({
  code: z.string(),
  title: z.string(),
  detail: z.string(),
  severity: severitySchema,
});
export type Flag = z.infer<typeof flagSchema>;

export const flaggedEntrySchema = remarksSchema.extend({
  /** The inspector's own severity, which holds only while this flag is the worst. */
  severityChoice: z.object({ flag: z.string(), severity: severitySchema }).nullable().default(null),
});
type FlaggedEntry = z.infer<typeof flaggedEntrySchema>;

/** However many flags a subject has, it is one finding, at the worst of them. */
export function faultFromFlags(flags: Flag[], { severityChoice }: FlaggedEntry): Fault | null {
  const worst = worstOf(flags);
  if (!worst) return null;
  return {
    problem: worst.title,
    detail: flags.map((flag) => `${flag.detail}.`).join(' '),
    severity: severityChoice?.flag === worst.code ? severityChoice.severity : worst.severity,
  };
}
