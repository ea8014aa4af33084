import { DEFAULT_PENALTIES, type Penalties } from './severity';
import { type Tread, tread } from './tread';

/** What tires, brakes, paint and pins are judged by. A signed record keeps those of its day. */
export interface Limits {
  /** For every finding that is not an item's. */
  penalties: Penalties;
  treadThreshold: Tread;
  /** At or under this depth a tire is a safety finding. */
  wornOutTreadMm: number;
  shoulderGapMm: number;
  agingTireMonths: number;
  oldTireMonths: number;
  lowPadPct: number;
  wornOutPadPct: number;
  /** A rotor this close to its stamped minimum is flagged. */
  rotorMarginMm: number;
  fewestPaintReadings: number;
  /** Both are distances from the median. */
  nearPaintPct: number;
  outlierPaintPct: number;
  thickPaintMicrons: number;
}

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
