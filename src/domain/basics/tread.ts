import { z } from 'zod';
import { formatNumber, roundTo } from './text/numbers';

export const treadUnitSchema = z.enum(['32nds', 'mm']);
export type TreadUnit = z.infer<typeof treadUnitSchema>;

/** A depth in millimetres, with the unit that it was typed in. */
export const treadSchema = z.object({ mm: z.number(), unit: treadUnitSchema });
export type Tread = z.infer<typeof treadSchema>;

export const TREAD_POINTS = ['outer', 'center', 'inner'] as const;
export type TreadPoint = (typeof TREAD_POINTS)[number];

const MM_PER_32ND = 0.79375;

/** One inch, where a tread gauge ends. */
export const DEEPEST_TREAD: Record<TreadUnit, number> = { '32nds': 32, mm: 25.4 };

/** Whether a gauge can show it. Half a 32nd is refused, since rounding could lift it over the limit. */
export function isTreadReading(value: number, unit: TreadUnit): boolean {
  return value >= 0 && value <= DEEPEST_TREAD[unit] && (unit === 'mm' || Number.isInteger(value));
}

/** Five decimals hold any number of 32nds exactly, so depths compare without float error. */
export function exactMm(mm: number): number {
  return roundTo(mm, 5);
}

export function tread(value: number, unit: TreadUnit): Tread {
  return { mm: exactMm(unit === 'mm' ? value : value * MM_PER_32ND), unit };
}

export function treadValue({ mm, unit }: Tread): number {
  return roundTo(unit === 'mm' ? mm : mm / MM_PER_32ND, 1);
}

/** The depth without its unit: "3.0" in millimetres, "4" in 32nds. */
export function treadFigure(depth: Tread): string {
  return formatNumber(treadValue(depth), depth.unit === 'mm' ? 1 : undefined);
}

export function treadText(depth: Tread): string {
  return treadFigure(depth) + (depth.unit === 'mm' ? ' mm' : '/32');
}

/** Rounded up, so that a reading equal to the printed threshold is never below it. */
export function thresholdValue({ mm, unit }: Tread): number {
  return Math.ceil(roundTo((10 * mm) / tread(1, unit).mm, 3)) / 10;
}

export function thresholdText(threshold: Tread): string {
  return treadText(tread(thresholdValue(threshold), threshold.unit));
}

/** Deeper than such a vehicle's tires come new, so probably 16 typed for 1.6. */
export function isLikelySlip({ mm, unit }: Tread, newTreadMm: number): boolean {
  return unit === 'mm' && mm > newTreadMm;
}
