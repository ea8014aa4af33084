import { z } from 'zod';
import { readingSchema } from './reading';

export const CODE_KINDS = ['stored', 'pending'] as const;
export type CodeKind = (typeof CODE_KINDS)[number];

export const troubleCodeSchema = z.object({ code: z.string(), kind: z.enum(CODE_KINDS) });
export type TroubleCode = z.infer<typeof troubleCodeSchema>;

export const scanSchema = z.object({
  reading: readingSchema.nullable().default(null),
  /** Kept apart from the reading, so that reading again leaves them alone. */
  typed: z.array(troubleCodeSchema).default([]),
  /** Another scan tool showed no codes. */
  cleanElsewhere: z.boolean().default(false),
  noScanReason: z.string().default(''),
});
export type Scan = z.infer<typeof scanSchema>;

export function isSameCode(a: TroubleCode, b: TroubleCode): boolean {
  return a.code === b.code && a.kind === b.kind;
}
