import { z } from 'zod';
import type { Band, Template, TemplateItem } from '../templates/template';
import { roundTo } from '../text/numbers';

export const unitSystemSchema = z.enum(['us', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** metric = (us - offset) × factor */
const UNIT_PAIRS = [
  { us: 'mi', metric: 'km', factor: 1.609344, offset: 0 },
  { us: 'mph', metric: 'km/h', factor: 1.609344, offset: 0 },
  { us: 'Wh/mi', metric: 'Wh/km', factor: 1 / 1.609344, offset: 0 },
  { us: '°F', metric: '°C', factor: 5 / 9, offset: 32 },
  { us: 'Δ°F', metric: 'Δ°C', factor: 5 / 9, offset: 0 },
  { us: 'psi', metric: 'kPa', factor: 6.894757, offset: 0 },
  { us: 'lb', metric: 'kg', factor: 0.45359237, offset: 0 },
];

function convertItem(item: TemplateItem, system: UnitSystem): TemplateItem {
  const from = system === 'us' ? 'metric' : 'us';
  const pair = UNIT_PAIRS.find((units) => units[from] === item.unit);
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
