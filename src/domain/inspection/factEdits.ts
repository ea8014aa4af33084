import type { AskedFact, FactValue } from '../basics/facts';
import { type Edit, patchEntry } from './edits';
import { redrawing } from './pinEdits';

export function chooseFact<Name extends AskedFact>(fact: Name, value: FactValue<Name>): Edit {
  const choice = patchEntry('facts', ({ chosen }) => ({ chosen: { ...chosen, [fact]: value } }));
  return redrawing([fact], choice);
}
