import { type Axle, AXLE_BRAKES, AXLES } from '../basics/wheels';
import { type BrakeType, withNotesFor } from '../topics/brakes/brakeTypes';
import type { Draft } from './draft';
import { type Edit, patchEntry, putEntry, together } from './edits';
import { entryOrBlank } from './entries';

export function brakeTypeOf({ entries }: Draft, axle: Axle): BrakeType {
  return entryOrBlank(entries, 'facts').drumAxles.includes(axle) ? 'drum' : 'disc';
}

/** Whether the axle holds a rotor's figure, which does not print while it has drums. */
export function holdsRotorFigures({ entries }: Draft, axle: Axle): boolean {
  return AXLE_BRAKES[axle]
    .map((corner) => entryOrBlank(entries, `brake:${corner}`))
    .some(({ rotorMm, rotorMinMm }) => (rotorMm ?? rotorMinMm) !== null);
}

export function setBrakeType(axle: Axle, type: BrakeType): Edit {
  const rewordings = AXLE_BRAKES[axle].map((corner): Edit => (draft) => {
    const entry = entryOrBlank(draft.entries, `brake:${corner}`);
    const reworded = withNotesFor(type, entry);
    return reworded === entry ? [] : putEntry(`brake:${corner}`, reworded)(draft);
  });
  const choice = patchEntry('facts', ({ drumAxles }) => ({
    drumAxles: AXLES.filter((one) => (one === axle ? type === 'drum' : drumAxles.includes(one))),
  }));
  return together([choice, ...rewordings]);
}
