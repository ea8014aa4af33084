import { type DrawingId, drawingOf } from '../drawings/drawings';
import type { Point } from '../drawings/paths';
import { type Place, placeAt, spotFor } from '../drawings/places';
import type { PinResult } from '../topics/pins/assessPins';
import type { PinEntry } from '../topics/pins/pinEntry';
import type { Draft } from './draft';
import { type Edit, patchEntry } from './edits';
import { entriesOfKind, findEntry } from './entries';

/** A fraction of the drawing that was touched, or a place that was picked from the list. */
export type PinTarget = Point | Place;

function locate(
  draft: Draft,
  id: string,
  drawing: DrawingId,
  target: PinTarget,
): Pick<PinEntry, 'diagram' | 'x' | 'y' | 'place'> {
  const { diagram } = drawingOf(drawing);
  const others = entriesOfKind(draft.entries, 'pin')
    .filter(([otherId, pin]) => otherId !== id && pin.diagram === diagram)
    .map(([, pin]) => pin);
  const { x, y } = spotFor(target, drawing, others);
  return { diagram, x, y, place: placeAt(drawing, { x, y }) };
}

/** A new pin is "other" and minor, the least that it can claim, until the inspector says more. */
export function addPin(id: string, drawing: DrawingId, target: PinTarget): Edit {
  return (draft) => {
    const sequences = entriesOfKind(draft.entries, 'pin').map(([, pin]) => pin.sequence);
    const sequence = Math.max(0, ...sequences) + 1;
    const position = locate(draft, id, drawing, target);
    return patchEntry(`pin:${id}`, { sequence, ...position })(draft);
  };
}

/** Does nothing to a pin that has been deleted. */
export function movePin(
  { id, drawing }: Pick<PinResult, 'id' | 'drawing'>,
  target: PinTarget,
): Edit {
  return (draft) => {
    const pin = findEntry(draft.entries, `pin:${id}`);
    return pin ? patchEntry(`pin:${id}`, locate(draft, id, drawing, target))(draft) : [];
  };
}
