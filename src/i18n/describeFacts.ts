import { t } from '.';
import { type Fact, FACTS, type FactValue } from '../domain/basics/facts';
import { dotted } from '../domain/basics/text/phrases';
import type { Redrawn } from '../domain/inspection/pinEdits';
import type { Report } from '../domain/report/report';
import { isAssumed, type KnownFact, valuesOf } from '../domain/topics/vehicle/knownFacts';
import type { VehicleField } from '../domain/topics/vehicle/vehicleEntries';
import { facts } from './en/facts';

/** A value in words that need no heading: "Front-wheel drive". */
export function describeFactValue(value: FactValue): string {
  return value in facts.alone
    ? t(`facts.alone.${value as keyof typeof facts.alone}`)
    : t(`facts.values.${value}`);
}

/** "Pickup · Diesel · Assumed: Automatic, 4WD" */
export function describeFacts(known: KnownFact[]): string {
  const words = (assumed: boolean): string[] =>
    known.filter((one) => isAssumed(one) === assumed).map(({ value }) => describeFactValue(value));
  const values = words(true).join(', ');
  return dotted(...words(false), values && t('facts.assumed', { values }));
}

/** The one line that counts, by cause, the items which do not apply. Null where all do. */
export function describeLeftOut(report: Report): { name: string; text: string } | null {
  const assumed: Fact[] = report.facts.filter(isAssumed).map(({ fact }) => fact);
  const counts = FACTS.flatMap((fact) => {
    const items = report.leftOut.filter(({ cause }) => cause.fact === fact);
    if (!items[0]) return [];
    return t(assumed.includes(fact) ? 'facts.assumedCause' : 'facts.cause', {
      count: items.length,
      fact: t(`facts.names.${fact}`).toLowerCase(),
      value: t(`facts.values.${items[0].cause.value}`),
    });
  });
  if (counts.length === 0) return null;
  return {
    name: t('facts.leftOutHeading'),
    text: t('facts.causes', { counts: counts.join(', ') }),
  };
}

export function describeRedrawn({ moved, stayed, paintMoved }: Redrawn): string | undefined {
  const sentences = [
    moved > 0 && t('diagram.redrawn.moved', { count: moved }),
    stayed > 0 && t('diagram.redrawn.stayed', { count: stayed }),
    paintMoved && t('diagram.redrawn.paint'),
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** An electric vehicle's "engine" is a motor. */
export function vehicleFieldName(field: VehicleField, known: KnownFact[]): string {
  const isMotor = field === 'engine' && valuesOf(known).power === 'electric';
  return t(isMotor ? 'vehicle.motor' : `vehicle.fields.${field}`);
}
