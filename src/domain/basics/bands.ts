import { z } from 'zod';
import { roundTo } from './text/numbers';

/** Both ends are inside the band; null leaves that end open. */
export const bandSchema = z.object({ min: z.number().nullable(), max: z.number().nullable() });
export type Band = z.infer<typeof bandSchema>;
export const OPEN_BAND: Band = { min: null, max: null };

/** As a template states it. The ends of a strict one are outside it: "2 mm or less fails". */
export const limitBandSchema = bandSchema.extend({ strict: z.boolean().optional() });
export type LimitBand = z.infer<typeof limitBandSchema>;

export function isInside(value: number, { min, max }: Band): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

export function isOpen({ min, max }: Band): boolean {
  return min === null && max === null;
}

export function isBackwards(band: Band): band is Record<keyof Band, number> {
  return band.min !== null && band.max !== null && band.min > band.max;
}

/** `outward` is the direction that leaves the band at that end. */
export function mapBand(
  { min, max, strict }: LimitBand,
  change: (limit: number, outward: 1 | -1) => number,
): LimitBand {
  const ends = {
    min: min === null ? null : change(min, -1),
    max: max === null ? null : change(max, 1),
  };
  return strict ? { ...ends, strict } : ends;
}

/** Limits that print with these decimals, and admit exactly the same figures of that fineness. */
export function snapBand({ min, max, strict }: LimitBand, decimals: number): Band {
  if (min === null && max === null) return OPEN_BAND;
  const scale = 10 ** decimals;
  return mapBand({ min, max }, (limit, outward) => {
    const steps = roundTo(outward * limit * scale, 5);
    return (outward * (strict ? Math.ceil(steps) - 1 : Math.floor(steps))) / scale || 0;
  });
}

/** With both ends inside it, for figures of this fineness: over 2 is from 2.1, or from 2.01. */
export function closedBand(band: LimitBand, decimals: number): Band {
  return band.strict ? snapBand(band, decimals) : band;
}

function tighter(one: number | null, other: number | null, pick: typeof Math.min): number | null {
  return one === null || other === null ? (one ?? other) : pick(one, other);
}

/** What lies inside both. */
export function overlap(one: Band, other: Band): Band {
  return { min: tighter(one.min, other.min, Math.max), max: tighter(one.max, other.max, Math.min) };
}
