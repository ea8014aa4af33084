import { z } from 'zod';
import { flaggedEntrySchema } from '../../basics/flags';

export const ROTOR_STATES = ['good', 'lightWear', 'grooved', 'lipped', 'replace'] as const;
export type RotorState = (typeof ROTOR_STATES)[number];

export const ROTOR_NAMES: Record<RotorState, string> = {
  good: 'Good',
  lightWear: 'Light wear',
  grooved: 'Grooved',
  lipped: 'Lipped',
  replace: 'Replace',
};

/** On an axle with drums, the pad's fields are the shoe's and `rotor` is the drum's state. */
export const brakeEntrySchema = flaggedEntrySchema.extend({
  padPct: z.number().min(0).max(100).nullable().default(null),
  padNotVisible: z.boolean().default(false),
  rotor: z.enum(ROTOR_STATES).nullable().default(null),
  rotorMm: z.number().positive().nullable().default(null),
  /** As stamped on this rotor. */
  rotorMinMm: z.number().positive().nullable().default(null),
});
export type BrakeEntry = z.infer<typeof brakeEntrySchema>;

export function isPadPercent(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= 100;
}
