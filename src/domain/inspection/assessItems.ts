import type { Assessment } from '../basics/assessment';
import { remembered, rememberedLast } from '../basics/remembered';
import { sourcesOf } from '../templates/measureRules';
import { itemsOf, type Template, type TemplateItem } from '../templates/template';
import { assessItem, type DraftItemResult } from '../topics/items/assessItem';
import type { ItemEntry } from '../topics/items/itemEntry';
import { NO_OTHER_FIGURES, otherFigureOf, type OtherFigures } from '../topics/items/otherFigures';
import { type Draft, vehicleOf } from './draft';
import { entryOrBlank } from './entries';

/** Gives the same object until a figure that some measure is judged by has changed. */
const figureGathererOf = remembered((template: Template) => {
  const items = itemsOf(template);
  const ids = new Set(
    items.flatMap(sourcesOf).map((source) => 'itemId' in source && source.itemId),
  );
  const sources = items
    .filter(({ id }) => ids.has(id))
    .map((item) => ({
      id: item.id,
      read: remembered((answer: ItemEntry) => [item.id, otherFigureOf(item, answer)] as const),
    }));
  const gather = rememberedLast(
    (
      odometer: number | null,
      unit: string,
      year: string,
      ...read: ReturnType<(typeof sources)[number]['read']>[]
    ): OtherFigures => ({
      items: Object.fromEntries(read),
      odometer: { place: 'details', label: 'Odometer', unit, readings: [], figures: [odometer] },
      modelYear: Number(year) || undefined,
    }),
  );
  return (draft: Draft): OtherFigures => {
    const { odometer, odometerUnit, fields } = vehicleOf(draft);
    const figures = sources.map(({ id, read }) => read(entryOrBlank(draft.entries, `item:${id}`)));
    return gather(odometer, odometerUnit, fields.year.value, ...figures);
  };
});

/** A tap changes one answer, so every item that it does not bear on keeps its assessment. */
const assessorOf = remembered((item: TemplateItem) => ({
  subject: `item:${item.id}` as const,
  standsAlone: sourcesOf(item).length === 0,
  assess: remembered((others: OtherFigures) =>
    remembered((answer: ItemEntry) => assessItem(item, answer, others)),
  ),
}));

export function itemAssessor(draft: Draft): (item: TemplateItem) => Assessment<DraftItemResult> {
  const others = figureGathererOf(draft.template)(draft);
  return (item) => {
    const { subject, standsAlone, assess } = assessorOf(item);
    return assess(standsAlone ? NO_OTHER_FIGURES : others)(entryOrBlank(draft.entries, subject));
  };
}
