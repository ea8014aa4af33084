import { ROTOR_NAMES } from '../../domain/brakes/brakeEntry';
import { LOW_PAD_PCT, type ReportBrake } from '../../domain/brakes/reportBrakes';
import { dotted } from '../../domain/text/phrases';
import type { ReportTire } from '../../domain/tires/reportTires';
import { type Tread, treadText, treadValue } from '../../domain/tires/tread';
import { t } from '../../i18n';
import { type Row, subjectRows } from './columns';

/** Only a wheel that was measured in full can pass. */
function resultOf({ finding, inspected }: ReportTire | ReportBrake, begun: boolean): string {
  if (finding) return t('files.csv.flagged');
  if (inspected) return t('findings.outcome.pass');
  return begun ? t('files.csv.partlyMeasured') : t('findings.outcome.notInspected');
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
  if (tire.notFitted) return subjectRows(tire, { type: 'tire', result: t('files.csv.notFitted') });
  const treads = tire.points.map(({ name, depth }): Row => ({
    reading: t('files.csv.tread', { point: name }),
    figure: depth && treadValue(depth),
    unit: depth?.unit,
    text: depth ? '' : t('files.csv.notMeasured'),
    typical_limit: t('files.csv.treadLimit', { depth: treadText(threshold) }),
  }));
  const begun = tire.points.some(({ depth }) => depth !== null);
  return subjectRows(
    tire,
    { type: 'tire', result: resultOf(tire, begun), detail: tire.notice },
    tire.dot.trim() ? [...treads, ageReading(tire)] : treads,
  );
}

export function brakeRows(brake: ReportBrake): Row[] {
  const { padPct, padNotVisible, rotor } = brake;
  const whyNoPad = t(padNotVisible ? 'files.csv.notVisible' : 'files.csv.notMeasured');
  return subjectRows(brake, { type: 'brake', result: resultOf(brake, rotor !== null) }, [
    {
      reading: t('files.csv.pad'),
      figure: padPct,
      unit: '%',
      text: padPct === null ? whyNoPad : '',
      typical_limit: t('files.csv.padLimit', { percent: LOW_PAD_PCT }),
    },
    {
      reading: t('files.csv.rotor'),
      text: rotor ? ROTOR_NAMES[rotor] : t('findings.outcome.notInspected'),
    },
  ]);
}
