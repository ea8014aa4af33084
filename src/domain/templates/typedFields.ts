import { SIZE_LIMITS } from '../basics/sizeLimits';
import { parseNumber } from '../basics/text/numbers';
import { MAX_SECTION_WEIGHT, sectionRoleSchema, type TemplateSection } from './template';

export interface Problem {
  cause:
    | 'empty'
    | 'weight'
    | 'penalty'
    | 'longLine'
    | 'manyLines'
    | 'repeatedLine'
    | 'notANumber'
    | 'tooPrecise'
    | 'ruleNumber'
    | 'failBeforeAdvisory'
    | 'noMargin'
    | 'minAboveMax'
    | 'failInsidePass';
  /** The limit that was passed. */
  most?: number;
  /** Which of a measure's limits it lies in. */
  field?: string;
}

/** What typed text comes to: a value that may be stored, or why there is none. */
export type Checked<Value> = { value: Value; problem?: undefined } | { problem: Problem };

/** One finding can cost the whole score, and no more. */
const MOST_PENALTY = 100;
const MOST_QUICK_NOTES = 4;
const MOST_READINGS = 16;
const WEIGHT_STEP = 0.25;

export function readName(text: string): Checked<string> {
  const value = text.trim();
  return value === '' ? { problem: { cause: 'empty' } } : { value };
}

export type SectionName = Pick<TemplateSection, 'title' | 'role'>;

/** The title Body, Tires or Brakes brings that role, if it is free. */
export function readSectionTitle(
  text: string,
  before: SectionName,
  otherSections: SectionName[],
): Checked<SectionName> {
  const title = readName(text);
  if (title.problem) return title;
  const named = sectionRoleSchema.options.find(
    (role) =>
      role === title.value.toLowerCase() && otherSections.every((other) => other.role !== role),
  );
  return { value: { title: title.value, role: named ?? before.role } };
}

function numberUpTo(most: number, text: string): number | null {
  const value = parseNumber(text, 2);
  return value !== null && value >= 0 && value <= most ? value : null;
}

export function readPenalty(text: string): Checked<number> {
  const value = numberUpTo(MOST_PENALTY, text);
  return value === null ? { problem: { cause: 'penalty', most: MOST_PENALTY } } : { value };
}

export function readWeight(text: string): Checked<number> {
  const value = numberUpTo(MAX_SECTION_WEIGHT, text);
  return value === null ? { problem: { cause: 'weight', most: MAX_SECTION_WEIGHT } } : { value };
}

/** The next quarter up or down, so that a typed 1.1 steps to 1.25 or 1. */
export function stepWeight(weight: number, by: 1 | -1): number {
  const steps = by > 0 ? Math.floor(weight / WEIGHT_STEP) : Math.ceil(weight / WEIGHT_STEP);
  return Math.min(MAX_SECTION_WEIGHT, Math.max(0, (steps + by) * WEIGHT_STEP));
}

function readList(separator: RegExp, most: number): (text: string) => Checked<string[]> {
  return (text) => {
    const value = text
      .split(separator)
      .map((line) => line.trim())
      .filter(Boolean);
    if (value.length > most) return { problem: { cause: 'manyLines', most } };
    if (value.some(({ length }) => length > SIZE_LIMITS.labelCharacters)) {
      return { problem: { cause: 'longLine', most: SIZE_LIMITS.labelCharacters } };
    }
    const distinct = new Set(value.map((line) => line.toLowerCase()));
    return distinct.size < value.length ? { problem: { cause: 'repeatedLine' } } : { value };
  };
}

export const readQuickNotes = readList(/\n/, MOST_QUICK_NOTES);
export const readReadingLabels = readList(/[\n,;]/, MOST_READINGS);
