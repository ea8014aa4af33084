import type { SubjectKind } from '../basics/subject';
import type { Filed, ScoreLine, ScoreSheet } from './scoreSheet';

const BEFORE_SECTIONS: SubjectKind[] = ['view', 'question'];
const AFTER_SECTIONS: SubjectKind[] = ['scan', 'code'];

interface Chapter {
  /** Its findings print first. */
  line?: ScoreLine;
  /** Their other subjects follow. */
  groups: Filed[];
}

/** As the full report runs: by section, each with its findings, then its survey, then its items. */
export function inPrintOrder({ filed, lines }: ScoreSheet): Chapter[] {
  const ofKinds = (kinds: SubjectKind[]): Filed[] =>
    filed.filter(({ kind }) => kinds.includes(kind));
  const [before, after, items] = [
    ofKinds(BEFORE_SECTIONS),
    ofKinds(AFTER_SECTIONS),
    ofKinds(['item']),
  ];
  const placed = [...before, ...after, ...items];
  const inSections = [...filed.filter((group) => !placed.includes(group)), ...items];
  return [
    { groups: before },
    ...lines.map((line) => ({ line, groups: inSections.filter((group) => group.line === line) })),
    { groups: after },
  ];
}
