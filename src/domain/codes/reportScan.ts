import { z } from 'zod';
import { evidenceSchema } from '../findings/finding';
import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import type { Ledger } from '../report/ledger';
import { scanSchema } from './scan';

export const reportScanSchema = evidenceSchema.extend({
  state: z.enum(['notRecorded', 'noScan', 'typed', 'partial', 'complete']),
  /** A few words for a tile or the cover, such as "0 stored, 1 pending". */
  headline: z.string(),
  /** How the scan was made and what it does not cover, in sentences. */
  statements: z.array(z.string()),
  /** Such as the warning lamp and the distance since the memory was reset. */
  facts: z.array(z.object({ label: z.string(), value: z.string() })),
  /** Why codes may have been cleared recently; empty when nothing suggests it. */
  clearedNotice: z.string(),
  codes: z.array(scanSchema.shape.codes.unwrap().element.extend({ title: z.string() })),
  monitors: scanSchema.shape.monitors,
});
export type ReportScan = z.infer<typeof reportScanSchema>;

export function reportScan({ entries }: Draft, ledger: Ledger): ReportScan {
  return {
    ...ledger.fileUnscored('scan', 'Code scan', 'Codes'),
    state: 'notRecorded',
    headline: 'No scan recorded',
    statements: ['No code scan was recorded.'],
    facts: [],
    clearedNotice: '',
    codes: [],
    monitors: entryOrBlank(entries, 'scan').monitors,
  };
}
