import { z } from 'zod';

const troubleCodeSchema = z.object({
  code: z.string(),
  kind: z.enum(['stored', 'pending']),
  source: z.enum(['adapter', 'manual']),
});

const monitorSchema = z.object({
  name: z.string(),
  status: z.enum(['complete', 'incomplete', 'na']),
});

export const scanSchema = z.object({
  codes: z.array(troubleCodeSchema).default([]),
  monitors: z.array(monitorSchema).default([]),
  noScanReason: z.string().default(''),
});
