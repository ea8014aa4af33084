import { formatDateTime } from '../../basics/text/dates';
import type { Decode } from './decodeEntry';

export interface ReportDecode extends Decode {
  /** Where the fetched fields came from, in sentences. Empty when there was no lookup. */
  statements: string[];
}

function statements({ state, source, fetchedAt, fields, series, yearInDoubt }: Decode): string[] {
  if (!fetchedAt) {
    if (state === 'queued') return ['The VIN lookup is pending.'];
    return state === 'failed' ? ['The VIN lookup failed.'] : [];
  }
  const gap = fields.make ? 'gave no model for this VIN' : 'has no record of this VIN';
  return [
    `VIN lookup source: ${source}, fetched ${formatDateTime(fetchedAt)}.`,
    ...(fields.model ? [] : [`The source ${gap}.`]),
    ...(series ? [`It gives the series as ${series}.`] : []),
    ...(yearInDoubt ? ['The source warns that its model year may be wrong.'] : []),
  ];
}

export function reportDecode(decode: Decode): ReportDecode {
  return { ...decode, statements: statements(decode) };
}
