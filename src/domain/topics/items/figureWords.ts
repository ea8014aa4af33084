import { type Band, isOpen, mapBand } from '../../basics/bands';
import {
  finestDecimals,
  formatFigure,
  formatNumber,
  roundTo,
  withUnit,
} from '../../basics/text/numbers';
import { both, dotted } from '../../basics/text/phrases';
import { type Wheel, WHEEL_NAMES } from '../../basics/wheels';
import type { TemplateItem } from '../../templates/template';
import { type Bands, type GradedReading, passingBand } from './grade';

export type Format = Pick<TemplateItem, 'unit' | 'decimals'>;

export function figureText({ unit, decimals }: Format, value: number): string {
  return withUnit(formatFigure(value, decimals), unit);
}

/** A minimum of 12.01 is there to shut out 12, and reads best that way. Null for any other band. */
function wholesShutOut({ decimals }: Format, band: Band): Band | null {
  if (decimals === 0 || isOpen(band)) return null;
  const wholes = mapBand(band, (limit, outward) => roundTo(limit + outward * 10 ** -decimals, 6));
  return Number.isInteger(wholes.min ?? 0) && Number.isInteger(wholes.max ?? 0) ? wholes : null;
}

/** "Over 3 mm" would be untrue of a minimum of 3.1 beside a figure of 3.05. */
export function asFineAs({ unit, decimals }: Format, figures: (number | null)[]): Format {
  return { unit, decimals: finestDecimals(figures, decimals) };
}

function endsText({ min, max }: Band, low: string, high: string, joiner: string): string {
  const from = min === null ? '' : `${low} ${formatNumber(min)}`;
  const to = max === null ? '' : `${high} ${formatNumber(max)}`;
  return both(from, joiner, to);
}

/** The ends as they were typed: "Min 12.4 V", "Max 50 °F" or "13.5 to 14.9 V"; empty with none. */
export function rangeText({ unit }: Format, band: Band): string {
  const { min, max } = band;
  if (isOpen(band)) return '';
  if (min === null || max === null) return withUnit(endsText(band, 'Min', 'Max', ''), unit);
  const from = min === max ? '' : `${formatNumber(min)} to `;
  return withUnit(from + formatNumber(max), unit);
}

/** The band's range, or "Over 3 mm" or "Under 2%" where that reads better. */
export function limitText(format: Format, band: Band): string {
  const wholes = wholesShutOut(format, band);
  if (!wholes) return rangeText(format, band);
  const under = wholes.min === null ? 'Under' : 'under';
  return withUnit(endsText(wholes, 'Over', under, ' and '), format.unit);
}

/** What lies outside the band: "under 12.6 or over 15.5 V", or "at 12 V or less". */
function outsideText(format: Format, band: Band): string {
  const wholes = wholesShutOut(format, band);
  if (!wholes) return withUnit(endsText(band, 'under', 'over', ' or '), format.unit);
  const from = (end: number | null, onward: string): string =>
    end === null ? '' : `${withUnit(formatNumber(end), format.unit)} or ${onward}`;
  return `at ${both(from(wholes.min, 'less'), ', or ', from(wholes.max, 'more'))}`;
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

/** A label as the buyer reads it: the trade's "LF" is spelled out. */
export function readingName(label: string): string {
  return label.replace(/\b[LR][FR]\b/g, (corner) => WHEEL_NAMES[corner.toLowerCase() as Wheel]);
}

/** One text where the readings agree, or else "LF, RF: Min 28 psi; LR, RR: Min 55 psi". */
export function byReading<Reading extends { label: string }>(
  readings: Reading[],
  textOf: (reading: Reading, index: number) => string,
): string {
  if (readings.length === 1) return textOf(readings[0]!, 0);
  const texts = readings.map(textOf);
  const first = texts[0] ?? '';
  if (texts.every((text) => text === first)) return first;
  const labels = (text: string): string =>
    readings.flatMap(({ label }, index) => (texts[index] === text ? label : [])).join(', ');
  return [...new Set(texts)].flatMap((text) => (text ? `${labels(text)}: ${text}` : [])).join('; ');
}

/** A spread means something among three or more like readings that are judged each by itself. */
function spreadText(item: TemplateItem, taken: number[]): string {
  const spread = Math.max(...taken) - Math.min(...taken);
  const telling = taken.length > 2 && spread > 0 && !item.reference && !item.comparison;
  return telling ? `; spread ${figureText(item, spread)}` : '';
}

/** The spread that a `readingsText` ends with, if any. */
export function spreadIn(measured: string): string {
  return /; (spread [^;]+)$/.exec(measured)?.[1] ?? '';
}

function takenText(item: TemplateItem, figure: number): string {
  return figure === 0 && item.zeroIsNone ? 'None' : figureText(item, figure);
}

/** A single figure, or every labelled reading. */
export function readingsText(
  item: TemplateItem,
  figures: (number | null)[],
  absent: string[] = [],
): string {
  const single = figures[0] ?? null;
  if (item.readings.length === 0) return single === null ? '' : takenText(item, single);
  const taken = figures.filter((figure) => figure !== null);
  if (taken.length === 0) return '';

  const readings = item.readings.map((label, index) => {
    if (absent.includes(label)) return '';
    const figure = figures[index] ?? null;
    return `${readingName(label)}: ${figure === null ? 'not measured' : takenText(item, figure)}`;
  });
  return readings.filter(Boolean).join(', ') + spreadText(item, taken);
}

export function labelled({ label }: GradedReading, text: string): string {
  return label && text ? `${readingName(label)}: ${text}` : text;
}

/** The ends of the passing band, as the words name them. */
export function namedEnds(format: Format, bands: Bands): Band {
  const band = passingBand(bands);
  return wholesShutOut(format, band) ?? band;
}
