import { worstOf } from '../../domain/basics/severity';
import type { Evidence } from '../../domain/report/finding';
import type { Report } from '../../domain/report/report';
import type { ReportWheel } from '../../domain/report/wheelStatus';
import type { SectionRole } from '../../domain/templates/template';
import { outlierFlag } from '../../domain/topics/paint/assessPaint';
import { t } from '../../i18n';
import { SEVERITY_LOOKS } from '../findings/looks';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

/** A measuring screen, with how far it has got. */
export interface Tool {
  screen: 'Tires' | 'Brakes' | 'Paint' | 'Diagram';
  role: SectionRole;
  icon: IconName;
  badge: BadgeProps;
}

function progressBadge(done: number, total: number): BadgeProps {
  return { tone: done > 0 ? 'primary' : 'neutral', label: t('common.countOf', { done, total }) };
}

export function findingsBadge(
  subjects: Evidence[],
  label: (count: number) => string,
): BadgeProps | null {
  const findings = subjects.flatMap(({ finding }) => finding ?? []);
  const worst = worstOf(findings);
  return worst && { ...SEVERITY_LOOKS[worst.severity], label: label(findings.length) };
}

function wheelsBadge(wheels: ReportWheel[]): BadgeProps {
  // The inspector's own severity on an unflagged wheel counts as one.
  const count = wheels.reduce(
    (sum, { flags, finding }) => sum + (flags.length || (finding ? 1 : 0)),
    0,
  );
  return (
    findingsBadge(wheels, () => t('overview.flags', { count })) ??
    progressBadge(wheels.filter(({ inspected }) => inspected).length, wheels.length)
  );
}

export function toolsOf({
  tires,
  brakes,
  paint,
  pins,
}: Pick<Report, 'tires' | 'brakes' | 'paint' | 'pins'>): Tool[] {
  const fitted = tires.filter(({ notFitted }) => !notFitted);
  const onlyOutliers = paint?.panels.every((panel) => !panel.finding || outlierFlag(panel));
  const pinLabel = (count: number): string => t('overview.pins', { count });
  const tools: (Tool | null | false)[] = [
    tires.length > 0 && {
      screen: 'Tires',
      role: 'tires',
      icon: 'tire',
      badge: wheelsBadge(fitted),
    },
    brakes.length > 0 && {
      screen: 'Brakes',
      role: 'brakes',
      icon: 'car-brake-alert',
      badge: wheelsBadge(brakes),
    },
    paint && {
      screen: 'Paint',
      role: 'body',
      icon: 'format-paint',
      badge:
        findingsBadge(paint.panels, (count) =>
          t(onlyOutliers ? 'overview.outliers' : 'overview.flags', { count }),
        ) ?? progressBadge(paint.measuredCount, paint.panels.length),
    },
    {
      screen: 'Diagram',
      role: 'body',
      icon: 'map-marker-radius-outline',
      badge: findingsBadge(pins, pinLabel) ?? { label: pinLabel(0) },
    },
  ];
  return tools.filter((tool) => !!tool);
}
