import { joined } from '../basics/lists';
import { keeper, remembered } from '../basics/remembered';
import { sourcesOf } from '../templates/measureRules';
import { outlineOf } from '../templates/outline';
import type { Template, TemplateItem } from '../templates/template';
import {
  NO_OTHER_FIGURES,
  type OtherFigure,
  otherFigureOf,
  type OtherFigures,
} from '../topics/items/otherFigures';
import { type Draft, vehicleOf } from './draft';
import { entryOrBlank } from './entries';

function hasSources({ comparison, validWhen }: TemplateItem): boolean {
  return comparison !== null || validWhen.length > 0;
}

const sourceItemsOf = remembered((template: Template) => {
  const { measures } = outlineOf(template);
  const sources = joined(measures.filter(hasSources).map(sourcesOf));
  const ids = new Set(sources.map((source) => source.kind === 'item' && source.itemId));
  return measures.filter(({ id }) => ids.has(id));
});

const keepFigure = keeper();
const keepOdometer = keeper();
const keepAll = keeper();

/** Every figure that some measure is judged by. It and each of them stay the same object until they change. */
export function judgingFigures(draft: Draft): OtherFigures {
  const { template, entries } = draft;
  const { odometer: shown, odometerUnit: unit, fields } = vehicleOf(draft);
  const odometer = keepOdometer(template, [shown, unit], (): OtherFigure => ({
    place: 'details',
    label: 'Odometer',
    unit,
    readings: [],
    figures: [shown],
  }));
  const modelYear = Number(fields.year.value) || undefined;
  const { drumAxles } = entryOrBlank(entries, 'facts');
  const sources = sourceItemsOf(template);
  const figures = sources.map((item) => {
    const answer = entryOrBlank(entries, `item:${item.id}`);
    return keepFigure(item, [answer], () => otherFigureOf(item, answer));
  });
  return keepAll(template, [odometer, modelYear, drumAxles, ...figures], () => ({
    items: Object.fromEntries(sources.map(({ id }, index) => [id, figures[index]])),
    odometer,
    modelYear,
    drumAxles,
  }));
}

/** Those of them that judge one item. */
export function figuresJudging(item: TemplateItem, all: OtherFigures): OtherFigures {
  if (item.kind !== 'measure') return NO_OTHER_FIGURES;
  const byAxle = item.padAxles.length + item.rotorAxles.length > 0;
  if (!byAxle && !hasSources(item)) return NO_OTHER_FIGURES;
  const picked: OtherFigures = { items: {}, drumAxles: byAxle ? all.drumAxles : undefined };
  for (const source of sourcesOf(item)) {
    if (source.kind === 'item') picked.items[source.itemId] = all.items[source.itemId];
    else if (source.kind === 'odometer') picked.odometer = all.odometer;
    else if (source.kind === 'modelYear') picked.modelYear = all.modelYear;
  }
  return picked;
}

/** For two picks of the same item. */
export function sameFigures(one: OtherFigures, other: OtherFigures): boolean {
  return (
    one === other ||
    (one.odometer === other.odometer &&
      one.modelYear === other.modelYear &&
      one.drumAxles === other.drumAxles &&
      Object.keys(one.items).every((id) => one.items[id] === other.items[id]))
  );
}
