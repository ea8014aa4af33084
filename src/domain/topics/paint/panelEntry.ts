import { z } from 'zod';
import { flaggedEntrySchema } from '../../basics/flags';

export const panelEntrySchema = flaggedEntrySchema.extend({
  microns: z.number().positive().nullable().default(null),
});
export type PanelEntry = z.infer<typeof panelEntrySchema>;
