import { type Band, isInside, isOpen } from '../../basics/bands';
import type { TemplateItem } from '../../templates/template';

/** From best to worst. A figure with no limit is only recorded. */
const GRADES = ['recorded', 'pass', 'advisory', 'fail'] as const;
export type Grade = (typeof GRADES)[number];

export function isWorseGrade(grade: Grade, than: Grade): boolean {
  return GRADES.indexOf(grade) > GRADES.indexOf(than);
}

/** The figures that pass: where the pass band leaves an end open, the fail limit closes it. */
export function passingBand({ pass, failOutside }: TemplateItem): Band {
  return { min: pass.min ?? failOutside.min, max: pass.max ?? failOutside.max };
}

export function gradeFigure(item: TemplateItem, value: number): Grade {
  if (isOpen(item.pass) && isOpen(item.failOutside)) return 'recorded';
  if (!isInside(value, item.failOutside)) return 'fail';
  return isInside(value, item.pass) ? 'pass' : 'advisory';
}

/** How far the figure lies outside the passing band: negative below it, positive above. */
export function overshoot(item: TemplateItem, value: number): number {
  const { min, max } = passingBand(item);
  if (min !== null && value < min) return value - min;
  return max !== null && value > max ? value - max : 0;
}

export interface GradedReading {
  index: number;
  value: number;
  grade: Grade;
}

/** The reading that decides the item, or null while there is none. */
export function worstReading(item: TemplateItem, figures: (number | null)[]): GradedReading | null {
  return figures.reduce<GradedReading | null>((worst, value, index) => {
    if (value === null) return worst;
    const reading = { index, value, grade: gradeFigure(item, value) };
    if (!worst) return reading;
    const worseBy =
      GRADES.indexOf(reading.grade) - GRADES.indexOf(worst.grade) ||
      Math.abs(overshoot(item, value)) - Math.abs(overshoot(item, worst.value));
    return worseBy > 0 ? reading : worst;
  }, null);
}
