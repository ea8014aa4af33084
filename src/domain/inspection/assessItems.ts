import type { Assessment } from '../basics/assessment';
import { remembered, rememberedLast } from '../basics/remembered';
import { sourcesOf } from '../templates/measureRules';
import { itemsOf, type Template, type TemplateItem } from '../templates/template';
import { assessItem, type DraftItemResult } from '../topics/items/assessItem';
import type { ItemEntry } from '../topics/items/itemEntry';
import {
  NO_OTHER_FIGURES,
  type OtherFigure,
  otherFigureOf,
  type OtherFigures,
} from '../topics/items/otherFigures';
import { type Draft, vehicleOf } from './draft';
import { entryOrBlank } from './entries';

const odometerFigure = rememberedLast((figure: number | null, unit: string): OtherFigure => ({
  place: 'details',
  label: 'Odometer',
  unit,
  readings: [],
  figures: [figure],
}));

function sourceIds(item: TemplateItem): string[] {
  return sourcesOf(item).flatMap((source) => (source.kind === 'item' ? source.itemId : []));
}

/** Every figure that some measure is judged by. Each stays the same object until it changes. */
const figureGathererOf = remembered((template: Template) => {
  const items = itemsOf(template);
  const ids = new Set(items.flatMap(sourceIds));
  const sources = items
    .filter(({ id }) => ids.has(id))
    .map((item) => ({
      id: item.id,
      read: remembered((answer: ItemEntry) => otherFigureOf(item, answer)),
    }));
  return (draft: Draft): OtherFigures => {
    const { odometer, odometerUnit, fields } = vehicleOf(draft);
    return {
      items: Object.fromEntries(
        sources.map(({ id, read }) => [id, read(entryOrBlank(draft.entries, `item:${id}`))]),
      ),
      odometer: odometerFigure(odometer, odometerUnit),
      modelYear: Number(fields.year.value) || undefined,
      drumAxles: entryOrBlank(draft.entries, 'facts').drumAxles,
    };
  };
});

/** Picks the figures that judge one item, as the same object until one of them changes. */
function figurePicker(item: TemplateItem): (all: OtherFigures) => OtherFigures {
  const kinds = new Set(sourcesOf(item).map(({ kind }) => kind));
  const byAxle = item.padAxles.length + item.rotorAxles.length > 0;
  if (kinds.size === 0 && !byAxle) return () => NO_OTHER_FIGURES;
  const ids = sourceIds(item);
  const gather = rememberedLast(
    (
      odometer: OtherFigures['odometer'],
      modelYear: OtherFigures['modelYear'],
      drumAxles: OtherFigures['drumAxles'],
      ...figures: (OtherFigure | undefined)[]
    ): OtherFigures => ({
      items: Object.fromEntries(ids.map((id, index) => [id, figures[index]])),
      odometer,
      modelYear,
      drumAxles,
    }),
  );
  return ({ items, odometer, modelYear, drumAxles }) =>
    gather(
      kinds.has('odometer') ? odometer : undefined,
      kinds.has('modelYear') ? modelYear : undefined,
      byAxle ? drumAxles : undefined,
      ...ids.map((id) => items[id]),
    );
}

/** A tap changes one answer, so every item that it does not bear on keeps its assessment. */
const assessorOf = remembered((item: TemplateItem) => ({
  subject: `item:${item.id}` as const,
  pick: figurePicker(item),
  assess: remembered((others: OtherFigures) =>
    remembered((answer: ItemEntry) => assessItem(item, answer, others)),
  ),
}));

export function itemAssessor(draft: Draft): (item: TemplateItem) => Assessment<DraftItemResult> {
  const all = figureGathererOf(draft.template)(draft);
  return (item) => {
    const { subject, pick, assess } = assessorOf(item);
    return assess(pick(all))(entryOrBlank(draft.entries, subject));
  };
}
