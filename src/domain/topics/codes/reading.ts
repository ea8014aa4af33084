import { z } from 'zod';
import { readinessSchema } from './monitors';

const codeListSchema = z.object({
  codes: z.array(z.string()),
  /** Only a whole list that is empty means "no codes". An earlier one was whole in a past read. */
  extent: z.enum(['whole', 'earlier', 'partial', 'notReported']),
});
export type CodeList = z.infer<typeof codeListSchema>;

/** What an adapter read. A part is null until it has arrived. */
export const readingSchema = z.object({
  adapterName: z.string(),
  readAt: z.string(),
  /** Set while results of an earlier read fill the gaps of this one. */
  earlierReadAt: z.string().nullable().default(null),
  readiness: readinessSchema.nullable().default(null),
  stored: codeListSchema.nullable().default(null),
  pending: codeListSchema.nullable().default(null),
  kmWithLampOn: z.number().nullable().default(null),
  warmUpsSinceReset: z.number().nullable().default(null),
  kmSinceReset: z.number().nullable().default(null),
  /** The read ran to its last request. */
  finished: z.boolean().default(false),
});
export type Reading = z.infer<typeof readingSchema>;

/** Some vehicles never report pending codes, and no second try changes that. */
export function isComplete({ finished, readiness, stored, pending }: Reading): boolean {
  const pendingSettled = pending !== null && pending.extent !== 'partial';
  return finished && readiness !== null && stored?.extent === 'whole' && pendingSettled;
}

function combineLists(earlier: CodeList | null, latest: CodeList | null): CodeList | null {
  if (!earlier || earlier.extent === 'notReported') return latest;
  const codes = [...new Set([...earlier.codes, ...(latest?.codes ?? [])])];
  if (latest && latest.extent !== 'notReported') return { codes, extent: latest.extent };
  return { codes, extent: earlier.extent === 'partial' ? 'partial' : 'earlier' };
}

function supersedes(latest: Reading, earlier: Reading): boolean {
  const losesPending = latest.pending?.extent !== 'whole' && !!earlier.pending?.codes.length;
  return isComplete(latest) && !losesPending;
}

function contradicts(latest: Reading, earlier: Reading): boolean {
  const [now, before] = [latest.readiness, earlier.readiness];
  const hasNewCode = (kind: 'stored' | 'pending'): boolean =>
    !!latest[kind]?.codes.some((code) => !earlier[kind]?.codes.includes(code));
  const statusChanged = !!now && (now.mil !== before?.mil || now.count !== before.count);
  return statusChanged || hasNewCode('stored') || hasNewCode('pending');
}

/**
 * Only a complete read replaces the one before it, and a complete one stands until something
 * contradicts it. Otherwise the two add up to a partial scan that loses nothing.
 */
export function combineReadings(earlier: Reading | null, latest: Reading): Reading {
  if (!earlier || supersedes(latest, earlier)) return latest;
  if (isComplete(earlier) && !contradicts(latest, earlier)) return earlier;
  const firstReadAt = earlier.earlierReadAt ?? earlier.readAt;
  const isOneRead = firstReadAt === latest.readAt;
  return {
    ...latest,
    earlierReadAt: isOneRead ? null : firstReadAt,
    readiness: latest.readiness ?? earlier.readiness,
    stored: combineLists(earlier.stored, latest.stored),
    pending: combineLists(earlier.pending, latest.pending),
    kmWithLampOn: latest.kmWithLampOn ?? earlier.kmWithLampOn,
    warmUpsSinceReset: latest.warmUpsSinceReset ?? earlier.warmUpsSinceReset,
    kmSinceReset: latest.kmSinceReset ?? earlier.kmSinceReset,
    finished: isOneRead ? latest.finished : isComplete(latest),
  };
}
