import { z } from 'zod';
import { evidenceSchema } from '../findings/finding';
import { faultFromFlags, flagSchema } from '../findings/flags';
import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import type { Ledger } from '../report/ledger';
import { formatNumber, roundTo } from '../text/numbers';
import { type Panel, panelName, PANELS } from './panels';

const reportPanelSchema = evidenceSchema.extend({
  panel: z.enum(PANELS),
  name: z.string(),
  microns: z.number().nullable(),
  /** Positive is thicker than the median. */
  percentOff: z.number().nullable(),
  /** An outlier has one; any other panel has none. */
  flags: z.array(flagSchema),
});
export type ReportPanel = z.infer<typeof reportPanelSchema>;

export const reportPaintSchema = z.object({
  median: z.number().nullable(),
  measuredCount: z.number(),
  notice: z.string(),
  panels: z.array(reportPanelSchema),
});
export type ReportPaint = z.infer<typeof reportPaintSchema>;

export const FEWEST_PAINT_READINGS = 3;
export const OUTLIER_PERCENT = 30;
const THICK_MEDIAN_MICRONS = 200;
const THICK_MEDIAN_NOTICE = `The median is over ${THICK_MEDIAN_MICRONS} µm, thicker than typical factory paint. A full respray shows no outliers.`;

function medianOf(readings: number[]): number | null {
  if (readings.length < FEWEST_PAINT_READINGS) return null;
  const half = readings.length / 2;
  const middle = [...readings].sort((a, b) => a - b).slice(Math.ceil(half) - 1, half + 1);
  return middle.reduce((sum, reading) => sum + reading) / middle.length;
}

export type Comparison = Pick<ReportPanel, 'percentOff' | 'flags'>;

function compare(microns: number | null, median: number | null): Comparison {
  if (microns === null || median === null) return { percentOff: null, flags: [] };
  // Rounding drops the floating-point error that would tip exactly 30% over the limit.
  const exact = roundTo(((microns - median) * 100) / median, 8);
  if (Math.abs(exact) <= OUTLIER_PERCENT) return { percentOff: roundTo(exact, 0), flags: [] };

  // An outlier never prints as exactly 30%, which is no outlier.
  const size = Math.max(OUTLIER_PERCENT + 1, Math.round(Math.abs(exact)));
  const way = exact > 0 ? 'Thicker' : 'Thinner';
  const code = way.toLowerCase();
  const detail = `${formatNumber(microns)} µm, ${size}% ${code} than the median of ${formatNumber(median)} µm`;
  return {
    percentOff: Math.sign(exact) * size,
    flags: [{ code, title: `${way} than the rest`, detail, severity: 'minor' }],
  };
}

/** How a reading would stand once saved, against the median that it would help to set. */
export function previewReading(panels: ReportPanel[], panel: Panel, microns: number): Comparison {
  const others = panels.flatMap((other) => (other.panel === panel ? [] : (other.microns ?? [])));
  return compare(microns, medianOf([...others, microns]));
}

/** Null for a motorcycle, which has no paint survey. */
export function reportPaint({ template, entries }: Draft, ledger: Ledger): ReportPaint | null {
  if (template.vehicleClass === 'motorcycle') return null;
  const line = ledger.lineFor('body');
  const readings = PANELS.flatMap((panel) => entryOrBlank(entries, `panel:${panel}`).microns ?? []);
  const median = medianOf(readings);
  ledger.cover(line, median !== null);

  const panels = PANELS.map((panel): ReportPanel => {
    const subject = `panel:${panel}` as const;
    const entry = entryOrBlank(entries, subject);
    const { microns } = entry;
    const { percentOff, flags } = compare(microns, median);
    const name = panelName(panel, template.vehicleClass);
    const fault = faultFromFlags(flags, entry);
    const evidence = ledger.file(subject, `${name} paint`, line, entry, fault);
    return { ...evidence, panel, name, microns, percentOff, flags };
  });
  const notice = median !== null && median > THICK_MEDIAN_MICRONS ? THICK_MEDIAN_NOTICE : '';
  return { median, measuredCount: readings.length, notice, panels };
}
