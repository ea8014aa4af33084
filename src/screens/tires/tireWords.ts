import { dotted } from '../../domain/basics/text/phrases';
import {
  thresholdText,
  type Tread,
  treadFigure,
  treadText,
  type TreadUnit,
} from '../../domain/basics/tread';
import type { ReportTire } from '../../domain/report/report';
import { t } from '../../i18n';

/** Empty while the tire has no date. */
function ageText({ made, madeBefore2000 }: ReportTire): string {
  if (made) return t('tires.dot.age', { count: made.ageMonths });
  return madeBefore2000 ? t('tires.dot.before2000') : '';
}

/** "Week 22, 2019 · 72 months old" */
export function dateText(tire: ReportTire): string {
  return dotted(tire.made && t('tires.dot.made', tire.made), ageText(tire));
}

export function flagsText({ flags }: ReportTire): string {
  return dotted(...flags.map(({ title }) => title));
}

/** What is still missing, and the age. */
export function progressText(tire: ReportTire): string {
  if (tire.notFitted) return t('tires.notFitted');
  const done = tire.points.filter(({ depth }) => depth).length;
  const missing =
    done === 0
      ? t('tires.notMeasured')
      : t('tires.partlyMeasured', { done, total: tire.points.length });
  return dotted(!tire.inspected && missing, ageText(tire));
}

/** "6 · 6 · 5" and their one unit. Readings typed in different units each carry their own. */
export function depthsText({ points }: ReportTire): { figures: string; unit: string } {
  const [unit, otherUnit] = new Set(points.flatMap(({ depth }) => depth?.unit ?? []));
  if (!unit) return { figures: '', unit: '' };
  const write = otherUnit ? treadText : treadFigure;
  return {
    figures: dotted(...points.map(({ depth }) => (depth ? write(depth) : '–'))),
    unit: otherUnit ? '' : t(`tires.unit.${unit}`),
  };
}

/** "≈ 4.8 · 4.8 · 4.0 mm"; empty where all were typed in that unit. */
export function convertedText(points: ReportTire['points'], unit: TreadUnit): string {
  if (points.every(({ depth }) => !depth || depth.unit === unit)) return '';
  const figures = points.map(({ depth }) => (depth ? treadFigure({ ...depth, unit }) : '–'));
  return t('tires.converted', { figures: dotted(...figures), unit: t(`tires.unit.${unit}`) });
}

/** "Limit 4/32", or "Limit 4/32 ≈ 3.2 mm" where the screen is in the other unit. */
export function limitLegend(threshold: Tread, unit: TreadUnit): string {
  return t(unit === threshold.unit ? 'tires.limit' : 'tires.limitInBothUnits', {
    threshold: thresholdText(threshold),
    other: thresholdText({ ...threshold, unit }),
  });
}
