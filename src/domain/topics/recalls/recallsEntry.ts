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
  /** Set when none of them is the model: the source's names for the make and year. */
  unmatchedAmong: z.array(z.string()).optional(),
});

export const recallsSchema = shownRecallsSchema.extend({
  /** The last answer and its search, once that is typed over. It shows only for the same vehicle. */
  setAside: z
    .object({
      year: z.string(),
      make: z.string(),
      models: z.array(z.string()).default([]),
      series: z.string().default(''),
      recalls: shownRecallsSchema,
    })
    .optional(),
});
export type Recalls = z.infer<typeof recallsSchema>;
export type RecallsAnswer = Omit<Recalls, 'state' | 'fetchedAt' | 'setAside'>;

export function hasCampaigns({ campaigns, similar }: RecallsAnswer): boolean {
  return campaigns.length + similar.length > 0;
}

/** Lookups that moved on after signing, kept outside the signed record. */
export const addendumSchema = z.object({ decode: decodeSchema, recalls: recallsSchema }).partial();
export type Addendum = z.infer<typeof addendumSchema>;
