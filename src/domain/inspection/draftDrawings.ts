import { remembered } from '../basics/remembered';
import { kindOf } from '../basics/subject';
import {
  type BodyDrawingId,
  type DrawingId,
  type DrawingIds,
  drawingOf,
  isBodyDrawing,
} from '../drawings/drawings';
import { fittingDrawings } from '../drawings/fittingDrawings';
import { type Panel, PANELS } from '../drawings/panels';
import type { Diagram } from '../drawings/vehicleDrawing';
import { traitsOf } from '../templates/vehicleClasses';
import type { PanelEntry } from '../topics/paint/panelEntry';
import type { PinEntry } from '../topics/pins/pinEntry';
import type { Draft } from './draft';
import { type Edit, patchEntry } from './edits';
import { entriesOfKind, entryOrBlank, findEntry } from './entries';
import { factsOf } from './vehicleFacts';

export function showing(diagram: Diagram, drawings: DrawingId[]): DrawingId | undefined {
  return drawings.find((id) => drawingOf(id).diagram === diagram);
}

/** Every pin, with the drawing that it lies on. */
export function pinsOf({
  entries,
  template,
}: Draft): [string, PinEntry & { drawing: DrawingId }][] {
  const { firstDrawings } = traitsOf(template);
  return entriesOfKind(entries, 'pin').map(([id, pin]) => [
    id,
    { ...pin, drawing: pin.drawing ?? showing(pin.diagram, firstDrawings) ?? firstDrawings[0] },
  ]);
}

function isWorked({ microns, note, defects }: PanelEntry): boolean {
  return microns !== null || note !== '' || defects.length > 0;
}

export function hasPaintWork({ entries }: Draft): boolean {
  return entriesOfKind(entries, 'panel').some(([, panel]) => isWorked(panel));
}

/** A folding top has no paint to measure, but work already done on it stays. */
export function paintedPanels(draft: Draft): readonly Panel[] {
  const hasRoof =
    factsOf(draft).roof !== 'convertible' ||
    isWorked(entryOrBlank(draft.entries, 'panel:roof')) ||
    draft.photos.some(({ subject, deleted }) => subject === 'panel:roof' && !deleted);
  return hasRoof ? PANELS : PANELS.filter((panel) => panel !== 'roof');
}

/** The vehicle's own drawings. Each follows the facts until it has work on it, and then holds. */
export const ownDrawings = remembered((draft: Draft): DrawingIds => {
  const { entries, template } = draft;
  const held = [...entryOrBlank(entries, 'facts').drawings, ...traitsOf(template).firstDrawings];
  const worked = new Set(entriesOfKind(entries, 'pin').map(([, pin]) => pin.diagram));
  if (hasPaintWork(draft)) worked.add('body');
  const fitted = findEntry(entries, 'correction')?.fittedDrawings ?? [];
  return fittingDrawings(factsOf(draft)).map((fitting) => {
    const { diagram } = drawingOf(fitting);
    const holds = worked.has(diagram) || fitted.includes(fitting);
    return (holds && showing(diagram, held)) || fitting;
  }) as DrawingIds;
});

/** The vehicle's own, then any other that still has a pin. */
export function shownDrawings(draft: Draft): DrawingIds {
  const pinned = pinsOf(draft).map(([, pin]) => pin.drawing);
  return [...new Set([...ownDrawings(draft), ...pinned.sort()])] as DrawingIds;
}

/** Null where there is no paint survey. */
export function paintDrawingOf(draft: Draft): BodyDrawingId | null {
  return ownDrawings(draft).find(isBodyDrawing) ?? null;
}

/** An edit of pins or paint also notes the drawings that it was made on. */
export function holdingDrawings(edit: Edit): Edit {
  return (draft) => {
    const changes = edit(draft);
    const writes = (kind: string): boolean =>
      changes.some((change) => change.kind === 'entry' && kindOf(change.key) === kind);
    if (writes('facts') || !(writes('pin') || writes('panel'))) return changes;
    const drawings = ownDrawings(draft);
    const held = entryOrBlank(draft.entries, 'facts').drawings;
    return drawings.join() === held.join()
      ? changes
      : [...changes, ...patchEntry('facts', { drawings })(draft)];
  };
}
