import type { ReportItem } from '../../domain/report/report';
import { t } from '../../i18n';
import { blankReading, type Row, sentences, subjectRows } from './columns';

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
      typical_limit: item.limit,
      fail_limit: item.failLimit,
      detail: sentences(
        item.inspectorsCall && t('files.csv.inspectorsCall'),
        reason && t('files.csv.skipped', { reason }),
      ),
    },
    item.readings.map(({ label, figure }) => ({
      reading: label,
      figure,
      ...(needsFigures && figure === null && blankReading(item)),
    })),
  );
}
