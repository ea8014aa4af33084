import { z } from 'zod';
import { bandSchema } from '../../basics/bands';
import { remarksSchema } from '../../basics/remarks';
import { severitySchema } from '../../basics/severity';
import { templateItemSchema } from '../../templates/template';
import { FLUID_CONDITIONS, FLUID_LEVELS } from './fluids';

export const RESULTS = ['pass', 'advisory', 'fail', 'na'] as const;
export type Result = (typeof RESULTS)[number];

export const itemEntrySchema = remarksSchema.extend({
  /** Only ever the inspector's own call. A figure's grade is never stored. */
  result: z.enum(RESULTS).nullable().default(null),
  severity: severitySchema.nullable().default(null),
  figures: z.array(z.number().nullable()).default([]),
  /** From this vehicle's label or manual: one, or one for each reading. */
  makersLimits: z.array(bandSchema).default([]),
  /** The unit of an optional figure on an item that is no measure. */
  figureUnit: z.string().default(''),
  text: z.string().default(''),
  level: z.enum(FLUID_LEVELS).nullable().default(null),
  condition: z.enum(FLUID_CONDITIONS).nullable().default(null),
  /** The facts rule it out, and the inspector wants it all the same. */
  broughtBack: z.boolean().default(false),
  /** Why it was not inspected. */
  skipReason: z.string().default(''),
});
export type ItemEntry = z.infer<typeof itemEntrySchema>;

/** A one-off item, kept apart from the frozen template. */
export const addedItemSchema = z.object({ sectionId: z.string(), item: templateItemSchema });
