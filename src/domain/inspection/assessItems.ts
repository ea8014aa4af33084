import type { Assessment } from '../basics/assessment';
import { keeperOfParts, remembered, rememberedLast } from '../basics/remembered';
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

type Gather = (
  odometer: OtherFigures['odometer'],
  modelYear: OtherFigures['modelYear'],
  drumAxles: OtherFigures['drumAxles'],
  ...figures: (OtherFigure | undefined)[]
) => OtherFigures;

function gathererOf(ids: string[]): Gather {
  return rememberedLast<Parameters<Gather>, OtherFigures>(
    (odometer, modelYear, drumAxles, ...figures) => ({
      items: Object.fromEntries(ids.map((id, index) => [id, figures[index]])),
      odometer,
      modelYear,
      drumAxles,
    }),
  );
}

/** Every figure that some measure is judged by. It and each of them stay the same object until they change. */
const figureGathererOf = remembered((template: Template) => {
  const items = itemsOf(template);
  const ids = new Set(items.flatMap(sourceIds));
  const sources = items
    .filter(({ id }) => ids.has(id))
    .map((item) => ({
      id: item.id,
      read: remembered((answer: ItemEntry) => otherFigureOf(item, answer)),
    }));
  const gather = gathererOf(sources.map(({ id }) => id));
  return (draft: Draft): OtherFigures => {
    const { odometer, odometerUnit, fields } = vehicleOf(draft);
    return gather(
      odometerFigure(odometer, odometerUnit),
      Number(fields.year.value) || undefined,
      entryOrBlank(draft.entries, 'facts').drumAxles,
      ...sources.map(({ id, read }) => read(entryOrBlank(draft.entries, `item:${id}`))),
    );
  };
});

/** Picks the figures that judge one item, as the same object until one of them changes. */
function figurePicker(item: TemplateItem): (all: OtherFigures) => OtherFigures {
  const kinds = new Set(sourcesOf(item).map(({ kind }) => kind));
  const byAxle = item.padAxles.length + item.rotorAxles.length > 0;
  if (kinds.size === 0 && !byAxle) return () => NO_OTHER_FIGURES;
  const ids = sourceIds(item);
  const gather = gathererOf(ids);
  return ({ items, odometer, modelYear, drumAxles }) =>
    gather(
      kinds.has('odometer') ? odometer : undefined,
      kinds.has('modelYear') ? modelYear : undefined,
      byAxle ? drumAxles : undefined,
      ...ids.map((id) => items[id]),
    );
}

type ItemAssessor = (item: TemplateItem, answer: ItemEntry) => Assessment<DraftItemResult>;

const pickerOf = remembered(figurePicker);

/** A tap changes one answer, so every item that it does not bear on keeps its assessment. */
const assessorOf = remembered(() => {
  const keep = keeperOfParts();
  return rememberedLast((all: OtherFigures): ItemAssessor => (item, answer) => {
    const others = item.kind === 'measure' ? pickerOf(item)(all) : NO_OTHER_FIGURES;
    return keep(item.id, [item, answer, others], () => assessItem(item, answer, others));
  });
});

/** The same function until a figure that judges some measure changes. */
export function answerAssessor(draft: Draft): ItemAssessor {
  return assessorOf(draft.template)(figureGathererOf(draft.template)(draft));
}

export function itemAssessor(draft: Draft): (item: TemplateItem) => Assessment<DraftItemResult> {
  const assess = answerAssessor(draft);
  return (item) => assess(item, entryOrBlank(draft.entries, `item:${item.id}`));
}
