import { z } from 'zod';
import { vehicleFieldsSchema } from '../vehicle/vehicleEntries';

/** An earlier answer stays while a newer request is queued or has failed. */
const lookupSchema = z.object({
  state: z.enum(['none', 'queued', 'done', 'failed']).default('none'),
  source: z.string().default(''),
  /** Null until there is an answer. */
  fetchedAt: z.string().nullable().default(null),
});
export type LookupState = z.infer<typeof lookupSchema>['state'];

export const decodeSchema = lookupSchema.extend({
  fields: vehicleFieldsSchema.default({}),
  /** Such as "1500". Some recalls are filed under model and series together. */
  series: z.string().default(''),
  /** The source itself doubts the model year. */
  yearInDoubt: z.boolean().default(false),
});
export type Decode = z.infer<typeof decodeSchema>;
export type DecodeAnswer = Pick<Decode, 'source' | 'fields' | 'series' | 'yearInDoubt'>;

/** The texts are the source's own, spacing included. */
export const campaignSchema = z.object({
  campaign: z.string(),
  component: z.string(),
  summary: z.string(),
  consequence: z.string(),
  remedy: z.string(),
  /** YYYY-MM-DD, or empty. */
  reportDate: z.string(),
  doNotDrive: z.boolean(),
  parkOutside: z.boolean(),
  /** The model name that it is filed under. */
  model: z.string().optional(),
});
export type Campaign = z.infer<typeof campaignSchema>;

export const shownRecallsSchema = lookupSchema.extend({
  /** Such as "2019 Honda Civic". */
  searched: z.array(z.string()).default([]),
  campaigns: z.array(campaignSchema).default([]),
  /** Filed only under a longer or shorter name, which may be another vehicle. */
  similar: z.array(campaignSchema).default([]),
});

export const recallsSchema = shownRecallsSchema.extend({
  /** The answer for a year and make since typed over. It never prints unless they come back. */
  setAside: z
    .object({ year: z.string(), make: z.string(), recalls: shownRecallsSchema })
    .optional(),
});
export type Recalls = z.infer<typeof recallsSchema>;
export type RecallsAnswer = Pick<Recalls, 'source' | 'searched' | 'campaigns' | 'similar'>;

/** Lookups that moved on after signing, kept outside the signed record. */
export const addendumSchema = z.object({ decode: decodeSchema, recalls: recallsSchema }).partial();
export type Addendum = z.infer<typeof addendumSchema>;
