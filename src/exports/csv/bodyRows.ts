import { drawingOf } from '../../domain/drawings/drawings';
import type { ReportPaint, ReportPanel, ReportPin } from '../../domain/report/report';
import { PIN_TYPE_NAMES } from '../../domain/topics/pins/pinEntry';
import { t } from '../../i18n';
import { againstMedian } from '../../i18n/describePaint';
import { type Row, subjectRows } from './columns';

const MICRONS = 'µm';

function panelRows(panel: ReportPanel): Row[] {
  const { finding, microns, percentOff } = panel;
  const outcome = microns === null ? 'notInspected' : 'recorded';
  return subjectRows(panel, {
    type: 'panel',
    result: finding ? t('files.csv.flagged') : t(`findings.outcome.${outcome}`),
    figure: microns,
    unit: MICRONS,
    text: percentOff === null ? '' : againstMedian(percentOff),
  });
}

export function paintRows({ panels, median, notice }: ReportPaint): Row[] {
  const rows = panels.flatMap(panelRows);
  if (median === null) return rows;
  const name = t('files.csv.median');
  return [...rows, { type: 'summary', name, figure: median, unit: MICRONS, detail: notice }];
}

export function pinRows(pin: ReportPin): Row[] {
  return subjectRows(pin, {
    type: 'pin',
    reading: t(`files.csv.diagram.${drawingOf(pin.drawing).diagram}`),
    result: PIN_TYPE_NAMES[pin.type],
    figure: pin.size?.value,
    unit: pin.size?.unit,
    text: pin.place,
  });
}
