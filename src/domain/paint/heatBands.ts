import type { ReportPanel } from './reportPaint';

/** How far a reading lies from the median. It is only "measured" while there is no median. */
export type HeatBand = 'measured' | 'near' | 'apart' | 'outlier';

export const NEAR_PERCENT = 10;

/** Null for a panel with no reading. It follows the percentage as printed, so the two agree. */
export function heatBand({ microns, percentOff, flags }: ReportPanel): HeatBand | null {
  if (microns === null) return null;
  if (percentOff === null) return 'measured';
  if (flags.length > 0) return 'outlier';
  return Math.abs(percentOff) <= NEAR_PERCENT ? 'near' : 'apart';
}
