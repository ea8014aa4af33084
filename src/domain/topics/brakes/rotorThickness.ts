import type { Band } from '../../basics/bands';
import type { FoundFlag } from '../../basics/flags';
import type { Limits } from '../../basics/limits';
import { formatFigure, MOST_DECIMALS, roundTo, withUnit } from '../../basics/text/numbers';
import type { ClassTraits } from '../../templates/vehicleClasses';
import type { BrakeEntry } from './brakeEntry';
import type { BrakeType } from './brakeTypes';

export type RotorFigures = Pick<BrakeEntry, 'rotorMm' | 'rotorMinMm'>;

export const ROTOR_FORMAT = { unit: 'mm', decimals: 1 };
/** Outside it lie a dropped point, inches and a drum's diameter. */
export const PLAUSIBLE_ROTOR_MM: Band = { min: 5, max: 50 };

/** A motorcycle's rotors are in plain reach, so its checklist measures them. */
export function takesThickness(type: BrakeType, wheelLayout: ClassTraits['wheelLayout']): boolean {
  return type === 'disc' && wheelLayout === 'corners';
}

function mmToSpare({ rotorMm, rotorMinMm }: RotorFigures): number | null {
  if (rotorMm === null || rotorMinMm === null) return null;
  return roundTo(rotorMm - rotorMinMm, MOST_DECIMALS);
}

/** Empty for a blank. */
export function rotorMmText(mm: number | null): string {
  return mm === null ? '' : withUnit(formatFigure(mm, ROTOR_FORMAT.decimals), ROTOR_FORMAT.unit);
}

/** "0.4 mm below the 22.0 mm stamped minimum"; empty without both figures. */
export function rotorWorking(figures: RotorFigures): string {
  const spare = mmToSpare(figures);
  if (spare === null) return '';
  const distance = `${rotorMmText(Math.abs(spare))} ${spare < 0 ? 'below' : 'above'}`;
  return `${spare === 0 ? 'at' : distance} the ${rotorMmText(figures.rotorMinMm)} stamped minimum`;
}

/** Rotors differ too much for any typical limit to stand in. */
export function whyRotorUngraded({ rotorMm, rotorMinMm }: RotorFigures): string {
  return rotorMm !== null && rotorMinMm === null
    ? 'Only recorded: stamped minimum not entered'
    : '';
}

/** The thickness with its working; empty unless it was measured. */
export function rotorThicknessText(figures: RotorFigures): string {
  return [rotorMmText(figures.rotorMm), rotorWorking(figures)].filter(Boolean).join(', ');
}

export function rotorThicknessFlag(figures: RotorFigures, limits: Limits): FoundFlag | null {
  const spare = mmToSpare(figures);
  if (spare === null || spare > limits.rotorMarginMm) return null;
  const detail = `The rotor is ${rotorThicknessText(figures)}`;
  const problem = `rotor ${rotorWorking(figures)}`;
  return spare < 0
    ? {
        code: 'rotor-under-minimum',
        title: 'Rotor under minimum',
        problem,
        detail,
        severity: 'safety',
      }
    : {
        code: 'rotor-near-minimum',
        title: 'Rotor near minimum',
        problem,
        detail,
        severity: 'minor',
      };
}
