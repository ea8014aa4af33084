import { fluidText, gradeFluid } from '../../domain/items/fluids';
import type { ReportItem } from '../../domain/items/reportItem';
import { t } from '../../i18n';
import { blankReading, type Row, sentences, subjectRows } from './columns';

function measureReadings(item: ReportItem): Row[] {
  const { definition, answer, outcome, limit, failLimit } = item;
  const labels = definition.readings.length > 0 ? definition.readings : [''];
  return labels.map((reading, index) => {
    const figure = answer.figures[index] ?? null;
    return {
      reading,
      figure,
      unit: definition.unit,
      typical_limit: limit,
      fail_limit: failLimit,
      ...(figure === null && outcome !== 'na' && blankReading(item)),
    };
  });
}

function wordsOf({ definition: { kind }, answer }: ReportItem): string {
  if (kind === 'fluid') return gradeFluid(answer) ? fluidText(answer) : '';
  return kind === 'text' ? answer.text.trim() : '';
}

/** Any item may carry one optional figure, in a unit of the inspector's own. */
function otherReading(item: ReportItem): Row {
  const figure = item.answer.figures[0] ?? null;
  return {
    figure,
    unit: figure === null ? '' : item.answer.figureUnit.trim(),
    text: wordsOf(item),
  };
}

export function itemRows(item: ReportItem): Row[] {
  const reason = item.outcome === 'notInspected' && item.answer.skipReason.trim();
  return subjectRows(
    item,
    {
      type: 'item',
      result: t(`findings.outcome.${item.outcome}`),
      detail: sentences(
        item.inspectorsCall && t('files.csv.inspectorsCall'),
        reason && t('files.csv.skipped', { reason }),
      ),
    },
    item.definition.kind === 'measure' ? measureReadings(item) : [otherReading(item)],
  );
}
