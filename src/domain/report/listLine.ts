import { z } from 'zod';
import { SEVERITIES, severitySchema } from '../basics/severity';
import type { Report } from './report';
import { summarize, summarySchema } from './summary';

const WORST_HEADLINES = 3;

const fieldSchema = z.object({
  value: z.string(),
  origin: z.enum(['edited', 'fetched', 'pending', 'vin', 'none']),
  fallback: z.string(),
});

/**
 * A card's summary, with the rest of its row in the list's CSV. Signing stores it, and a restore
 * holds it against the record. Release 1 stored only the summary.
 */
export const listLineSchema = summarySchema.extend({
  stockNumber: z.string(),
  names: z.object({ year: fieldSchema, make: fieldSchema, model: fieldSchema }),
  odometer: z.number().nullable(),
  odometerUnit: z.string(),
  askingPrice: z.number().nullable(),
  findingCounts: z.partialRecord(severitySchema, z.number()),
  estimate: z.object({ total: z.number(), pricedCount: z.number() }),
  headlines: z.array(z.string()),
  replacesSignedAt: z.string().nullable(),
});
export type ListLine = z.infer<typeof listLineSchema>;

export function listLineOf(report: Report): ListLine {
  const { findings, estimate } = report;
  const { stockNumber, fields, odometer, odometerUnit, askingPrice } = report.vehicle;
  return {
    ...summarize(report),
    stockNumber,
    names: { year: fields.year, make: fields.make, model: fields.model },
    odometer,
    odometerUnit,
    askingPrice,
    findingCounts: Object.fromEntries(
      SEVERITIES.map((one) => [one, findings.filter(({ severity }) => severity === one).length]),
    ),
    estimate,
    headlines: findings.slice(0, WORST_HEADLINES).map(({ title }) => title),
    replacesSignedAt: report.correction?.replacesSignedAt ?? null,
  };
}
