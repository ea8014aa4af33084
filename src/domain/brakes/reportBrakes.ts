import { z } from 'zod';
import { evidenceSchema } from '../findings/finding';
import { faultFromFlags, type Flag, flagSchema } from '../findings/flags';
import type { Draft } from '../inspection/draft';
import { entryOrBlank } from '../inspection/entries';
import type { Ledger } from '../report/ledger';
import { brakeCorners, WHEEL_NAMES, wheelSchema } from '../vehicle/wheels';
import { ROTOR_STATES, type RotorState } from './brakeEntry';

export const reportBrakeSchema = evidenceSchema.extend({
  corner: wheelSchema,
  name: z.string(),
  inspected: z.boolean(),
  padPct: z.number().nullable(),
  padLow: z.boolean(),
  padNotVisible: z.boolean(),
  rotor: z.enum(ROTOR_STATES).nullable(),
  flags: z.array(flagSchema),
});
export type ReportBrake = z.infer<typeof reportBrakeSchema>;

const WORN_OUT_PAD_PCT = 10;
export const LOW_PAD_PCT = 25;

export function padFlag(padPct: number | null): Flag | null {
  if (padPct === null || padPct >= LOW_PAD_PCT) return null;
  const detail = `${padPct}% of the pad is left`;
  return padPct <= WORN_OUT_PAD_PCT
    ? { code: 'pad-worn-out', title: 'Pad worn out', detail, severity: 'safety' }
    : { code: 'pad-low', title: 'Low pad', detail, severity: 'moderate' };
}

/** Behind a hidden pad there may be a drum, so the finding must not insist on a rotor. */
function rotorFlag(rotor: RotorState | null, padNotVisible: boolean): Flag | null {
  const code = `rotor-${rotor}`;
  const name = padNotVisible ? 'Rotor or drum' : 'Rotor';
  const part = name.toLowerCase();
  if (rotor === 'replace') {
    const detail = `The ${part} needs replacing`;
    return { code, title: `Replace ${part}`, detail, severity: 'moderate' };
  }
  return rotor === 'grooved' || rotor === 'lipped'
    ? { code, title: `${name} wear`, detail: `The ${part} is ${rotor}`, severity: 'minor' }
    : null;
}

export function reportBrakes({ template, entries }: Draft, ledger: Ledger): ReportBrake[] {
  const line = ledger.lineFor('brakes');
  return brakeCorners(template.vehicleClass).map((corner) => {
    const subject = `brake:${corner}` as const;
    const entry = entryOrBlank(entries, subject);
    const { padNotVisible, rotor } = entry;
    const padPct = padNotVisible ? null : entry.padPct;
    const pad = padFlag(padPct);
    const flags = [pad, rotorFlag(rotor, padNotVisible)].filter((flag) => flag !== null);
    // A hidden pad with no word on the rotor or drum establishes nothing.
    const inspected = padPct !== null || (padNotVisible && rotor !== null);
    ledger.cover(line, inspected);

    const name = WHEEL_NAMES[corner];
    const fault = faultFromFlags(flags, entry);
    const evidence = ledger.file(subject, `${name} brake`, line, entry, fault);
    return {
      ...evidence,
      corner,
      name,
      inspected,
      padPct,
      padLow: pad !== null,
      padNotVisible,
      rotor,
      flags,
    };
  });
}
