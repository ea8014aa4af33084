import dayjs from 'dayjs';
import { z } from 'zod';
import type { Campaign } from '../domain/topics/recalls/recallsEntry';

const text = z.string().catch('');
const flag = z.union([z.boolean(), z.stringbool()]).catch(false);

const recallsSchema = z.object({
  results: z.array(
    z.object({
      NHTSACampaignNumber: z.string().min(1),
      ReportReceivedDate: text,
      Component: text,
      Summary: text,
      Consequence: text,
      Remedy: text,
      Model: text,
      parkIt: flag,
      parkOutSide: flag,
    }),
  ),
});
const modelsSchema = z.object({ results: z.array(z.object({ model: text })) });
const emptySchema = z.object({ results: z.tuple([]) });

/** NHTSA writes the day first: 01/02/2019 is 1 February. Anything else gives no date. */
function isoDate(dayFirst: string): string {
  const date = dayFirst.split('/').reverse().join('-');
  return dayjs(date).format('DD/MM/YYYY') === dayFirst ? date : '';
}

export function isEmptyList(body: unknown): boolean {
  return emptySchema.safeParse(body).success;
}

export function readModels(body: unknown): string[] {
  return modelsSchema.parse(body).results.flatMap(({ model }) => model.trim() || []);
}

export function readCampaigns(body: unknown): Campaign[] {
  return recallsSchema.parse(body).results.map((row) => ({
    campaign: row.NHTSACampaignNumber,
    component: row.Component,
    summary: row.Summary,
    consequence: row.Consequence,
    remedy: row.Remedy,
    reportDate: isoDate(row.ReportReceivedDate),
    doNotDrive: row.parkIt,
    parkOutside: row.parkOutSide,
    model: row.Model,
  }));
}
