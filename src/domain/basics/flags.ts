import { z } from 'zod';
import type { Fault } from './assessment';
import { remarksSchema } from './remarks';
import { isWorse, type Severity, severitySchema, worstOf } from './severity';

/** Something that a tire's, brake corner's or panel's own figures show. */
export interface Flag {
  code: string;
  title: string;
  detail: string;
  severity: Severity;
}

export interface Flagged {
  /** The worst comes first and has the finding's severity, so that none contradicts the inspector. */
  flags: Flag[];
  /** What the figures alone give. */
  gradedSeverity: Severity | null;
}

export const flaggedEntrySchema = remarksSchema.extend({
  /** The inspector's own severity, which holds only while this flag is the worst. */
  severityChoice: z.object({ flag: z.string(), severity: severitySchema }).nullable().default(null),
});
export type FlaggedEntry = z.infer<typeof flaggedEntrySchema>;

/** The flags as they show on a finding of this severity. */
export function flaggedAt(graded: Flag[], severity: Severity | undefined): Flagged {
  const worst = worstOf(graded);
  return {
    flags: graded.map((flag) =>
      severity && (flag === worst || isWorse(flag.severity, severity))
        ? { ...flag, severity }
        : flag,
    ),
    gradedSeverity: worst?.severity ?? null,
  };
}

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
