import { z } from 'zod';
import { flaggedEntrySchema } from '../../basics/flags';
import { treadSchema } from '../../basics/tread';

export const tireEntrySchema = flaggedEntrySchema.extend({
  outer: treadSchema.nullable().default(null),
  center: treadSchema.nullable().default(null),
  inner: treadSchema.nullable().default(null),
  dot: z.string().default(''),
  notFitted: z.boolean().default(false),
});
export type TireEntry = z.infer<typeof tireEntrySchema>;
