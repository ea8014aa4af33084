import { t } from '.';
import type { FactValue } from '../domain/basics/facts';
import { facts } from './en/facts';

/** A value in words that need no heading: "Front-wheel drive". */
export function describeFactValue(value: FactValue): string {
  return value in facts.alone
    ? t(`facts.alone.${value as keyof typeof facts.alone}`)
    : t(`facts.values.${value}`);
}
