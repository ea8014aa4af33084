import { z } from 'zod';
import { tread, treadSchema, treadUnitSchema } from '../basics/tread';
import { unitSystemSchema } from '../basics/units';
import { logoSchema } from './logo';

export const settingsSchema = z.object({
  inspectorName: z.string().default(''),
  inspectorCredentials: z.string().default(''),
  businessName: z.string().default(''),
  businessPhone: z.string().default(''),
  businessEmail: z.string().default(''),
  /** Null stands for the standard terms. Empty prints none. */
  businessTerms: z.string().nullable().default(null),
  businessLogo: logoSchema.nullable().default(null),
  units: unitSystemSchema.default('us'),
  treadUnit: treadUnitSchema.default('32nds'),
  treadThreshold: treadSchema.default(tread(4, '32nds')),
  motorcycleTreadThreshold: treadSchema.default(tread(2, 'mm')),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
});
export type Settings = z.infer<typeof settingsSchema>;
