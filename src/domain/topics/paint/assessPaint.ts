import type { Assessment } from '../../basics/assessment';
import {
  faultFromFlags,
  type Flag,
  type Flagged,
  flaggedAt,
  type FoundFlag,
  isDefect,
  withDefects,
} from '../../basics/flags';
import type { Limits } from '../../basics/limits';
import { formatNumber, roundTo } from '../../basics/text/numbers';
import { BODY_DRAWINGS } from '../../drawings/bodies';
import type { BodyDrawingId } from '../../drawings/drawings';
import type { Panel } from '../../drawings/panels';
import type { PanelEntry } from './panelEntry';

export interface PanelResult extends Flagged {
  panel: Panel;
  name: string;
  microns: number | null;
  /** Positive is thicker than the median. */
  percentOff: number | null;
}

export interface PaintSummary {
  median: number | null;
  measuredCount: number;
  notice: string;
}

export const PANEL_NOTES = [
  'Color mismatch',
  'Overspray on trim',
  'Tape line at the edge',
  'Orange peel',
];

function medianOf(readings: number[], { fewestPaintReadings }: Limits): number | null {
  if (readings.length < fewestPaintReadings) return null;
  const half = readings.length / 2;
  const middle = [...readings].sort((a, b) => a - b).slice(Math.ceil(half) - 1, half + 1);
  return middle.reduce((sum, reading) => sum + reading) / middle.length;
}

export function summarizePaint(panels: { microns: number | null }[], limits: Limits): PaintSummary {
  const readings = panels.flatMap(({ microns }) => microns ?? []);
  const median = medianOf(readings, limits);
  const notice =
    median !== null && median > limits.thickPaintMicrons
      ? `The median is over ${limits.thickPaintMicrons} µm, thicker than typical factory paint. A full respray can leave every panel thick.`
      : '';
  return { median, measuredCount: readings.length, notice };
}

export type Comparison = Pick<PanelResult, 'percentOff' | 'flags'>;

export function outlierFlag({ flags }: Comparison): Flag | undefined {
  return flags.find((flag) => !isDefect(flag));
}

function compare(
  microns: number | null,
  median: number | null,
  { outlierPaintPct }: Limits,
): { percentOff: number | null; flags: FoundFlag[] } {
  if (microns === null || median === null) return { percentOff: null, flags: [] };
  // Rounding drops the floating-point error that would tip exactly 30% over the limit.
  const exact = roundTo(((microns - median) * 100) / median, 8);
  if (Math.abs(exact) <= outlierPaintPct) return { percentOff: roundTo(exact, 0), flags: [] };

  // An outlier never prints as exactly 30%, which is no outlier.
  const size = Math.max(outlierPaintPct + 1, Math.round(Math.abs(exact)));
  const way = exact > 0 ? 'Thicker' : 'Thinner';
  const code = way.toLowerCase();
  const detail = `${formatNumber(microns)} µm, ${size}% ${code} than the median of ${formatNumber(median)} µm`;
  return {
    percentOff: Math.sign(exact) * size,
    flags: [
      {
        code,
        title: `${way} than the rest`,
        problem: `${size}% ${code} than the rest`,
        detail,
        severity: 'minor',
      },
    ],
  };
}

/** How a reading would stand once saved, against the median that it would help to set. */
export function previewReading(
  panels: PanelResult[],
  panel: Panel,
  microns: number,
  limits: Limits,
): Comparison {
  const others = panels.flatMap((other) => (other.panel === panel ? [] : (other.microns ?? [])));
  return compare(microns, medianOf([...others, microns], limits), limits);
}

export function assessPanel(
  panel: Panel,
  entry: PanelEntry,
  { drawing, median, limits }: { drawing: BodyDrawingId; median: number | null; limits: Limits },
): Assessment<PanelResult> {
  const { microns } = entry;
  const { percentOff, flags: measured } = compare(microns, median, limits);
  const flags = withDefects(measured, entry);
  const fault = faultFromFlags(flags, entry);
  const name = BODY_DRAWINGS[drawing].panelNames[panel];
  return {
    subject: `panel:${panel}`,
    title: `${name} paint`,
    remarks: entry,
    quickNotes: PANEL_NOTES,
    fault,
    result: { panel, name, microns, percentOff, ...flaggedAt(flags, fault?.severity) },
  };
}
