import type { Assessment } from '../../basics/assessment';
import {
  faultFromFlags,
  type Flagged,
  flaggedAt,
  type FoundFlag,
  withDefects,
} from '../../basics/flags';
import type { Limits } from '../../basics/limits';
import { type Wheel, WHEEL_NAMES } from '../../basics/wheels';
import type { BrakeEntry, RotorState } from './brakeEntry';
import { type RotorFigures, rotorThicknessFlag } from './rotorThickness';

export interface BrakeResult extends Flagged, RotorFigures {
  corner: Wheel;
  name: string;
  inspected: boolean;
  padPct: number | null;
  padLow: boolean;
  padNotVisible: boolean;
  rotor: RotorState | null;
}

export const BRAKE_NOTES = [
  'Uneven pad wear',
  'Inner pad not seen',
  'Heat spots',
  'Rusty rotor face',
  'Leaking fluid',
];

export function padFlag(padPct: number | null, limits: Limits): FoundFlag | null {
  if (padPct === null || padPct >= limits.lowPadPct) return null;
  const detail = `${padPct}% of the pad is left`;
  const problem = `pad worn to ${padPct}%`;
  return padPct <= limits.wornOutPadPct
    ? { code: 'pad-worn-out', title: 'Pad worn out', problem, detail, severity: 'safety' }
    : { code: 'pad-low', title: 'Low pad', problem, detail, severity: 'moderate' };
}

/** Behind a hidden pad there may be a drum, so the finding must not insist on a rotor. */
function rotorFlag(rotor: RotorState | null, padNotVisible: boolean): FoundFlag | null {
  const code = `rotor-${rotor}`;
  const name = padNotVisible ? 'Rotor or drum' : 'Rotor';
  const part = name.toLowerCase();
  if (rotor === 'replace') {
    const detail = `The ${part} needs replacing`;
    return {
      code,
      title: `Replace ${part}`,
      problem: `${part} needs replacing`,
      detail,
      severity: 'moderate',
    };
  }
  return rotor === 'grooved' || rotor === 'lipped'
    ? {
        code,
        title: `${name} wear`,
        problem: `${part} ${rotor}`,
        detail: `The ${part} is ${rotor}`,
        severity: 'minor',
      }
    : null;
}

export function assessBrake(
  corner: Wheel,
  entry: BrakeEntry,
  limits: Limits,
): Assessment<BrakeResult> {
  const { padNotVisible, rotor, rotorMm, rotorMinMm } = entry;
  const padPct = padNotVisible ? null : entry.padPct;
  const pad = padFlag(padPct, limits);
  const measured = [pad, rotorFlag(rotor, padNotVisible), rotorThicknessFlag(entry, limits)].filter(
    (flag) => flag !== null,
  );
  const flags = withDefects(measured, entry);
  const fault = faultFromFlags(flags, entry);
  const name = WHEEL_NAMES[corner];
  return {
    subject: `brake:${corner}`,
    title: `${name} brake`,
    remarks: entry,
    quickNotes: BRAKE_NOTES,
    fault,
    result: {
      corner,
      name,
      // A hidden pad with no word on the rotor or drum establishes nothing.
      inspected: padPct !== null || (padNotVisible && rotor !== null),
      padPct,
      padLow: pad !== null,
      padNotVisible,
      rotor,
      rotorMm,
      rotorMinMm,
      ...flaggedAt(flags, fault?.severity),
    },
  };
}
