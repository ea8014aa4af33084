import type { Assessment } from '../basics/assessment';
import { keeper } from '../basics/remembered';
import { outlineOf } from '../templates/outline';
import { assessItem, type JudgedItem } from '../topics/items/assessItem';
import type { Draft } from './draft';
import { entryOrBlank } from './entries';
import { figuresJudging, judgingFigures, sameFigures } from './judgingFigures';

const keepItems = keeper();

/**
 * Every item of the template, listed or not, by section. A tap changes one answer, so each section
 * and item that it does not bear on stays the same object.
 */
export function assessItems(draft: Draft): Assessment<JudgedItem>[][] {
  const { template, entries } = draft;
  const figures = judgingFigures(draft);
  return template.sections.map((section, place) => {
    const subjects = outlineOf(template).subjects[place] ?? [];
    const answers = subjects.map((subject) => entryOrBlank(entries, subject));
    return keepItems<Assessment<JudgedItem>[]>(section, [...answers, figures], (outdated) =>
      section.items.map((item, index) => {
        const answer = answers[index]!;
        const others = figuresJudging(item, figures);
        const before = outdated?.[index];
        return before?.result.answer === answer && sameFigures(before.result.others, others)
          ? before
          : assessItem(subjects[index]!, item, answer, others);
      }),
    );
  });
}
