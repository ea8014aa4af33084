import { type FigureField, numberField } from '../../components/figures/figureField';
import type { Limits } from '../../domain/basics/limits';
import { setPad } from '../../domain/inspection/brakeEdits';
import type { ReportBrake } from '../../domain/report/report';
import { padFlag } from '../../domain/topics/brakes/assessBrake';
import { isPadPercent } from '../../domain/topics/brakes/brakeEntry';
import { t } from '../../i18n';
import { flagBadge } from './brakeWords';

export function padField(
  { subject, corner, name, type, padPct }: ReportBrake,
  limits: Limits,
): FigureField {
  return numberField({
    id: `${subject}/pad`,
    label: t(`brakes.${type}.padField`, { name }),
    hint: t('brakes.padHint'),
    // A run of its own: the same corner's rotor comes next, and the keys would cover it.
    run: subject,
    value: padPct,
    unit: '%',
    judge(value) {
      if (value !== null && !isPadPercent(value)) return { refusal: t(`brakes.${type}.padRange`) };
      return {
        edit: setPad(corner, value),
        badge: flagBadge(padFlag(value, type, limits)),
      };
    },
  });
}
