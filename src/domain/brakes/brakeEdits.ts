import { type Edit, patchEntry } from '../inspection/edits';
import type { Wheel } from '../vehicle/wheels';
import type { RotorState } from './brakeEntry';

export function isPadPercent(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= 100;
}

/** A figure means that the pad was seen after all. */
export function setPad(corner: Wheel, padPct: number | null): Edit {
  return patchEntry(`brake:${corner}`, ({ padNotVisible }) => ({
    padPct,
    padNotVisible: padNotVisible && padPct === null,
  }));
}

/** An earlier figure is kept out of the report, and returns if this was a slip. */
export function setPadNotVisible(corner: Wheel, padNotVisible: boolean): Edit {
  return patchEntry(`brake:${corner}`, { padNotVisible });
}

export function setRotor(corner: Wheel, rotor: RotorState | null): Edit {
  return patchEntry(`brake:${corner}`, { rotor });
}
