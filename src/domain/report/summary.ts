import { z } from 'zod';
import { RECOMMENDATIONS } from '../signing/signoff';
import { type Report, reportSchema } from './report';

/** What a card in the list shows. Signing stores it, so the list never opens a signed record. */
export const summarySchema = reportSchema
  .pick({ score: true, coverage: true, safetyCount: true, templateName: true })
  .extend({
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
