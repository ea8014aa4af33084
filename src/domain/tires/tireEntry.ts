import { z } from 'zod';
import { flaggedEntrySchema } from '../findings/flags';
import { treadSchema } from './tread';

export const TREAD_POINTS = ['outer', 'center', 'inner'] as const;
export type TreadPoint = (typeof TREAD_POINTS)[number];

export const tireEntrySchema = flaggedEntrySchema.extend({
  outer: treadSchema.nullable().default(null),
  center: treadSchema.nullable().default(null),
  inner: treadSchema.nullable().default(null),
  dot: z.string().default(''),
  notFitted: z.boolean().default(false),
});
export type TireEntry = z.infer<typeof tireEntrySchema>;
