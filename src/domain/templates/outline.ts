import { isConditional } from '../basics/facts';
import { remembered } from '../basics/remembered';
import type { Subject } from '../basics/subject';
import type { Template, TemplateItem } from './template';

interface Outline {
  /** Each item's, by section. */
  subjects: Subject<'item'>[][];
  measures: TemplateItem[];
  /** The items that some fact can rule out. */
  conditional: TemplateItem[];
}

/** What every Report asks of a frozen template, found in one walk through it. */
export const outlineOf = remembered(({ sections }: Template): Outline => {
  const measures: TemplateItem[] = [];
  const conditional: TemplateItem[] = [];
  const subjects = sections.map(({ items }) =>
    items.map((item) => {
      if (item.kind === 'measure') measures.push(item);
      if (isConditional(item.appliesTo)) conditional.push(item);
      return `item:${item.id}` as const;
    }),
  );
  return { subjects, measures, conditional };
});
