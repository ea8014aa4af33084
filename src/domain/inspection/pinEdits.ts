import type { Fact } from '../basics/facts';
import { type DrawingId, drawingOf } from '../drawings/drawings';
import { CHOSEN_BY, fittingDrawings } from '../drawings/fittingDrawings';
import { type Place, placeAt, spotFor, type Touched } from '../drawings/places';
import { samePlaceOn } from '../drawings/samePlace';
import type { PinResult } from '../topics/pins/assessPins';
import type { PinEntry } from '../topics/pins/pinEntry';
import type { Draft } from './draft';
import { hasPaintWork, ownDrawings, paintDrawingOf, pinsOf, showing } from './draftDrawings';
import { applyChanges, type Edit, patchEntry } from './edits';
import { entriesOfKind, findEntry } from './entries';
import { factsOf } from './vehicleFacts';

/** A fraction of the drawing that was touched, or a place that was picked from the list. */
export type PinTarget = Touched | Place;

function locate(
  draft: Draft,
  id: string,
  drawing: DrawingId,
  target: PinTarget,
): Pick<PinEntry, 'diagram' | 'drawing' | 'x' | 'y' | 'place'> {
  const { diagram } = drawingOf(drawing);
  const others = pinsOf(draft)
    .filter(([otherId, pin]) => otherId !== id && pin.drawing === drawing)
    .map(([, pin]) => pin);
  const spot = spotFor(target, drawing, others);
  return { diagram, drawing, x: spot.x, y: spot.y, place: placeAt(drawing, spot) };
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

/** Undoes a move. The place is not worked out again, since a part may be drawn there by now. */
export function putPinBack({ id, drawing, x, y, place }: PinResult): Edit {
  const back = patchEntry(`pin:${id}`, { drawing, x, y, place });
  return (draft) => (findEntry(draft.entries, `pin:${id}`) ? back(draft) : []);
}

/**
 * The inspector's `choice` of these facts, with the drawings that they bear on. Each pin moves to
 * the same place on the new drawing, or stays on its own where the new one lacks that place.
 */
export function redrawing(facts: Fact[], choice: Edit): Edit {
  return (draft) => {
    const chosen = choice(draft);
    const edited = applyChanges(draft, chosen);
    const redrawn = fittingDrawings(factsOf(edited)).filter((id) =>
      CHOSEN_BY[drawingOf(id).diagram].some((fact) => facts.includes(fact)),
    );
    const drawings = ownDrawings(edited).map((id) => showing(drawingOf(id).diagram, redrawn) ?? id);
    const changes = [
      ...chosen.filter((change) => change.kind !== 'entry' || change.key !== 'facts'),
      ...patchEntry('facts', { drawings })(edited),
    ];
    for (const [id, pin] of pinsOf(edited)) {
      const drawing = showing(pin.diagram, redrawn);
      if (!drawing || drawing === pin.drawing) continue;
      const target = samePlaceOn(drawing, pin);
      if (target) changes.push(...movePin({ id, drawing }, target)(applyChanges(draft, changes)));
    }
    return changes;
  };
}

export interface Redrawn {
  moved: number;
  /** Pins that are newly left on a drawing which is not the vehicle's. */
  stayed: number;
  paintMoved: boolean;
}

/** What a choice would do to the work on the drawings. */
export function redrawnBy(choice: Edit, before: Draft): Redrawn {
  const after = applyChanges(before, choice(before));
  const [owned, owns] = [ownDrawings(before), ownDrawings(after)];
  const earlier = new Map(pinsOf(before));
  const pins = pinsOf(after);
  return {
    moved: pins.filter(([id, { drawing }]) => drawing !== earlier.get(id)?.drawing).length,
    stayed: pins.filter(([, { drawing }]) => owned.includes(drawing) && !owns.includes(drawing))
      .length,
    paintMoved: hasPaintWork(after) && paintDrawingOf(before) !== paintDrawingOf(after),
  };
}
