import { printedNote, type Remarks } from './remarks';
import type { Penalties, Severity } from './severity';
import type { Subject } from './subject';

/** What is wrong with a subject, before the Report numbers and weighs it. */
export interface Fault {
  severity: Severity;
  /** What the figures show, in sentences. */
  detail: string;
  /** The same in a few words, for the headline: "tread worn to 3/32". */
  problem?: string;
  /** The defects tapped on a tire, corner or panel, worst first. */
  defects?: string[];
  /** What the headline calls the subject, where its title will not do. */
  name?: string;
  /** The title may name the good state, as "No leaks" does. */
  titleMayReassure?: boolean;
  /** The inspector judged it worse than its figures do. */
  raised?: boolean;
  /** Only an item is answered Advisory or Fail. */
  advisory?: boolean;
  penalties?: Penalties;
}

/** What a topic's rules make of one subject. */
export interface Assessment<Result> {
  subject: Subject;
  title: string;
  result: Result;
  remarks?: Remarks;
  /** Those that are offered for it. */
  quickNotes?: string[];
  fault?: Fault | null;
}

export function noteOf({ remarks, fault }: Assessment<unknown>): string {
  return remarks ? printedNote(remarks, !!fault) : '';
}

export type Coverage = Record<'inspected' | 'total', number>;

export function coverageOf(inspected: boolean[]): Coverage {
  return { inspected: inspected.filter(Boolean).length, total: inspected.length };
}

export function someButNotAll(taken: boolean[]): boolean {
  return taken.includes(true) && taken.includes(false);
}
