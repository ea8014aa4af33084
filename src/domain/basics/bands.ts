import { z } from 'zod';

/** Both ends are inside the band; null leaves that end open. */
export const bandSchema = z.object({ min: z.number().nullable(), max: z.number().nullable() });
export type Band = z.infer<typeof bandSchema>;
export const OPEN_BAND: Band = { min: null, max: null };

export function isInside(value: number, { min, max }: Band): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

export function isOpen({ min, max }: Band): boolean {
  return min === null && max === null;
}
