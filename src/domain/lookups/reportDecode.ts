import { z } from 'zod';
import { formatDateTime } from '../text/dates';
import { type Decode, decodeSchema } from './lookupEntries';

export const reportDecodeSchema = decodeSchema.extend({
  /** Where the fetched fields came from, in sentences. Empty when there was no lookup. */
  statements: z.array(z.string()),
});
export type ReportDecode = z.infer<typeof reportDecodeSchema>;

function statements({ state, source, fetchedAt, fields, yearInDoubt }: Decode): string[] {
  if (!fetchedAt) {
    if (state === 'queued') return ['The VIN lookup is pending.'];
    return state === 'failed' ? ['The VIN lookup failed.'] : [];
  }
  const gap = fields.make ? 'gave no model for this VIN' : 'has no record of this VIN';
  return [
    `VIN lookup source: ${source}, fetched ${formatDateTime(fetchedAt)}.`,
    ...(fields.model ? [] : [`The source ${gap}.`]),
    ...(yearInDoubt ? ['The source warns that its model year may be wrong.'] : []),
  ];
}

export function reportDecode(decode: Decode): ReportDecode {
  return { ...decode, statements: statements(decode) };
}
