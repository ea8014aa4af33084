import { dotted } from '../../domain/basics/text/phrases';
import type { ReportItem } from '../../domain/report/report';
import { presentReadings } from '../../domain/topics/items/assessItem';
import type { GradedReading } from '../../domain/topics/items/grade';
import { t } from '../../i18n';
import { limitWords, whyUngradedText } from '../measureWords';
import { blankReading, type Row, sentences, subjectRows } from './columns';

function readingCells(item: ReportItem, reading: GradedReading): Row {
  const { typical, makers, passes, fails, noMakers } = limitWords(item, [reading]);
  return {
    reading: reading.label,
    figure: reading.figure,
    typical_limit: typical,
    fail_limit: fails,
    makers_limit: makers,
    working: reading.working,
    grading_note: dotted(whyUngradedText(item, [reading]), passes, noMakers),
  };
}

export function itemRows(item: ReportItem): Row[] {
  const { kind, outcome, skipReason: reason } = item;
  const needsFigures = kind === 'measure' && outcome !== 'na';
  return subjectRows(
    item,
    {
      type: 'item',
      result: t(`findings.outcome.${outcome}`),
      unit: item.unit,
      text: item.words,
      detail: sentences(
        item.inspectorsCall && t('files.csv.inspectorsCall'),
        reason && t('files.csv.skipped', { reason }),
      ),
    },
    presentReadings(item).map((reading) => ({
      ...readingCells(item, reading),
      ...(needsFigures && reading.figure === null && blankReading(item)),
    })),
  );
}
