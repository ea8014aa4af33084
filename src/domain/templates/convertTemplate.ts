import type { Band } from '../basics/bands';
import { roundTo } from '../basics/text/numbers';
import { ONE_WAY_PAIRS, UNIT_PAIRS, type UnitSystem } from '../basics/units';
import type { Template, TemplateItem } from './template';

function convertItem(item: TemplateItem, system: UnitSystem): TemplateItem {
  const from = system === 'us' ? 'metric' : 'us';
  const pairs = system === 'metric' ? [...UNIT_PAIRS, ...ONE_WAY_PAIRS] : UNIT_PAIRS;
  const pair = pairs.find((units) => units[from] === item.unit);
  if (!pair || item.fixedUnit) return item;

  const convert = (value: number | null): number | null => {
    if (value === null) return null;
    const exact =
      system === 'metric' ? (value - pair.offset) * pair.factor : value / pair.factor + pair.offset;
    return roundTo(exact, item.decimals);
  };
  const convertBand = ({ min, max }: Band): Band => ({ min: convert(min), max: convert(max) });
  return {
    ...item,
    unit: pair[system],
    fixedUnit: ONE_WAY_PAIRS.includes(pair),
    plausible: convertBand(item.plausible),
    pass: convertBand(item.pass),
    failOutside: convertBand(item.failOutside),
  };
}

/** Done once, when an inspection starts, so that it grades against the limits it prints. */
export function convertTemplate(template: Template, system: UnitSystem): Template {
  return {
    ...template,
    sections: template.sections.map((section) => ({
      ...section,
      items: section.items.map((item) => convertItem(item, system)),
    })),
  };
}
