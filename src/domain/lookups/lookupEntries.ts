import { z } from 'zod';
import { vehicleFieldsSchema } from '../vehicle/vehicleEntries';

const lookupSchema = z.object({
  state: z.enum(['none', 'queued', 'done', 'failed']).default('none'),
  source: z.string().default(''),
  fetchedAt: z.string().nullable().default(null),
});

export const decodeSchema = lookupSchema.extend({ fields: vehicleFieldsSchema.default({}) });

const campaignSchema = z.object({
  campaign: z.string(),
  component: z.string(),
  summary: z.string(),
  consequence: z.string(),
  remedy: z.string(),
  reportDate: z.string(),
  doNotDrive: z.boolean(),
  parkOutside: z.boolean(),
});

export const recallsSchema = lookupSchema.extend({
  searched: z.array(z.string()).default([]),
  campaigns: z.array(campaignSchema).default([]),
});
export type Recalls = z.infer<typeof recallsSchema>;

/** Lookups that finished after signing, kept outside the signed record. */
export const addendumSchema = z.object({ decode: decodeSchema, recalls: recallsSchema }).partial();
export type Addendum = z.infer<typeof addendumSchema>;
