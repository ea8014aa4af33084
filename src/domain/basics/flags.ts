import { z } from 'zod';
import type { Fault } from './assessment';
import { DEFECT_SEVERITIES } from './defects';
import { remarksSchema } from './remarks';
import { isWorse, SEVERITIES, type Severity, severitySchema, worstOf } from './severity';

/** Something that a tire's, brake corner's or panel's own figures show, or a defect tapped on it. */
export interface Flag {
  code: string;
  title: string;
  detail: string;
  severity: Severity;
}

export interface FoundFlag extends Flag {
  /** For the finding's headline. */
  problem: string;
}

export interface Flagged {
  /** The worst comes first and has the finding's severity, so that none contradicts the inspector. */
  flags: Flag[];
  /** What the flags alone give. */
  gradedSeverity: Severity | null;
}

/** Format 1 did not store which way a choice went. These were its flags above minor. */
const FORMAT_1_SEVERITIES: Record<string, Severity> = {
  'worn-out': 'safety',
  'pad-worn-out': 'safety',
  'low-tread': 'moderate',
  old: 'moderate',
  'pad-low': 'moderate',
  'rotor-replace': 'moderate',
};

/** The inspector's own severity, with the flag that was the worst when it was chosen. */
const severityChoiceSchema = z
  .object({ flag: z.string(), severity: severitySchema, raised: z.boolean().optional() })
  .transform(({ flag, severity, raised }) => ({
    flag,
    severity,
    raised: raised ?? isWorse(severity, FORMAT_1_SEVERITIES[flag] ?? 'minor'),
  }));

export const flaggedEntrySchema = remarksSchema.extend({
  severityChoice: severityChoiceSchema.nullable().default(null),
  /** Quick notes that were tapped as defects. The note's text never grades, so it is free to reword. */
  defects: z.array(z.string()).default([]),
});
export type FlaggedEntry = z.infer<typeof flaggedEntrySchema>;

const DEFECT_PREFIX = 'defect:';

export function isDefect({ code }: Flag): boolean {
  return code.startsWith(DEFECT_PREFIX);
}

/** The flags of the figures and of the tapped defects, worst first. */
export function withDefects(measured: FoundFlag[], { defects }: FlaggedEntry): FoundFlag[] {
  const tapped = defects.flatMap((title) => {
    const severity = DEFECT_SEVERITIES[title];
    return severity
      ? { code: DEFECT_PREFIX + title, title, detail: '', problem: '', severity }
      : [];
  });
  return [...tapped, ...measured].sort(
    (a, b) => SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity),
  );
}

/** The flags as they show on a finding of this severity. */
export function flaggedAt(graded: Flag[], severity: Severity | undefined): Flagged {
  const worst = worstOf(graded);
  return {
    flags: graded.map((flag) => {
      const { code, title, detail } = flag;
      const follows = severity && (flag === worst || isWorse(flag.severity, severity));
      return { code, title, detail, severity: follows ? severity : flag.severity };
    }),
    gradedSeverity: worst?.severity ?? null,
  };
}

/** Null for the severity that the figures give anyway. */
export function severityChoice(
  { flags, gradedSeverity }: Flagged,
  severity: Severity | null,
): FlaggedEntry['severityChoice'] {
  if (!severity || severity === gradedSeverity) return null;
  const raised = !gradedSeverity || isWorse(severity, gradedSeverity);
  return { flag: flags[0]?.code ?? '', severity, raised };
}

/** A raised severity stays. A lowered one speaks only for the flag that it was chosen over. */
export function hasLapsed({ severityChoice: choice }: FlaggedEntry, [worst]: Flag[]): boolean {
  return !!choice && !choice.raised && choice.flag !== worst?.code;
}

/** However many flags a subject has, it is one finding, at the worst of them. */
export function faultFromFlags(flags: FoundFlag[], entry: FlaggedEntry): Fault | null {
  const choice = hasLapsed(entry, flags) ? null : entry.severityChoice;
  const deciding = choice?.raised ? worstOf([choice, ...flags]) : (choice ?? flags[0]);
  if (!deciding) return null;
  const measured = flags.filter((flag) => !isDefect(flag));
  return {
    problem: measured[0]?.problem,
    defects: flags.filter(isDefect).map(({ title }) => title),
    raised: choice?.raised,
    detail: measured.map((flag) => `${flag.detail}.`).join(' '),
    severity: deciding.severity,
  };
}
