import { z } from 'zod';
import { decodeSchema, lookupSchema } from '../vehicle/decodeEntry';
import { distinctNames } from './nameWords';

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

const foundSchema = z.object({
  /** Such as "2019 Honda Civic". */
  searched: z.array(z.string()).default([]),
  campaigns: z.array(campaignSchema).default([]),
  /** Filed only under a longer or shorter name, which may be another vehicle. */
  similar: z.array(campaignSchema).default([]),
});
export type FoundCampaigns = z.infer<typeof foundSchema>;

const shownRecallsSchema = lookupSchema.extend({
  ...foundSchema.shape,
  /** Set when none of them is the model: the source's names for the make and year. */
  unmatchedAmong: z.array(z.string()).optional(),
  /** The one of those that the inspector chose. What it found goes with it when it is changed. */
  chosen: z.object({ model: z.string(), found: foundSchema.optional() }).optional(),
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

function distinctCampaigns(all: Campaign[]): Campaign[] {
  const numbers = all.map(({ campaign }) => campaign);
  return all.filter(({ campaign }, index) => numbers.indexOf(campaign) === index);
}

/** Each name and campaign once. A campaign that is the vehicle's own is not also a similar one. */
export function mergeFound(parts: FoundCampaigns[]): FoundCampaigns {
  const campaigns = distinctCampaigns(parts.flatMap((part) => part.campaigns));
  const all = distinctCampaigns([...campaigns, ...parts.flatMap((part) => part.similar)]);
  const searched = distinctNames(parts.flatMap((part) => part.searched));
  return { searched, campaigns, similar: all.slice(campaigns.length) };
}

/** By the rules and by the inspector's choice of name together. */
export function allFound(answer: RecallsAnswer): FoundCampaigns {
  return mergeFound([answer, answer.chosen?.found ?? []].flat());
}

export function hasCampaigns({ campaigns, similar }: FoundCampaigns): boolean {
  return campaigns.length + similar.length > 0;
}

/** A search is one request for each name, and any of them may come back empty by mistake. */
export function addToEarlier(answer: RecallsAnswer, earlier: RecallsAnswer): RecallsAnswer {
  const { source, unmatchedAmong: names, chosen } = answer;
  const found = mergeFound([answer, earlier]);
  if (!names || found.campaigns.length > 0) return { source, ...found };
  const byChoice = [chosen, earlier.chosen].flatMap((choice) => choice?.found ?? []);
  return {
    source,
    ...found,
    unmatchedAmong: names.length > 0 ? names : (earlier.unmatchedAmong ?? names),
    chosen: chosen && { ...chosen, found: mergeFound(byChoice) },
  };
}

export type NameChoice = Pick<Recalls, 'unmatchedAmong' | 'chosen'>;

/** The names to choose among and the one chosen, without anything that was found. */
export function nameChoiceOf({ unmatchedAmong, chosen }: Recalls): NameChoice {
  return { unmatchedAmong, chosen: chosen && { model: chosen.model } };
}

/** Lookups that moved on after signing, kept outside the signed record. */
export const addendumSchema = z
  .object({
    decode: decodeSchema,
    recalls: recallsSchema,
    /** The numbers of its campaigns with a warning that a shared PDF has held. */
    sharedWarnings: z.array(z.string()),
  })
  .partial();
export type Addendum = z.infer<typeof addendumSchema>;
