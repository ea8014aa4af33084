import { type Band, isOpen } from '../../basics/bands';
import { formatFigure, formatNumber, roundTo, withUnit } from '../../basics/text/numbers';
import { dotted, midSentence } from '../../basics/text/phrases';
import type { TemplateItem } from '../../templates/template';
import { type Bands, type GradedReading, overshoot, passingBand } from './grade';

type Format = Pick<TemplateItem, 'unit' | 'decimals'>;

export function figureText({ unit, decimals }: Format, value: number): string {
  return withUnit(formatFigure(value, decimals), unit);
}

/** A minimum of 12.01 is there to shut out 12, and reads best that way. */
function wholeJustUnder({ decimals }: Format, min: number | null): string {
  const under = min === null || decimals === 0 ? NaN : roundTo(min - 10 ** -decimals, 6);
  return Number.isInteger(under) ? formatNumber(under) : '';
}

/** "Min 12.4 V", "Over 3 mm", "Max 50 °F" or "13.5 to 14.9 V"; empty when there is no limit. */
export function limitText(format: Format, { min, max }: Band): string {
  const { unit } = format;
  if (min === null) return max === null ? '' : withUnit(`Max ${formatNumber(max)}`, unit);
  if (min === max) return withUnit(formatNumber(min), unit);
  if (max !== null) return withUnit(`${formatNumber(min)} to ${formatNumber(max)}`, unit);
  const shutOut = wholeJustUnder(format, min);
  return withUnit(shutOut ? `Over ${shutOut}` : `Min ${formatNumber(min)}`, unit);
}

/** What lies outside the band: "under 12.6 or over 15.5 V", or "at 12 V or less". */
export function outsideText(format: Format, { min, max }: Band): string {
  const shutOut = max === null && wholeJustUnder(format, min);
  if (shutOut) return `at ${withUnit(shutOut, format.unit)} or less`;
  const ends = [
    min !== null && `under ${formatNumber(min)}`,
    max !== null && `over ${formatNumber(max)}`,
  ];
  return withUnit(ends.filter(Boolean).join(' or '), format.unit);
}

export function failLimitText(format: Format, { failOutside }: Bands): string {
  return isOpen(failOutside) ? '' : `Fails ${outsideText(format, failOutside)}`;
}

/** "Advisory under 563 A · Fails under 450 A"; an end with no room for an advisory names none. */
export function bandsText(format: Format, bands: Bands): string {
  const passing = passingBand(bands);
  const end = (name: keyof Band): number | null =>
    passing[name] === bands.failOutside[name] ? null : passing[name];
  const advisory = { min: end('min'), max: end('max') };
  return dotted(
    !isOpen(advisory) && `Advisory ${outsideText(format, advisory)}`,
    failLimitText(format, bands),
  );
}

/** One text where the readings agree, or else "LF, RF: Min 28 psi; LR, RR: Min 55 psi". */
export function byReading<Reading extends { label: string }>(
  readings: Reading[],
  textOf: (reading: Reading, index: number) => string,
): string {
  const texts = readings.map(textOf);
  const distinct = [...new Set(texts)];
  if (distinct.length <= 1) return distinct.join('');
  const labels = (text: string): string =>
    readings.flatMap(({ label }, index) => (texts[index] === text ? label : [])).join(', ');
  return distinct.flatMap((text) => (text ? `${labels(text)}: ${text}` : [])).join('; ');
}

/** A spread means something among three or more like readings that are judged each by itself. */
function spreadText(item: TemplateItem, taken: number[]): string {
  const spread = Math.max(...taken) - Math.min(...taken);
  const telling = taken.length > 2 && spread > 0 && !item.reference && !item.comparison;
  return telling ? `; spread ${figureText(item, spread)}` : '';
}

/** A single figure, or every labelled reading. */
export function readingsText(item: TemplateItem, figures: (number | null)[]): string {
  const single = figures[0] ?? null;
  if (item.readings.length === 0) return single === null ? '' : figureText(item, single);
  const taken = figures.filter((figure) => figure !== null);
  if (taken.length === 0) return '';

  const readings = item.readings.map((label, index) => {
    const figure = figures[index] ?? null;
    return `${label}: ${figure === null ? 'not measured' : figureText(item, figure)}`;
  });
  return readings.join(', ') + spreadText(item, taken);
}

export function labelled({ label }: GradedReading, text: string): string {
  return label && text ? `${label}: ${text}` : text;
}

/** "0.30 V below the limit."; empty for a figure inside it. */
export function overshootText(format: Format, reading: GradedReading): string {
  const by = overshoot(reading);
  if (by === 0) return '';
  return labelled(
    reading,
    `${figureText(format, Math.abs(by))} ${by < 0 ? 'below' : 'above'} the limit.`,
  );
}

/** "under the 12.4 V limit". A count, or a unit that is a word, reads "over the limit of 9 years". */
function pastLimitText(format: Format, { min, max }: Band, low: boolean): string {
  const shutOut = low && wholeJustUnder(format, min);
  const side = shutOut ? 'at or under' : low ? 'under' : 'over';
  const limit = withUnit(shutOut || formatFigure(low ? min : max), format.unit);
  return /^$|[\p{Ll}(]{4}/u.test(format.unit)
    ? `${side} the limit of ${limit}`
    : `${side} the ${limit} limit`;
}

/** "LR 41 psi, 63% of the 65 psi placard", or with no working "11.6 V, under the 12.4 V limit". */
export function problemText(format: Format, reading: GradedReading, working: string): string {
  const low = overshoot(reading) < 0;
  // A vent "9 °F below the air" would read as good news.
  const only = working.includes(low ? ' above ' : ' below ') ? 'only ' : '';
  const why = working ? only + working : pastLimitText(format, passingBand(reading), low);
  return `${midSentence(reading.label)} ${figureText(format, reading.figure ?? 0)}, ${why}`.trim();
}
