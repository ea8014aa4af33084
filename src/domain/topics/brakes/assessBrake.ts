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
import { BRAKE_NOTES, BRAKE_PARTS, type BrakeType } from './brakeTypes';
import { type RotorFigures, rotorThicknessFlag } from './rotorThickness';

export interface BrakeResult extends Flagged, RotorFigures {
  corner: Wheel;
  name: string;
  type: BrakeType;
  inspected: boolean;
  padPct: number | null;
  padLow: boolean;
  padNotVisible: boolean;
  rotor: RotorState | null;
}

export function padFlag(padPct: number | null, type: BrakeType, limits: Limits): FoundFlag | null {
  const { lowPadPct, wornOutPadPct } = limits;
  if (padPct === null || padPct >= lowPadPct) return null;
  const name = BRAKE_PARTS[type].lining;
  const part = name.toLowerCase();
  const detail = `${name} at ${padPct}%; typical minimum ${lowPadPct}%`;
  const problem = `${part} worn to ${padPct}%`;
  return padPct <= wornOutPadPct
    ? {
        code: 'pad-worn-out',
        title: `${name} worn out`,
        problem,
        detail,
        severity: 'safety',
      }
    : {
        code: 'pad-low',
        title: `Low ${part}`,
        problem,
        detail,
        severity: 'moderate',
      };
}

function rotorFlag({ rotor, padNotVisible }: BrakeEntry, type: BrakeType): FoundFlag | null {
  const code = `rotor-${rotor}`;
  // Behind a hidden pad there may be a drum that the axle was never set to.
  const name = type === 'disc' && padNotVisible ? 'Rotor or drum' : BRAKE_PARTS[type].surface;
  const part = name.toLowerCase();
  if (rotor === 'replace') {
    return {
      code,
      title: `Replace ${part}`,
      problem: `${part} needs replacing`,
      detail: `${name} unfit for further use`,
      severity: 'moderate',
    };
  }
  if (rotor !== 'grooved' && rotor !== 'lipped') return null;
  const wear = rotor === 'grooved' ? 'grooves in its braking surface' : 'a ridge worn at its edge';
  return {
    code,
    title: `${name} wear`,
    problem: `${part} ${rotor}`,
    detail: `The ${part} has ${wear}`,
    severity: 'minor',
  };
}

/** Empty unless the inspector said that the lining could not be seen. */
export function whyUnseen({ type, padNotVisible }: BrakeResult): string {
  if (!padNotVisible) return '';
  return type === 'drum' ? 'Drum not removed' : 'Pad not visible';
}

/** A thickness stays in a drum's entry, and returns with the disc. */
const NO_ROTOR: RotorFigures = { rotorMm: null, rotorMinMm: null };

export function assessBrake(
  corner: Wheel,
  type: BrakeType,
  entry: BrakeEntry,
  limits: Limits,
): Assessment<BrakeResult> {
  const { padNotVisible, rotor } = entry;
  const { rotorMm, rotorMinMm } = type === 'disc' ? entry : NO_ROTOR;
  const padPct = padNotVisible ? null : entry.padPct;
  const pad = padFlag(padPct, type, limits);
  const thickness = rotorThicknessFlag({ rotorMm, rotorMinMm }, limits);
  const measured = [pad, rotorFlag(entry, type), thickness].filter((flag) => flag !== null);
  const flags = withDefects(measured, entry);
  const fault = faultFromFlags(flags, entry);
  const name = WHEEL_NAMES[corner];
  return {
    subject: `brake:${corner}`,
    title: `${name} brake`,
    remarks: entry,
    quickNotes: BRAKE_NOTES[type],
    fault,
    result: {
      corner,
      name,
      type,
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
