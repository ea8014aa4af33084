import { type Band, closedBand, isInside, isOpen, OPEN_BAND, overlap } from '../../basics/bands';

/** From best to worst. A figure with no rule is only recorded; one whose rule cannot be applied is ungraded. */
const GRADES = ['reference', 'recorded', 'pass', 'ungraded', 'advisory', 'fail'] as const;
export type Grade = (typeof GRADES)[number];

export function isWorseGrade(grade: Grade, than: Grade): boolean {
  return GRADES.indexOf(grade) > GRADES.indexOf(than);
}

export function isFault(result: string | null): boolean {
  return result === 'advisory' || result === 'fail';
}

/** It says whether the figure is good. */
export function isVerdict(grade: Grade | null): grade is 'pass' | 'advisory' | 'fail' {
  return grade === 'pass' || isFault(grade);
}

/** A figure passes inside the first, fails outside the second, and is an advisory between them. */
export type Bands = Record<'pass' | 'failOutside', Band>;
export const NO_BANDS: Bands = { pass: OPEN_BAND, failOutside: OPEN_BAND };

export function closedBands({ pass, failOutside }: Bands, decimals: number): Bands {
  return { pass: closedBand(pass, decimals), failOutside: closedBand(failOutside, decimals) };
}

/** Grades every figure as the worse of the two would. */
export function tightest(one: Bands, other?: Bands): Bands {
  if (!other) return one;
  return {
    pass: overlap(one.pass, other.pass),
    failOutside: overlap(one.failOutside, other.failOutside),
  };
}

export function passingBand({ pass, failOutside }: Bands): Band {
  return overlap(pass, failOutside);
}

export function gradeFigure({ pass, failOutside }: Bands, value: number): Grade {
  if (isOpen(pass) && isOpen(failOutside)) return 'recorded';
  if (!isInside(value, failOutside)) return 'fail';
  return isInside(value, pass) ? 'pass' : 'advisory';
}

/** One figure with the limits that held for it, all in its own unit. */
export interface GradedReading extends Bands {
  label: string;
  figure: number | null;
  /** Null while it is blank, and on any item but a measure. */
  grade: Grade | null;
  /** "57% of the 750 A rating"; empty unless it was compared. */
  working: string;
  /** What it was compared with, in its own unit. */
  base: number | null;
  /** As the inspector typed it, and open until then. */
  makersLimit: Band;
}

/** How far the figure lies outside the passing band: negative below it, positive above. */
export function overshoot(reading: GradedReading, bands: Bands = reading): number {
  const { figure } = reading;
  const { min, max } = passingBand(bands);
  if (figure === null) return 0;
  if (min !== null && figure < min) return figure - min;
  return max !== null && figure > max ? figure - max : 0;
}
