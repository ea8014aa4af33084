import type { Limits } from '../../basics/limits';
import type { HeatBand } from '../../drawings/drawing';
import { outlierFlag, type PanelResult } from './assessPaint';

/** Null for a panel with no reading. It follows the percentage as printed, so the two agree. */
export function heatBand(
  { microns, percentOff, flags }: PanelResult,
  { nearPaintPct }: Limits,
): HeatBand | null {
  if (microns === null) return null;
  if (percentOff === null) return 'measured';
  if (outlierFlag({ percentOff, flags })) return 'outlier';
  return Math.abs(percentOff) <= nearPaintPct ? 'near' : 'apart';
}
