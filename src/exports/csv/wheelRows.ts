import type { Limits } from '../../domain/basics/limits';
import { dotted } from '../../domain/basics/text/phrases';
import { treadValue } from '../../domain/basics/tread';
import type { ReportBrake, ReportTire } from '../../domain/report/report';
import { type ReportWheel, wheelStatus } from '../../domain/report/wheelStatus';
import { ROTOR_NAMES } from '../../domain/topics/brakes/brakeEntry';
import {
  ROTOR_FORMAT,
  rotorMmText,
  rotorWorking,
  whyRotorUngraded,
} from '../../domain/topics/brakes/rotorThickness';
import { withoutDotPrefix } from '../../domain/topics/tires/dot';
import { t } from '../../i18n';
import { treadLimitText } from '../treadLimit';
import { blankReading, type Row, subjectRows } from './columns';

function resultOf(wheel: ReportWheel): string {
  return t(`findings.wheelStatus.${wheelStatus(wheel)}`);
}

function ageReading({ dot, made, madeBefore2000 }: ReportTire): Row {
  return {
    reading: t('files.csv.age'),
    figure: made?.ageMonths,
    unit: made && t('files.csv.months'),
    text: dotted(
      t('files.csv.dot', { code: withoutDotPrefix(dot) }),
      made && t('files.csv.made', made),
      madeBefore2000 && t('files.csv.madeBefore2000'),
    ),
  };
}

export function tireRows(tire: ReportTire, { treadThreshold }: Limits): Row[] {
  if (tire.notFitted) return subjectRows(tire, { type: 'tire', result: resultOf(tire) });
  const treads = tire.points.map(({ name, depth }): Row => ({
    reading: t('files.csv.tread', { point: name }),
    figure: depth && treadValue(depth),
    unit: depth?.unit,
    ...(!depth && blankReading(tire)),
    typical_limit: t('files.csv.treadLimit', { depth: treadLimitText(treadThreshold, [depth]) }),
  }));
  return subjectRows(
    tire,
    { type: 'tire', result: resultOf(tire), detail: tire.notice },
    tire.dot.trim() ? [...treads, ageReading(tire)] : treads,
  );
}

/** It is optional, so leaving it out is no gap and makes no row. */
function thicknessReadings(brake: ReportBrake): Row[] {
  const minimum = rotorMmText(brake.rotorMinMm);
  if (brake.rotorMm === null && !minimum) return [];
  return [
    {
      reading: t('brakes.thickness.title'),
      figure: brake.rotorMm,
      unit: ROTOR_FORMAT.unit,
      ...(brake.rotorMm === null && blankReading(brake)),
      makers_limit: minimum && t('files.csv.rotorMinimum', { minimum }),
      working: rotorWorking(brake),
      grading_note: whyRotorUngraded(brake),
    },
  ];
}

export function brakeRows(brake: ReportBrake, { lowPadPct }: Limits): Row[] {
  const { type, padPct, padNotVisible, rotor } = brake;
  const whyNoPad = t(padNotVisible ? `brakes.${type}.unseen` : 'files.csv.notMeasured');
  return subjectRows(brake, { type: 'brake', result: resultOf(brake) }, [
    {
      reading: t(`brakes.${type}.padLife`),
      figure: padPct,
      unit: '%',
      ...(padPct === null && blankReading(brake, whyNoPad)),
      typical_limit: t('files.csv.padLimit', { percent: lowPadPct }),
    },
    {
      reading: t(`brakes.${type}.rotor`),
      ...(rotor ? { text: ROTOR_NAMES[rotor] } : blankReading(brake, t('brakes.notRated'))),
    },
    ...thicknessReadings(brake),
  ]);
}
