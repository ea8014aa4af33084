import { ROTOR_NAMES } from '../../domain/brakes/brakeEntry';
import { LOW_PAD_PCT, type ReportBrake } from '../../domain/brakes/reportBrakes';
import { dotted } from '../../domain/text/phrases';
import type { ReportTire } from '../../domain/tires/reportTires';
import { type Tread, treadValue } from '../../domain/tires/tread';
import { t } from '../../i18n';
import { treadLimitText } from '../treadLimit';
import { unflaggedResult } from '../wheelResult';
import { blankReading, type Row, subjectRows } from './columns';

function resultOf(wheel: ReportTire | ReportBrake): string {
  return wheel.finding ? t('files.csv.flagged') : unflaggedResult(wheel);
}

function ageReading({ dot, made, madeBefore2000 }: ReportTire): Row {
  return {
    reading: t('files.csv.age'),
    figure: made?.ageMonths,
    unit: made && t('files.csv.months'),
    text: dotted(
      t('files.csv.dot', { code: dot.replace(/^\s*DOT/i, '').trim() }),
      made && t('files.csv.made', made),
      madeBefore2000 && t('files.csv.madeBefore2000'),
    ),
  };
}

export function tireRows(tire: ReportTire, threshold: Tread): Row[] {
  if (tire.notFitted) return subjectRows(tire, { type: 'tire', result: t('tires.notFitted') });
  const treads = tire.points.map(({ name, depth }): Row => ({
    reading: t('files.csv.tread', { point: name }),
    figure: depth && treadValue(depth),
    unit: depth?.unit,
    ...(!depth && blankReading(tire)),
    typical_limit: t('files.csv.treadLimit', { depth: treadLimitText(threshold, [depth]) }),
  }));
  return subjectRows(
    tire,
    { type: 'tire', result: resultOf(tire), detail: tire.notice },
    tire.dot.trim() ? [...treads, ageReading(tire)] : treads,
  );
}

export function brakeRows(brake: ReportBrake): Row[] {
  const { padPct, padNotVisible, rotor } = brake;
  const whyNoPad = t(padNotVisible ? 'brakes.notVisible' : 'files.csv.notMeasured');
  return subjectRows(brake, { type: 'brake', result: resultOf(brake) }, [
    {
      reading: t('files.csv.pad'),
      figure: padPct,
      unit: '%',
      ...(padPct === null && blankReading(brake, whyNoPad)),
      typical_limit: t('files.csv.padLimit', { percent: LOW_PAD_PCT }),
    },
    {
      reading: t('files.csv.rotor'),
      ...(rotor ? { text: ROTOR_NAMES[rotor] } : blankReading(brake, t('brakes.notRated'))),
    },
  ]);
}
