import type { Limits } from '../../../domain/basics/limits';
import { formatNumber } from '../../../domain/basics/text/numbers';
import { equipmentOf } from '../../../domain/report/equipmentOf';
import type { Report, ReportPaint, ReportPanel } from '../../../domain/report/report';
import { outlierFlag } from '../../../domain/topics/paint/assessPaint';
import { heatMap } from '../../../domain/topics/paint/heatMap';
import { t } from '../../../i18n';
import { HEAT_FILLS } from '../../../theme/drawing';
import { printColors } from '../../../theme/print';
import type { Content } from '../content';
import { type Html, html } from '../html';
import { notice } from '../parts/badges';
import { type Blocks, DASH, heading, whole } from '../parts/blocks';
import { drawingSvg } from '../parts/drawings';
import { unratedEvidence } from '../parts/evidence';
import { table } from '../parts/table';

const PANELS = table(['panel', 54], ['thickness', 20, 'right'], ['offMedian', 26, 'right']);

export function paintHeadline({ median, measuredCount: count }: ReportPaint): string {
  if (median !== null) return t('report.paint.median', { median: formatNumber(median), count });
  return t(count > 0 ? 'report.paint.tooFew' : 'report.paint.notMeasured');
}

function panelRow({ name, microns, percentOff, flags }: ReportPanel): Html {
  const sign = percentOff !== null && percentOff > 0 ? '+' : '';
  const cells = [
    name,
    microns === null ? DASH : `${formatNumber(microns)} µm`,
    percentOff === null ? DASH : `${sign}${formatNumber(percentOff)}%`,
  ];
  const outlier = (cell: string): Html =>
    html`<b style="color: ${printColors.advisory}">${cell}</b>`;
  return PANELS.row(...(outlierFlag({ percentOff, flags }) ? cells.map(outlier) : cells));
}

function legend({ nearPaintPct: near, outlierPaintPct: far }: Limits): Html {
  const keys = (['near', 'apart', 'outlier'] as const).map(
    (band) =>
      html`<svg width="12" height="12" fill="${HEAT_FILLS[band]}" stroke="${printColors.muted}">
          <rect x="1" y="1" width="10" height="10" rx="2" />
        </svg>
        <span>${t(`report.paint.${band}`, { near, far })}</span>`,
  );
  return html`<div class="line small" style="justify-content: center; gap: 5px">
    <span>${t('report.paint.legend')}</span>${keys}
  </div>`;
}

function readingsAndMap(paint: ReportPaint, report: Report): Html {
  const { limits } = report;
  const map = heatMap(paint, equipmentOf(report, paint.drawing), limits);
  return html`<div class="beside" style="align-items: center">
    <div class="grow dense">${PANELS.of(paint.panels.map(panelRow))}</div>
    <div class="grow">
      <div class="fitted" style="height: 340px">${drawingSvg(map)}</div>
      ${paint.median !== null && legend(limits)}
    </div>
  </div>`;
}

export function paintSurvey(content: Content): Blocks {
  const { paint } = content.report;
  if (!paint) return [];
  const notes = unratedEvidence(paint.panels, content);
  if (paint.measuredCount === 0) return notes;
  return [
    whole(
      heading(t('report.paint.survey'), paintHeadline(paint)),
      readingsAndMap(paint, content.report),
      paint.notice && notice('info', paint.notice),
    ),
    ...notes,
  ];
}
