import { type Band, mapBand } from '../basics/bands';
import { roundTo } from '../basics/text/numbers';
import { convertFigure, ONE_WAY_PAIRS, UNIT_PAIRS, type UnitSystem } from '../basics/units';
import type { Relation, Requirement } from './measureRules';
import { itemsOf, type Template, type TemplateItem } from './template';

/** How one item's figures go into the other system, rounded to its decimals. */
interface Converter extends Pick<TemplateItem, 'unit' | 'fixedUnit'> {
  figure(value: number): number;
  /** A difference takes no offset, and a percentage has no unit. */
  margin(as: Relation | undefined): (value: number) => number;
}

const unchanged = (value: number): number => value;

export function converterFor(
  { unit, fixedUnit, decimals }: TemplateItem,
  system: UnitSystem,
): Converter {
  const pairs = system === 'metric' ? [...UNIT_PAIRS, ...ONE_WAY_PAIRS] : UNIT_PAIRS;
  const pair = pairs.find((units) => units[system === 'us' ? 'metric' : 'us'] === unit);
  if (!pair || fixedUnit) return { unit, fixedUnit, figure: unchanged, margin: () => unchanged };
  const exact = (value: number): number => convertFigure(value, unit, pair[system]);
  return {
    unit: pair[system],
    fixedUnit: ONE_WAY_PAIRS.includes(pair),
    figure: (value) => roundTo(exact(value), decimals),
    margin: (as) =>
      as === 'difference' ? (value) => roundTo(exact(value) - exact(0), decimals) : unchanged,
  };
}

function convertItem(
  item: TemplateItem,
  system: UnitSystem,
  all: Map<string, TemplateItem>,
): TemplateItem {
  const { comparison, makersRule } = item;
  const { figure, margin, ...unit } = converterFor(item, system);
  const compared = (band: Band): Band => mapBand(band, margin(comparison?.as));
  const pastMaker = (by: number | null): number | null => by && margin(makersRule?.as)(by);
  const convertRange = ({ figure: source, range }: Requirement): Band => {
    if (source.kind === 'own') return mapBand(range, figure);
    if (source.kind === 'compared') return compared(range);
    const other = source.kind === 'item' && all.get(source.itemId);
    return other ? mapBand(range, converterFor(other, system).figure) : range;
  };
  return {
    ...item,
    ...unit,
    plausible: mapBand(item.plausible, figure),
    pass: mapBand(item.pass, figure),
    failOutside: mapBand(item.failOutside, figure),
    comparison: comparison && {
      ...comparison,
      pass: compared(comparison.pass),
      failOutside: compared(comparison.failOutside),
    },
    validWhen: item.validWhen.map(({ anyOf, otherwise }) => ({
      anyOf: anyOf.map((requirement) => ({ ...requirement, range: convertRange(requirement) })),
      otherwise,
    })),
    makersRule: makersRule && {
      ...makersRule,
      advisoryPast: pastMaker(makersRule.advisoryPast),
      failPast: pastMaker(makersRule.failPast),
      advisoryOver: pastMaker(makersRule.advisoryOver ?? null) ?? undefined,
    },
  };
}

/** Done once, when an inspection starts, so that it grades against the limits it prints. */
export function convertTemplate(template: Template, system: UnitSystem): Template {
  const all = new Map(itemsOf(template).map((item) => [item.id, item]));
  return {
    ...template,
    sections: template.sections.map((section) => ({
      ...section,
      items: section.items.map((item) => convertItem(item, system, all)),
    })),
  };
}
