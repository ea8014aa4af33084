import { t } from '.';
import type { FactValue } from '../domain/basics/facts';
import { dotted } from '../domain/basics/text/phrases';
import type { Report } from '../domain/report/report';
import { isAssumed, type KnownFact } from '../domain/topics/vehicle/knownFacts';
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

/** The one line that names the items which do not apply. Null where all do. */
export function describeLeftOut(report: Report): { name: string; text: string } | null {
  const titles = new Set(report.leftOut.map(({ title }) => title));
  // Another vehicle's version of a listed item would read as if that item were left out.
  for (const { title } of report.sections.flatMap(({ items }) => items)) titles.delete(title);
  if (titles.size === 0) return null;
  return {
    name: t(report.facts.some(isAssumed) ? 'facts.leftOutAssumed' : 'facts.leftOutHeading'),
    text: [...titles].join('; '),
  };
}
