import { z } from 'zod';

export const RECOMMENDATIONS = ['proceed', 'negotiate', 'walk_away'] as const;
export type Recommendation = (typeof RECOMMENDATIONS)[number];

export const RECOMMENDATION_NAMES: Record<Recommendation, string> = {
  proceed: 'Proceed',
  negotiate: 'Negotiate',
  walk_away: 'Walk away',
};

export const FEWEST_REASON_WORDS = 20;
export const SIGNATURE_BOX = { width: 600, height: 240 };

export const signoffSchema = z.object({
  recommendation: z.enum(RECOMMENDATIONS).nullable().default(null),
  reason: z.string().default(''),
  /** SVG path data inside SIGNATURE_BOX. */
  signature: z
    .string()
    .regex(/^[MLQ\d .]*$/)
    .default(''),
});
export type Signoff = z.infer<typeof signoffSchema>;
