import { kindOf, type Subject, type SubjectKind } from '../basics/subject';

const BEFORE_SECTIONS: SubjectKind[] = ['view', 'question'];
const AFTER_SECTIONS: SubjectKind[] = ['scan', 'code'];
const LAST = Number.MAX_SAFE_INTEGER;

/** As the full report runs: by section, each with its findings, then its survey, then its items. */
export function inPrintOrder<Placed extends { subject: Subject; lineIndex: number }>(
  filed: Placed[],
  ranks: Map<Subject, number>,
): Placed[] {
  return filed
    .map((placed) => {
      const kind = kindOf(placed.subject);
      const rank = ranks.get(placed.subject) ?? LAST;
      const section = rank === LAST && AFTER_SECTIONS.includes(kind) ? LAST : placed.lineIndex;
      return {
        placed,
        chapter: BEFORE_SECTIONS.includes(kind) ? -1 : section,
        rank,
        listed: Number(kind === 'item'),
      };
    })
    .sort((a, b) => a.chapter - b.chapter || a.rank - b.rank || a.listed - b.listed)
    .map(({ placed }) => placed);
}
