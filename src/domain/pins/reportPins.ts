import { z } from 'zod';
import { evidenceSchema, type Finding, findingSchema } from '../findings/finding';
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
  /** A pin is always a finding, and shows its number. */
  finding: findingSchema,
});
export type ReportPin = z.infer<typeof reportPinSchema>;

const TITLES = { ...PIN_TYPE_NAMES, other: 'Other damage' };

/** A drawing at a time, each in the order of pinning. */
export function reportPins({ entries }: Draft, ledger: Ledger): ReportPin[] {
  const line = ledger.lineFor('body');
  const diagrams = diagramSchema.options;
  return entriesOfKind(entries, 'pin')
    .sort(
      ([idA, a], [idB, b]) =>
        diagrams.indexOf(a.diagram) - diagrams.indexOf(b.diagram) ||
        a.sequence - b.sequence ||
        // Undoing a deletion can bring back a sequence number that was given out again.
        (idA < idB ? -1 : 1),
    )
    .map(([id, pin]) => {
      const { diagram, x, y, place, type, severity } = pin;
      const title = [TITLES[type], place.toLowerCase()].filter(Boolean).join(', ');
      const evidence = ledger.file(`pin:${id}`, title, line, pin, { severity, detail: '' });
      return { ...evidence, finding: evidence.finding as Finding, id, diagram, x, y, place, type };
    });
}
