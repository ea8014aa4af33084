import { type FigureField, numberField } from '../../components/figures/figureField';
import { isInside } from '../../domain/basics/bands';
import type { Limits } from '../../domain/basics/limits';
import { setRotorFigures } from '../../domain/inspection/brakeEdits';
import type { ReportBrake } from '../../domain/report/report';
import {
  PLAUSIBLE_ROTOR_MM,
  ROTOR_FORMAT,
  type RotorFigures,
  rotorMmText,
  rotorThicknessFlag,
} from '../../domain/topics/brakes/rotorThickness';
import { t } from '../../i18n';
import { flagBadge } from './brakeWords';

function rotorField(brake: ReportBrake, figure: keyof RotorFigures, limits: Limits): FigureField {
  const { subject, corner, name } = brake;
  return numberField({
    ...ROTOR_FORMAT,
    id: `${subject}/${figure}`,
    label: t(`brakes.thickness.${figure}.field`, { name }),
    shortLabel: t(`brakes.thickness.${figure}.name`),
    hint: t(`brakes.thickness.${figure}.hint`),
    // Apart from the pad's run, so that Next never leads into what most inspectors skip.
    run: `${subject}/rotor`,
    value: brake[figure],
    judge(mm) {
      if (mm !== null && mm <= 0) return { refusal: t('brakes.thickness.notPositive') };
      const unusual = mm !== null && !isInside(mm, PLAUSIBLE_ROTOR_MM);
      const edit = setRotorFigures(corner, { [figure]: mm });
      return unusual
        ? { edit, question: t('brakes.thickness.unusual', { figure: rotorMmText(mm) }) }
        : { edit, badge: flagBadge(rotorThicknessFlag({ ...brake, [figure]: mm }, limits)) };
    },
  });
}

/** The thickness, then the stamped minimum. */
export function rotorFields(brake: ReportBrake, limits: Limits): FigureField[] {
  return [rotorField(brake, 'rotorMm', limits), rotorField(brake, 'rotorMinMm', limits)];
}
