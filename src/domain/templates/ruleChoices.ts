import { OPEN_BAND } from '../basics/bands';
import { ONE_WAY_PAIRS, UNIT_PAIRS, unitSystemSchema } from '../basics/units';
import { converterFor } from './convertTemplate';
import type { Comparison, FigureSource, MakersRule, Relation, Requirement } from './measureRules';
import type { TemplateItem } from './template';

export type ItemSource = Extract<FigureSource, { kind: 'item' }>;

export function sameWord(one: string, other: string): boolean {
  return one.toLowerCase() === other.toLowerCase();
}

export function convertible(one: string, other: string): boolean {
  return (
    sameWord(one, other) ||
    [...UNIT_PAIRS, ...ONE_WAY_PAIRS].some(({ us, metric }) =>
      [one, other].every((unit) => unit === us || unit === metric),
    )
  );
}

/** In either system, since an inspection may convert one of the two and not the other. */
export function comparable(one: TemplateItem, other: TemplateItem): boolean {
  return unitSystemSchema.options.every((system) =>
    convertible(converterFor(one, system).unit, converterFor(other, system).unit),
  );
}

/** A percentage of a temperature would grade differently in °F and °C. */
export function relationsFor({ unit }: TemplateItem): [Relation, ...Relation[]] {
  return convertible(unit, '°F') ? ['difference'] : ['percent', 'difference'];
}

/** What it can be compared with, other measures aside. */
export function fixedBasesFor(item: TemplateItem): Comparison['with'][] {
  return [
    ...(item.readings.length > 1 ? [{ kind: 'highest' } as const] : []),
    ...(['mi', 'km'].includes(item.unit) ? [{ kind: 'odometer' } as const] : []),
  ];
}

/** A single figure is one reading with no label. */
export function readingsOf({ readings }: TemplateItem): string[] {
  return readings.length > 0 ? readings : [''];
}

/** Pairs readings by label, or else spreads them evenly: four tires over Front and Rear. */
function sourceFor(item: TemplateItem, other: TemplateItem): ItemSource {
  const readings = readingsOf(item).map((label, index, own) => {
    const namesake = other.readings.findIndex((one) => sameWord(one, label));
    return namesake >= 0 ? namesake : Math.floor((index * other.readings.length) / own.length);
  });
  return { kind: 'item', itemId: other.id, readings: other.readings.length > 0 ? readings : [] };
}

function otherMeasures(item: TemplateItem, all: TemplateItem[]): TemplateItem[] {
  return all.filter(({ id, kind }) => kind === 'measure' && id !== item.id);
}

export function comparisonChoices(item: TemplateItem, all: TemplateItem[]): Comparison['with'][] {
  const others = otherMeasures(item, all).filter((other) => comparable(item, other));
  return [...fixedBasesFor(item), ...others.map((other) => sourceFor(item, other))];
}

export function conditionChoices(item: TemplateItem, all: TemplateItem[]): Requirement['figure'][] {
  return [
    { kind: 'modelYear' },
    { kind: 'odometer' },
    { kind: 'own' },
    ...(item.comparison ? [{ kind: 'compared' } as const] : []),
    ...otherMeasures(item, all).map((other) => sourceFor(item, other)),
  ];
}

export function itemBehind(source: FigureSource, all: TemplateItem[]): TemplateItem | undefined {
  return source.kind === 'item' ? all.find(({ id }) => id === source.itemId) : undefined;
}

export function keyOfSource(source: FigureSource): string {
  return source.kind === 'item' ? `item:${source.itemId}` : source.kind;
}

export type RuleFormat = Pick<TemplateItem, 'unit' | 'decimals'>;

export function relationFormat(item: TemplateItem, as: Relation | undefined): RuleFormat {
  return as === 'percent' ? { unit: '%', decimals: 2 } : item;
}

/** What a condition's range is written in. */
export function rangeFormat(
  item: TemplateItem,
  source: FigureSource,
  all: TemplateItem[],
): RuleFormat {
  if (source.kind === 'own') return item;
  if (source.kind === 'compared') return relationFormat(item, item.comparison?.as);
  return itemBehind(source, all) ?? { unit: '', decimals: 0 };
}

const NO_LIMITS = { pass: OPEN_BAND, failOutside: OPEN_BAND };

/** The limits stay when only the other figure changes. */
export function comparedWith(item: TemplateItem, base: Comparison['with']): Comparison {
  const { comparison } = item;
  if (comparison && keyOfSource(comparison.with) === keyOfSource(base)) return comparison;
  const as = base.kind === 'odometer' ? 'difference' : relationsFor(item)[0];
  return { as, ...NO_LIMITS, ...comparison, with: base, name: '' };
}

/** Limits in percent mean nothing as a difference, so they start again. */
export function comparedAs(comparison: Comparison, as: Relation): Comparison {
  return { ...comparison, ...NO_LIMITS, as };
}

export type Grading = Pick<
  TemplateItem,
  'reference' | 'pass' | 'failOutside' | 'comparison' | 'validWhen' | 'makersRule'
>;

export function gradingOf(item: TemplateItem): Grading {
  const { pass, failOutside, comparison, validWhen, makersRule } = item;
  return { reference: false, pass, failOutside, comparison, validWhen, makersRule };
}

export const FOR_REFERENCE: Grading = {
  ...NO_LIMITS,
  reference: true,
  comparison: null,
  validWhen: [],
  makersRule: null,
};

/** Any figure past the maker's is an advisory, in whatever terms the margins are given. */
export const FIRST_MARGINS = { advisoryPast: 0, failPast: null };

/** The maker gives the same ends as the typical limits have. */
export function firstMakersRule({ pass }: TemplateItem): MakersRule {
  const withMax = pass.min === null ? 'max' : 'range';
  const gives = pass.max === null ? 'min' : withMax;
  return { gives, perReading: false, as: 'difference', ...FIRST_MARGINS };
}

/** The editor has one advisory margin, so a new one holds on both sides of the maker's figure. */
export function patchMakersRule(rule: MakersRule, fields: Partial<MakersRule>): MakersRule {
  const patched = { ...rule, ...fields };
  const sameTerms = (['gives', 'as', 'advisoryPast'] as const).every(
    (key) => patched[key] === rule[key],
  );
  return sameTerms ? patched : { ...patched, advisoryOver: undefined };
}
