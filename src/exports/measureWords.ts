import { isOpen } from '../domain/basics/bands';
import { both, midSentence } from '../domain/basics/text/phrases';
import { failLimitOf, limitOf, measuredOf } from '../domain/report/itemTexts';
import type { ReportItem } from '../domain/report/report';
import {
  byReading,
  failLimitText,
  limitText,
  rangeText,
  readingName,
} from '../domain/topics/items/figureWords';
import { type GradedReading, isFault, passingBand } from '../domain/topics/items/grade';
import { t } from '../i18n';

/** Each is empty where it has nothing to say. */
interface LimitWords {
  typical: string;
  /** As typed by the inspector. */
  makers: string;
  /** Where a margin sets it apart from the maker's figure. */
  passes: string;
  fails: string;
  /** Said of a pass by the typical limit, where the maker's could have replaced it. */
  noMakers: string;
}

function hasMakersLimit({ makersLimit }: GradedReading): boolean {
  return !isOpen(makersLimit);
}

/** What every export says of an item's limits, or of those of some of its readings. */
export function limitWords(item: ReportItem, some = item.readings): LimitWords {
  const readings = some.map((reading) => ({ ...reading, label: readingName(reading.label) }));
  const passing = (reading: GradedReading): string => limitText(item, passingBand(reading));
  const failing = (reading: GradedReading): string => failLimitText(item, reading);
  const typed = (reading: GradedReading): string => rangeText(item, reading.makersLimit);
  // A limit that all readings share keeps the words that it was signed with.
  const shared = (textOf: typeof passing, words: string): typeof passing =>
    new Set(item.readings.map(textOf)).size === 1 ? () => words : textOf;
  const typical = shared(passing, limitOf(item));
  const takesMakers = item.makersLimit !== null && item.outcome !== 'na';
  return {
    typical: byReading(readings, (reading) => (hasMakersLimit(reading) ? '' : typical(reading))),
    makers: byReading(readings, typed),
    passes: byReading(readings, (reading) => {
      const limit = passing(reading);
      return hasMakersLimit(reading) && limit && limit !== typed(reading)
        ? t('report.limits.passes', { limit })
        : '';
    }),
    fails: byReading(readings, shared(failing, failLimitOf(item))),
    noMakers: byReading(readings, (reading) =>
      takesMakers && reading.grade === 'pass' && !hasMakersLimit(reading)
        ? t('report.limits.noMakers')
        : '',
    ),
  };
}

/** Each limit that held, under the name of whose it is. */
export function namedLimits(item: ReportItem): { name: string; limit: string }[] {
  const { makers, typical } = limitWords(item);
  // One that follows from this vehicle's own figures is not typical of others.
  const compared = item.readings.some(({ base }) => base !== null);
  return [
    { name: t('report.limits.makers'), limit: makers },
    { name: t(`report.limits.${compared ? 'compared' : 'typical'}`), limit: typical },
  ].filter(({ limit }) => limit);
}

/** "430 A, 57% of the 750 A rating". Of several readings, the one that decides shows its working. */
export function measuredWithWorking(item: ReportItem): string {
  return both(measuredOf(item), item.readings[0]?.label ? '; ' : ', ', item.working);
}

/** A fixed limit can fault a figure whose comparison could not be made. */
export function whyUngradedText(item: ReportItem, readings = item.readings): string {
  const reason = midSentence(item.whyUngraded);
  if (!reason) return '';
  if (readings.some(({ grade }) => grade === 'ungraded'))
    return t('report.limits.notGraded', { reason });
  const uncompared = readings.some(
    (reading) => isFault(reading.grade) && !reading.working && !hasMakersLimit(reading),
  );
  return uncompared ? t('report.limits.notCompared', { reason }) : '';
}
