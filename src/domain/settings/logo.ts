import { z } from 'zod';

/** A small JPEG. It is held inline, so that records and backups carry it with no file to lose. */
export const logoSchema = z.object({
  base64: z.base64(),
  width: z.number().positive(),
  height: z.number().positive(),
});
export type Logo = z.infer<typeof logoSchema>;
