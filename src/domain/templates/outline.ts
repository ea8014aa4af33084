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
  /** The ids of the items whose fault another finding may count already. */
  overlapping: Set<string>;
}

/** What every Report asks of a frozen template, found in one walk through it. */
export const outlineOf = remembered(({ sections }: Template): Outline => {
  const measures: TemplateItem[] = [];
  const conditional: TemplateItem[] = [];
  const overlapping = new Set<string>();
  const subjects = sections.map(({ items }) =>
    items.map((item) => {
      if (item.kind === 'measure') measures.push(item);
      if (isConditional(item.appliesTo)) conditional.push(item);
      if (item.padAxles.length > 0) overlapping.add(item.id);
      if (item.sameFaultAs) overlapping.add(item.id).add(item.sameFaultAs);
      return `item:${item.id}` as const;
    }),
  );
  return { subjects, measures, conditional, overlapping };
});
