import {
  type FigureCheck,
  type FigureField,
  numberField,
} from '../../components/figures/figureField';
import { OUTCOME_LOOKS, SEVERITY_LOOKS } from '../../components/findings/looks';
import type { BadgeProps } from '../../components/ui/Badge';
import type { Limits } from '../../domain/basics/limits';
import { formatNumber } from '../../domain/basics/text/numbers';
import type { Panel } from '../../domain/drawings/panels';
import { patchEntry } from '../../domain/inspection/edits';
import type { ReportPanel } from '../../domain/report/report';
import {
  type Comparison,
  outlierFlag,
  previewReading,
} from '../../domain/topics/paint/assessPaint';
import {
  isUsuallyPlastic,
  MOST_MICRONS,
  readingProblem,
  USUAL_MICRONS,
} from '../../domain/topics/paint/readings';
import { t } from '../../i18n';
import { againstMedian } from '../../i18n/describePaint';

export function panelFieldId(panel: Panel): string {
  return `panel:${panel}/microns`;
}

/** How a reading stands against the median. */
function readingBadge({ percentOff, flags }: Comparison): Required<Omit<BadgeProps, 'solid'>> {
  if (percentOff === null) return { ...OUTCOME_LOOKS.recorded, label: t('paint.recorded') };
  const label = againstMedian(percentOff);
  return outlierFlag({ percentOff, flags })
    ? { ...OUTCOME_LOOKS.advisory, label }
    : { ...OUTCOME_LOOKS.pass, label };
}

/** A good reading does not make a panel with a finding or a note look clean. */
export function panelBadge(panel: ReportPanel): Required<Omit<BadgeProps, 'solid'>> {
  const reading =
    panel.microns === null
      ? ({ icon: 'circle-outline', tone: 'neutral', label: t('paint.notMeasured') } as const)
      : readingBadge(panel);
  if (panel.finding) return { ...reading, ...SEVERITY_LOOKS[panel.finding.severity] };
  return panel.note ? { ...reading, ...OUTCOME_LOOKS.recorded } : reading;
}

function judgeReading(
  panels: ReportPanel[],
  panel: Panel,
  microns: number | null,
  limits: Limits,
): FigureCheck {
  const edit = patchEntry(`panel:${panel}`, { microns });
  if (microns === null) return { edit };
  const problem = readingProblem(microns);
  if (problem === 'notPositive' || problem === 'tooThick') {
    return { refusal: t(`paint.problem.${problem}`, { most: formatNumber(MOST_MICRONS) }) };
  }
  const figures = { figure: formatNumber(microns), ...USUAL_MICRONS };
  return {
    edit,
    question: problem ? t(`paint.problem.${problem}`, figures) : undefined,
    badge: readingBadge(previewReading(panels, panel, microns, limits)),
  };
}

export function panelFields(panels: ReportPanel[], limits: Limits): FigureField[] {
  return panels.map(({ panel, name, microns }) =>
    numberField({
      id: panelFieldId(panel),
      label: name,
      hint: t(isUsuallyPlastic(panel) ? 'paint.plasticHint' : 'paint.hint'),
      value: microns,
      unit: t('paint.unit'),
      mostDecimals: 1,
      judge: (value) => judgeReading(panels, panel, value, limits),
    }),
  );
}
