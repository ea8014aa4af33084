import { z } from 'zod';
import { factsSchema } from '../../basics/facts';
import { vehicleFieldsSchema } from './vehicleEntries';

/** An earlier answer stays while a newer request is queued or has failed. */
export const lookupSchema = z.object({
  state: z.enum(['none', 'queued', 'done', 'failed']).default('none'),
  source: z.string().default(''),
  /** Null until there is an answer. */
  fetchedAt: z.string().nullable().default(null),
});
export type LookupState = z.infer<typeof lookupSchema>['state'];

export const decodeSchema = lookupSchema.extend({
  fields: vehicleFieldsSchema.default({}),
  /** Only those that the source is sure of. */
  facts: factsSchema.optional(),
  /** Of the kinds that have a template of their own. It is known even where the cab is not. */
  kind: z.enum(['pickup', 'motorcycle']).optional(),
  /** Such as "1500". Some recalls are filed under model and series together. */
  series: z.string().default(''),
  /** The source itself doubts the model year. */
  yearInDoubt: z.boolean().default(false),
});
export type Decode = z.infer<typeof decodeSchema>;
export type DecodeAnswer = Omit<Decode, 'state' | 'fetchedAt'>;
