import { z } from 'zod';

/** In fractions of the upright picture. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

/** An arrow runs from tail to head; a circle fills the box between the two points. */
export const markSchema = z.object({
  shape: z.enum(['arrow', 'circle']),
  color: z.enum(['amber', 'red', 'white']),
  from: pointSchema,
  to: pointSchema,
});
export type Mark = z.infer<typeof markSchema>;
