import { z } from 'zod';
import { RECOMMENDATIONS } from '../topics/signoff/signoff';
import type { Report } from './report';

/** What a card in the list shows. Signing stores it, so the list never opens a signed record. */
export const summarySchema = z.object({
  score: z.number().nullable(),
  coverage: z.object({ inspected: z.number(), total: z.number() }),
  safetyCount: z.number(),
  templateName: z.string(),
  title: z.string(),
  vin: z.string(),
  clientName: z.string(),
  recommendation: z.enum(RECOMMENDATIONS).nullable(),
});
export type Summary = z.infer<typeof summarySchema>;

export function summarize(report: Report): Summary {
  const { score, coverage, safetyCount, templateName } = report;
  const { title, vin, clientName } = report.vehicle;
  const { recommendation } = report.signoff;
  return { score, coverage, safetyCount, templateName, title, vin, clientName, recommendation };
}
