import { formatFigure, withUnit } from '../../basics/text/numbers';
import { convertFigure, type UnitSystem } from '../../basics/units';
import type { PinEntry } from './pinEntry';

export type PinSize = NonNullable<PinEntry['size']>;

export const PIN_SIZE_UNITS: Record<UnitSystem, PinSize['unit']> = { us: 'in', metric: 'mm' };

/** A scratch can run the whole length of a pickup. */
const LONGEST_INCHES = 260;

export function isPlausibleSize({ value, unit }: PinSize): boolean {
  return convertFigure(value, unit, 'in') <= LONGEST_INCHES;
}

export function sizeText({ value, unit }: PinSize): string {
  return withUnit(formatFigure(value), unit);
}

/** "Dent, 2 in", or the name alone. */
export function withSize(name: string, size: PinSize | null): string {
  return size ? `${name}, ${sizeText(size)}` : name;
}
