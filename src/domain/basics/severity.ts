import { z } from 'zod';

/** From least to most serious. */
export const SEVERITIES = ['minor', 'moderate', 'major', 'safety'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

export const SEVERITY_NAMES: Record<Severity, string> = {
  minor: 'Minor',
  moderate: 'Moderate',
  major: 'Major',
  safety: 'Safety',
};

export const penaltiesSchema = z.record(severitySchema, z.number().min(0));
export type Penalties = z.infer<typeof penaltiesSchema>;

export const DEFAULT_PENALTIES: Penalties = { minor: 2, moderate: 5, major: 10, safety: 20 };

export function penaltiesBy(penaltyOf: (severity: Severity) => number): Penalties {
  return Object.fromEntries(SEVERITIES.map((one) => [one, penaltyOf(one)])) as Penalties;
}

export function isWorse(severity: Severity, than: Severity): boolean {
  return SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);
}

/** The most serious one; the first of them on a tie. */
export function worstOf<Rated extends { severity: Severity }>(rated: Rated[]): Rated | null {
  return rated.reduce<Rated | null>(
    (worst, next) => (!worst || isWorse(next.severity, worst.severity) ? next : worst),
    null,
  );
}
