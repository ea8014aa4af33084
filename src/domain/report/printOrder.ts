import { joined } from '../basics/lists';
import type { SubjectKind } from '../basics/subject';
import { byRank } from './ranking';
import type { Charge, Filed, ScoreLine, ScoreSheet } from './scoreSheet';

const BEFORE_SECTIONS: SubjectKind[] = ['view', 'question'];
const AFTER_SECTIONS: SubjectKind[] = ['scan', 'code'];

interface Chapter {
  /** They print first, each with its rank in the whole report. */
  findings: { charge: Charge; line: ScoreLine; number: number }[];
  /** Those of their subjects that are no finding follow. */
  groups: Filed[];
}

function newChapter(): Chapter {
  return { findings: [], groups: [] };
}

/** As the full report runs: by section, each with its findings, then its survey, then its items. */
export function inPrintOrder({ filed, lines }: ScoreSheet): Chapter[] {
  const [before, after] = [newChapter(), newChapter()];
  const sections = new Map(lines.map((line) => [line, newChapter()]));
  const chapterOf = ({ kind, line }: Filed): Chapter | undefined => {
    if (BEFORE_SECTIONS.includes(kind)) return before;
    return AFTER_SECTIONS.includes(kind) ? after : sections.get(line);
  };
  const items = filed.filter(({ kind }) => kind === 'item');
  const others = filed.filter(({ kind }) => kind !== 'item');
  others.concat(items).forEach((group) => chapterOf(group)?.groups.push(group));
  joined(filed.map(({ line, charges }) => charges.map((charge) => ({ charge, line }))))
    .sort((a, b) => byRank(a.charge, b.charge))
    .forEach(({ charge, line }, rank) =>
      sections.get(line)?.findings.push({ charge, line, number: rank + 1 }),
    );
  return [before, ...sections.values(), after];
}
