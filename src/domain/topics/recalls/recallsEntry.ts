import { z } from 'zod';
import { decodeSchema, lookupSchema } from '../vehicle/decodeEntry';

/** The texts are the source's own, spacing included. */
const campaignSchema = z.object({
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

const shownRecallsSchema = lookupSchema.extend({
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
