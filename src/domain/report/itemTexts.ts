import { formatFigure, withUnit } from '../basics/text/numbers';
import { both } from '../basics/text/phrases';
import {
  asFineAs,
  byReading,
  failLimitText,
  limitText,
  readingsText,
} from '../topics/items/figureWords';
import { passingBand } from '../topics/items/grade';
import { isDraftItem, type ReportItem, type SignedItem } from './report';

// Only a row on the screen and an export show these, so a draft's are worded when they ask.

/** The figures and words together. */
export function measuredOf(item: ReportItem): string {
  if (!isDraftItem(item)) return item.measured;
  const { definition, answer, absentReadings, words, unit } = item;
  if (definition.kind === 'measure')
    return readingsText(definition, answer.figures, absentReadings);
  const figure = answer.figures[0] ?? null;
  return figure === null ? words : both(words, '; ', withUnit(formatFigure(figure), unit));
}

/** "Min 12.4 V"; empty with none. */
export function limitOf(item: ReportItem): string {
  if (!isDraftItem(item)) return item.limit;
  const format = asFineAs(item, item.answer.figures);
  return byReading(item.readings, (bands) => limitText(format, passingBand(bands)));
}

/** "Fails at 12 V or less"; empty with none. */
export function failLimitOf(item: ReportItem): string {
  if (!isDraftItem(item)) return item.failLimit;
  const format = asFineAs(item, item.answer.figures);
  return byReading(item.readings, (bands) => failLimitText(format, bands));
}

/** With all its texts, as signing stores them. */
export function inWords(item: ReportItem): SignedItem {
  return {
    ...item,
    measured: measuredOf(item),
    limit: limitOf(item),
    failLimit: failLimitOf(item),
  };
}
