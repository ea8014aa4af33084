import { z } from 'zod';
import { formatNumber, roundTo } from '../text/numbers';

export const treadUnitSchema = z.enum(['32nds', 'mm']);
export type TreadUnit = z.infer<typeof treadUnitSchema>;

/** A depth in millimetres, with the unit that it was typed in. */
export const treadSchema = z.object({ mm: z.number(), unit: treadUnitSchema });
export type Tread = z.infer<typeof treadSchema>;

const MM_PER_32ND = 0.79375;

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

export function treadText(depth: Tread): string {
  const value = treadValue(depth);
  return depth.unit === 'mm' ? `${formatNumber(value, 1)} mm` : `${formatNumber(value)}/32`;
}
