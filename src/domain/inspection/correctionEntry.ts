import { z } from 'zod';
import { idSchema } from '../basics/id';
import { limitsSchema } from '../basics/limits';
import { drawingIdSchema } from '../drawings/drawings';
import { businessSchema } from '../settings/business';

/** Makes a draft the correction of a signed report, and holds what it would take from Settings. */
export const correctionEntrySchema = z.object({
  replacesId: idSchema,
  replacesFingerprint: z.string(),
  replacesSignedAt: z.string(),
  reason: z.string(),
  takesInAddendum: z.boolean().default(false),
  limits: limitsSchema,
  inspector: z.object({ name: z.string(), credentials: z.string() }),
  business: businessSchema,
  /** What the facts called for at the start. The original's drawings hold until that changes. */
  fittedDrawings: z.array(drawingIdSchema).default([]),
});
