import { z } from 'zod';
import { DEFAULT_PENALTIES, SEVERITIES } from './severity';
import { tread, treadSchema } from './tread';

/** What tires, brakes, paint and pins are judged by. A signed record keeps those of its day. */
export const limitsSchema = z.object({
  /** For every finding that is not an item's. */
  penalties: z.record(z.enum(SEVERITIES), z.number()),
  treadThreshold: treadSchema,
  /** At or under this depth a tire is a safety finding. */
  wornOutTreadMm: z.number(),
  shoulderGapMm: z.number(),
  agingTireMonths: z.number(),
  oldTireMonths: z.number(),
  lowPadPct: z.number(),
  wornOutPadPct: z.number(),
  /** A rotor this close to its stamped minimum is flagged. */
  rotorMarginMm: z.number(),
  fewestPaintReadings: z.number(),
  /** Both are distances from the median. */
  nearPaintPct: z.number(),
  outlierPaintPct: z.number(),
  thickPaintMicrons: z.number(),
});
export type Limits = z.infer<typeof limitsSchema>;

/** Tread's own two limits come from the settings and the class of vehicle. */
export const STANDARD_LIMITS: Omit<Limits, 'treadThreshold' | 'wornOutTreadMm'> = {
  penalties: DEFAULT_PENALTIES,
  shoulderGapMm: tread(2, '32nds').mm,
  agingTireMonths: 72,
  oldTireMonths: 120,
  lowPadPct: 25,
  wornOutPadPct: 10,
  rotorMarginMm: 0.1,
  fewestPaintReadings: 3,
  nearPaintPct: 10,
  outlierPaintPct: 30,
  thickPaintMicrons: 200,
};
