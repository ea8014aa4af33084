import type { Wheel } from '../basics/wheels';
import type { RotorState } from '../topics/brakes/brakeEntry';
import type { RotorFigures } from '../topics/brakes/rotorThickness';
import { type Edit, patchEntry } from './edits';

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

export function setRotorFigures(corner: Wheel, figures: Partial<RotorFigures>): Edit {
  return patchEntry(`brake:${corner}`, figures);
}
