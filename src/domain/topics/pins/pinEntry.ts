import { z } from 'zod';
import { remarksSchema } from '../../basics/remarks';
import { severitySchema } from '../../basics/severity';
import { drawingIdSchema } from '../../drawings/drawings';
import { diagramSchema } from '../../drawings/vehicleDrawing';

export const PIN_TYPES = ['dent', 'scratch', 'rust', 'crack', 'leak', 'repair', 'other'] as const;
export type PinType = (typeof PIN_TYPES)[number];

export const PIN_TYPE_NAMES: Record<PinType, string> = {
  dent: 'Dent',
  scratch: 'Scratch',
  rust: 'Rust',
  crack: 'Crack',
  leak: 'Leak',
  repair: 'Repair',
  other: 'Other',
};

export const PIN_NOTES: Record<PinType, string[]> = {
  dent: ['Paint not broken', 'Paint cracked', 'Creased', 'Hail damage'],
  scratch: ['Clear coat only', 'Down to primer', 'Down to bare metal', 'Scuffed'],
  rust: ['Surface only', 'Bubbling under paint', 'Flaking scale', 'Rusted through'],
  crack: ['Hairline', 'Stone chip', 'Cracked through', 'Piece missing'],
  leak: ['Damp, not dripping', 'Dripping', 'Oil', 'Coolant'],
  repair: ['Repainted', 'Body filler', 'Part replaced', 'Non-factory welds'],
  other: ['Missing', 'Loose', 'Bent', 'Faded'],
};

export const pinEntrySchema = remarksSchema.extend({
  diagram: diagramSchema.default('body'),
  /** Null on a pin of release 1, which lies on its class's drawing of that day. */
  drawing: drawingIdSchema.nullable().default(null),
  /** Fractions of the drawing's box. */
  x: z.number().min(0).max(1).default(0.5),
  y: z.number().min(0).max(1).default(0.5),
  /** The panel or part under the pin, in words. */
  place: z.string().default(''),
  type: z.enum(PIN_TYPES).default('other'),
  severity: severitySchema.default('minor'),
  /** At its longest, in the unit that it was typed in. It has no bearing on the severity. */
  size: z
    .object({ value: z.number().positive(), unit: z.enum(['in', 'mm']) })
    .nullable()
    .default(null),
  sequence: z.number().default(0),
});
export type PinEntry = z.infer<typeof pinEntrySchema>;
