import { type Band, isOpen } from '../../basics/bands';
import { formatNumber, withUnit } from '../../basics/text/numbers';
import { dotted } from '../../basics/text/phrases';
import {
  boundsComparison,
  type Comparison,
  type Condition,
  type FigureSource,
  type MakersRule,
} from '../../templates/measureRules';
import {
  itemBehind,
  rangeFormat,
  relationFormat,
  type RuleFormat,
} from '../../templates/ruleChoices';
import type { TemplateItem } from '../../templates/template';
import { byReading, limitText } from './figureWords';
import { type Bands, closedBands, passingBand } from './grade';

type Say = (limit: number) => string;

const SOURCE_NAMES = {
  item: 'another measure',
  highest: 'its highest reading',
  odometer: 'the odometer',
  modelYear: 'the model year',
  own: 'this figure',
  compared: 'the comparison',
};
const MAKER_GIVES = { min: 'minimum', max: 'maximum', range: 'range', target: 'target' };

function inUnit({ unit }: { unit: string }): Say {
  return (limit) => withUnit(formatNumber(limit), unit);
}

/** Which of the other's readings serve: "Front", or "LF, RF: Front; LR, RR: Rear". */
export function pairingText(item: TemplateItem, source: FigureSource, all: TemplateItem[]): string {
  const theirs = itemBehind(source, all)?.readings ?? [];
  if (source.kind !== 'item' || theirs.length === 0) return '';
  const partner = (index: number): string => theirs[source.readings[index] ?? index] ?? '';
  if (item.readings.length === 0) return partner(0);
  if (item.readings.every((label, index) => label === partner(index))) return 'matching readings';
  return byReading(
    item.readings.map((label) => ({ label })),
    (_, index) => partner(index),
  );
}

function sourceText(item: TemplateItem, source: FigureSource, all: TemplateItem[]): string {
  const other = itemBehind(source, all);
  const pairing = pairingText(item, source, all);
  return other ? `“${other.label}”${pairing && ` (${pairing})`}` : SOURCE_NAMES[source.kind];
}

function insideText({ min, max }: Band, say: Say): string {
  if (min === null) return max === null ? '' : `${say(max)} or lower`;
  if (max === null) return `${say(min)} or higher`;
  return min === max ? say(min) : `${say(min)} to ${say(max)}`;
}

/** "passes at 75% or higher, fails under 60%, and is otherwise an advisory" */
function bandsText(stated: Bands, format: RuleFormat): string {
  const say = inUnit(format);
  const bands = closedBands(stated, format.decimals);
  const passing = passingBand(bands);
  const { min, max } = bands.failOutside;
  const fails = [min !== null && `under ${say(min)}`, max !== null && `over ${say(max)}`].filter(
    Boolean,
  );
  const clauses = [
    `passes at ${insideText(passing, say)}`,
    fails.length > 0 && `fails ${fails.join(' or ')}`,
    (passing.min !== min || passing.max !== max) && 'is otherwise an advisory',
  ].filter(Boolean);
  return `${clauses.slice(0, -1).join(', ')}, and ${clauses[clauses.length - 1]}`;
}

function comparisonText(item: TemplateItem, comparison: Comparison, all: TemplateItem[]): string {
  const base = sourceText(item, comparison.with, all);
  const own = item.readings.length > 1 ? 'Each reading' : 'This figure';
  const value = `${own} ${comparison.as === 'percent' ? 'as a percent of' : 'minus'} ${base}`;
  return isOpen(passingBand(comparison))
    ? `${value} ${boundsComparison(item) ? 'passes whenever it is valid' : 'has no limits yet, so it gives no result'}.`
    : `${value} ${bandsText(comparison, relationFormat(item, comparison.as))}.`;
}

/** Empty while one alternative has no range, since the condition then always holds. */
function conditionText(item: TemplateItem, { anyOf }: Condition, all: TemplateItem[]): string {
  if (anyOf.some(({ range }) => isOpen(range))) return '';
  const alternatives = anyOf.map(({ figure, range }) => {
    const say = figure.kind === 'modelYear' ? String : inUnit(rangeFormat(item, figure, all));
    return `${sourceText(item, figure, all)} is ${insideText(range, say)}`;
  });
  return `Valid only when ${alternatives.join(', or when ')}.`;
}

function makersText(item: TemplateItem, rule: MakersRule, hasTypical: boolean): string {
  const say = inUnit(relationFormat(item, rule.as));
  const past = (margin: number, over = margin): string => {
    if (over !== margin) return `more than ${say(margin)} under it or ${say(over)} over it`;
    if (margin < 0) return `from ${say(-margin)} short of it`;
    return margin === 0 ? 'anywhere past it' : `more than ${say(margin)} past it`;
  };
  const results = [
    rule.advisoryPast !== null && `is an advisory ${past(rule.advisoryPast, rule.advisoryOver)}`,
    rule.failPast === null ? 'never fails by it' : `fails ${past(rule.failPast)}`,
  ].filter(Boolean);
  const each = rule.perReading && item.readings.length > 1 ? 'reading' : 'vehicle';
  const replaces = hasTypical ? ', in place of the typical limit' : '';
  return `The inspector can type the maker’s ${MAKER_GIVES[rule.gives]} for each ${each}${replaces}. A figure ${results.join(', and ')}.`;
}

/** What a measure's rules will do in an inspection, a line for each. */
export function ruleLines(item: TemplateItem, all: TemplateItem[]): string[] {
  const { comparison, makersRule } = item;
  if (item.reference) return ['It prints with no result. Other measures can be judged by it.'];
  const hasTypical = !isOpen(passingBand(item));
  const unruled = !hasTypical && !comparison && !makersRule;
  return [
    unruled && 'With no limit, a figure is only recorded.',
    hasTypical && `A figure ${bandsText(item, item)}.`,
    comparison && comparisonText(item, comparison, all),
    makersRule && makersText(item, makersRule, hasTypical),
    comparison && (hasTypical || makersRule) && 'The worse result counts.',
    ...item.validWhen.map((condition) => conditionText(item, condition, all)),
  ].flatMap((line) => line || []);
}

/** The rules beyond fixed limits, in a few words. Empty when there are none. */
export function ruleTags(item: TemplateItem, all: TemplateItem[]): string {
  const base = item.comparison?.with;
  return dotted(
    item.reference && 'For reference only',
    base && `Against ${itemBehind(base, all)?.label ?? SOURCE_NAMES[base.kind]}`,
    item.makersRule && 'Maker’s limit',
    item.validWhen.length > 0 && 'Conditional',
  );
}

export function measureSummary(item: TemplateItem, all: TemplateItem[]): string {
  return (
    dotted(limitText(item, passingBand(closedBands(item, item.decimals))), ruleTags(item, all)) ||
    item.unit
  );
}
