import { kindOf, type SubjectKind } from '../basics/subject';
import type { Evidence } from './finding';

/** A subject, with the line of the score's breakdown that it prints under. */
export interface Placed {
  evidence: Evidence;
  line: { id: string };
}

const BEFORE_SECTIONS: SubjectKind[] = ['view', 'question'];
const AFTER_SECTIONS: SubjectKind[] = ['scan', 'code'];

/** As the full report runs: by section, each with its findings, then its survey, then its items. */
export function inPrintOrder(filed: Placed[], lines: Placed['line'][]): Evidence[] {
  return filed
    .map(({ evidence, line }) => {
      const { subject, finding } = evidence;
      const kind = kindOf(subject);
      const last = !finding && AFTER_SECTIONS.includes(kind);
      const section = last ? lines.length : lines.indexOf(line);
      return {
        evidence,
        chapter: BEFORE_SECTIONS.includes(kind) ? -1 : section,
        rank: finding?.number ?? Number.MAX_SAFE_INTEGER,
        listed: Number(kind === 'item'),
      };
    })
    .sort((a, b) => a.chapter - b.chapter || a.rank - b.rank || a.listed - b.listed)
    .map(({ evidence }) => evidence);
}
