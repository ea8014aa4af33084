import type { Point } from '../diagrams/paths';
import type { Draft } from '../inspection/draft';
import { type Edit, patchEntry } from '../inspection/edits';
import { entriesOfKind, findEntry } from '../inspection/entries';
import type { Diagram } from './pinEntry';
import { freeSpotOn, type Place, placeAt } from './places';

/** A fraction of the drawing that was touched, or a place that was picked from the list. */
export type PinTarget = Point | Place;

function locate(
  draft: Draft,
  id: string,
  diagram: Diagram,
  target: PinTarget,
): Point & { place: string } {
  const { vehicleClass } = draft.template;
  const others = entriesOfKind(draft.entries, 'pin')
    .filter(([otherId, pin]) => otherId !== id && pin.diagram === diagram)
    .map(([, pin]) => pin);
  const { x, y } = 'name' in target ? freeSpotOn(target, diagram, vehicleClass, others) : target;
  return { x, y, place: placeAt(diagram, vehicleClass, { x, y }) };
}

/** A new pin is "other" and minor, the least that it can claim, until the inspector says more. */
export function addPin(id: string, diagram: Diagram, target: PinTarget): Edit {
  return (draft) => {
    const sequences = entriesOfKind(draft.entries, 'pin').map(([, pin]) => pin.sequence);
    const sequence = Math.max(0, ...sequences) + 1;
    const position = locate(draft, id, diagram, target);
    return patchEntry(`pin:${id}`, { diagram, sequence, ...position })(draft);
  };
}

/** Does nothing to a pin that has been deleted. */
export function movePin(id: string, target: PinTarget): Edit {
  return (draft) => {
    const pin = findEntry(draft.entries, `pin:${id}`);
    return pin ? patchEntry(`pin:${id}`, locate(draft, id, pin.diagram, target))(draft) : [];
  };
}
