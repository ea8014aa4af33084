import { type AskedFact, FACTS, type FactValue } from '../basics/facts';
import type { DrawingId } from '../drawings/drawings';
import { fittingDrawings } from '../drawings/fittingDrawings';
import type { Draft } from './draft';
import { ownDrawings } from './draftDrawings';
import { type Edit, patchEntry } from './edits';
import { redrawing } from './pinEdits';
import { factsOf } from './vehicleFacts';

export function chooseFact<Name extends AskedFact>(fact: Name, value: FactValue<Name>): Edit {
  const choice = patchEntry('facts', ({ chosen }) => ({ chosen: { ...chosen, [fact]: value } }));
  return redrawing([fact], choice);
}

/** Whether work holds a drawing in place although the facts now call for another. */
export function isHeldBack(draft: Draft, drawing: DrawingId): boolean {
  return ownDrawings(draft).includes(drawing) && !fittingDrawings(factsOf(draft)).includes(drawing);
}

/** The inspector's choice to take the drawings that the facts call for. */
export const followFacts: Edit = redrawing(FACTS, () => []);
