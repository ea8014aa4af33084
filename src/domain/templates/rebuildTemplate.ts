import { readJson, soundFields } from '../basics/storedJson';
import { kindOf } from '../basics/subject';
import { UNIT_PAIRS, type UnitSystem } from '../basics/units';
import { convertTemplate } from './convertTemplate';
import { SURVEYED } from './surveys';
import {
  itemsOf,
  SURVEYS,
  type Template,
  type TemplateItem,
  templateItemSchema,
  templateSchema,
} from './template';
import { traitsOf } from './vehicleClasses';

function objectPattern(depth: number): string {
  return depth === 0 ? '\\{[^{}]*\\}' : `\\{(?:[^{}]|${objectPattern(depth - 1)})*\\}`;
}

/** Every object that nests no deeper than an item can, even inside another. */
const OBJECT_TEXT = new RegExp(`(?=(${objectPattern(3)}))`, 'g');

export function subjectsOfTemplate(template: Template): string[] {
  const { tires, brakes } = traitsOf(template);
  return [
    ...itemsOf(template).map(({ id }) => `item:${id}`),
    ...tires.map((wheel) => `tire:${wheel}`),
    ...brakes.map((wheel) => `brake:${wheel}`),
  ];
}

function unitsOf(items: TemplateItem[]): UnitSystem | undefined {
  const units = items.filter(({ fixedUnit }) => !fixedUnit).map(({ unit }) => unit);
  return (['us', 'metric'] as const).find((system) =>
    UNIT_PAIRS.some((pair) => units.includes(pair[system])),
  );
}

/**
 * A draft's damaged template, made again from the source that it names or else that best fits the
 * answers. Each item that can still be read keeps the limits and unit that it was frozen with.
 */
export function rebuildTemplate(
  damaged: string,
  answered: string[],
  sources: Template[],
  todaysUnits: UnitSystem,
): Template {
  const { id, name } = soundFields(templateSchema, damaged);
  const fit = (source: Template): number =>
    Number(source.id === id) +
    Number(source.name === name) +
    subjectsOfTemplate(source).filter((key) => answered.includes(key)).length /
      (answered.length + 1);
  const source = sources.reduce((best, other) => (fit(other) > fit(best) ? other : best));
  const survivors = [...damaged.matchAll(OBJECT_TEXT)].flatMap(
    ([, text = '']) => readJson(templateItemSchema, text) ?? [],
  );
  const template = convertTemplate(source, unitsOf(survivors) ?? todaysUnits);
  return {
    ...template,
    // The source may have dropped a survey since this draft took readings in it.
    surveys: SURVEYS.filter(
      (survey) =>
        template.surveys.includes(survey) ||
        answered.some((key) => kindOf(key) === SURVEYED[survey]),
    ),
    sections: template.sections.map((section) => ({
      ...section,
      items: section.items.map((item) => survivors.find((old) => old.id === item.id) ?? item),
    })),
  };
}
