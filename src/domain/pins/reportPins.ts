import { z } from 'zod';
import { evidenceSchema } from '../findings/finding';
import type { Draft } from '../inspection/draft';
import { entriesOfKind } from '../inspection/entries';
import type { Ledger } from '../report/ledger';
import { diagramSchema, PIN_TYPE_NAMES, PIN_TYPES } from './pinEntry';

export const reportPinSchema = evidenceSchema.extend({
  id: z.string(),
  diagram: diagramSchema,
  x: z.number(),
  y: z.number(),
  place: z.string(),
  type: z.enum(PIN_TYPES),
});
export type ReportPin = z.infer<typeof reportPinSchema>;

export function reportPins({ entries }: Draft, ledger: Ledger): ReportPin[] {
  const line = ledger.lineFor('body');
  return entriesOfKind(entries, 'pin')
    .sort(([, a], [, b]) => a.sequence - b.sequence)
    .map(([id, pin]) => {
      const { diagram, x, y, place, type, severity } = pin;
      const title = `${PIN_TYPE_NAMES[type]}, ${place.toLowerCase()}`;
      const evidence = ledger.file(`pin:${id}`, title, line, pin, { severity, detail: '' });
      return { ...evidence, id, diagram, x, y, place, type };
    });
}
