import type { AskedFact, FactValue } from '../basics/facts';
import { type Edit, patchEntry } from './edits';

export function chooseFact<Name extends AskedFact>(fact: Name, value: FactValue<Name>): Edit {
  return patchEntry('facts', ({ chosen }) => ({ chosen: { ...chosen, [fact]: value } }));
}
