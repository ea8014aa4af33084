import { z } from 'zod';

export const unitSystemSchema = z.enum(['us', 'metric']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** metric = (us - offset) × factor */
export const UNIT_PAIRS = [
  { us: 'mi', metric: 'km', factor: 1.609344, offset: 0 },
  { us: 'mph', metric: 'km/h', factor: 1.609344, offset: 0 },
  { us: 'Wh/mi', metric: 'Wh/km', factor: 1 / 1.609344, offset: 0 },
  { us: '°F', metric: '°C', factor: 5 / 9, offset: 32 },
  { us: 'Δ°F', metric: 'Δ°C', factor: 5 / 9, offset: 0 },
  { us: 'psi', metric: 'kPa', factor: 6.894757, offset: 0 },
  { us: 'lb', metric: 'kg', factor: 0.45359237, offset: 0 },
];

/** These never convert back: US mechanics measure in mm too, and kPa would return as psi. */
export const ONE_WAY_PAIRS = [
  { us: 'in', metric: 'mm', factor: 25.4, offset: 0 },
  { us: 'inHg', metric: 'kPa', factor: 3.386389, offset: 0 },
];

/** Unchanged when the two are no pair. */
export function convertFigure(value: number, from: string, to: string): number {
  if (from === to) return value;
  for (const { us, metric, factor, offset } of [...UNIT_PAIRS, ...ONE_WAY_PAIRS]) {
    if (from === us && to === metric) return (value - offset) * factor;
    if (from === metric && to === us) return value / factor + offset;
  }
  return value;
}
