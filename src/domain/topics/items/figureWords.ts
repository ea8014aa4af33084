import { formatFigure, formatNumber, withUnit } from '../../basics/text/numbers';
import type { TemplateItem } from '../../templates/template';
import { type GradedReading, overshoot, passingBand } from './grade';

export function figureText(item: TemplateItem, value: number): string {
  return withUnit(formatFigure(value, item.decimals), item.unit);
}

/** "Min 12.4 V", "Max 50 °F" or "13.5 to 14.9 V"; empty when there is no limit. */
export function limitText(item: TemplateItem, band = passingBand(item)): string {
  const { min, max } = band;
  if (min === null) return max === null ? '' : withUnit(`Max ${formatNumber(max)}`, item.unit);
  if (max === null) return withUnit(`Min ${formatNumber(min)}`, item.unit);
  return withUnit(`${formatNumber(min)} to ${formatNumber(max)}`, item.unit);
}

export function failLimitText({ failOutside: { min, max }, unit }: TemplateItem): string {
  if (min === null && max === null) return '';
  const ends = [
    min !== null && `under ${formatNumber(min)}`,
    max !== null && `over ${formatNumber(max)}`,
  ];
  return withUnit(`Fails ${ends.filter(Boolean).join(' or ')}`, unit);
}

/** A single figure, or every labelled reading followed by their spread. */
export function readingsText(item: TemplateItem, figures: (number | null)[]): string {
  const single = figures[0] ?? null;
  if (item.readings.length === 0) return single === null ? '' : figureText(item, single);
  const taken = figures.filter((figure) => figure !== null);
  if (taken.length === 0) return '';

  const readings = item.readings.map((label, index) => {
    const figure = figures[index] ?? null;
    return `${label}: ${figure === null ? 'not measured' : figureText(item, figure)}`;
  });
  const spread = figureText(item, Math.max(...taken) - Math.min(...taken));
  return readings.join(', ') + (taken.length > 1 ? `; spread ${spread}` : '');
}

/** "0.30 V below the limit."; empty for a figure inside it. */
export function overshootText(item: TemplateItem, { index, value }: GradedReading): string {
  const by = overshoot(item, value);
  if (by === 0) return '';
  const sentence = `${figureText(item, Math.abs(by))} ${by < 0 ? 'below' : 'above'} the limit.`;
  return item.readings[index] ? `${item.readings[index]}: ${sentence}` : sentence;
}
