import { applies, type Facts } from '../basics/facts';
import type { TemplateItem } from '../templates/template';
import { traitsOf } from '../templates/vehicleClasses';
import { holdsAnything } from '../topics/items/itemEntry';
import { type KnownFact, knownFacts } from '../topics/vehicle/knownFacts';
import { type Draft, vehicleOf } from './draft';
import { hasDualRear } from './dualRear';
import { entryOrBlank } from './entries';

export function knownFactsOf({ entries, template }: Draft): KnownFact[] {
  return knownFacts({
    chosen: entryOrBlank(entries, 'facts').chosen,
    lookup: entryOrBlank(entries, 'decode').facts ?? {},
    assumed: traitsOf(template).usual,
  });
}

function eraOf(year: number): Facts['modelYear'] {
  if (year < 1975) return 'before1975';
  return year < 2008 ? 'before2008' : 'from2008';
}

export function factsOf(draft: Draft): Facts {
  const { entries } = draft;
  const { length: drumAxles } = entryOrBlank(entries, 'facts').drumAxles;
  return {
    ...Object.fromEntries(knownFactsOf(draft).map(({ fact, value }) => [fact, value])),
    spare: entryOrBlank(entries, 'tire:spare').notFitted ? 'noSpare' : 'spare',
    rearTires: hasDualRear(draft) ? 'dual' : 'single',
    brakes: (['discs', 'discsAndDrums', 'drums'] as const)[drumAxles],
    modelYear: eraOf(parseFloat(vehicleOf(draft).fields.year.value.slice(-4))),
  };
}

/** Whether an item is on this draft's list. One that holds any of the inspector's work always is. */
export function listedTest(draft: Draft): (item: TemplateItem) => boolean {
  const facts = factsOf(draft);
  return ({ id, appliesTo }) =>
    applies(appliesTo, facts) ||
    holdsAnything(entryOrBlank(draft.entries, `item:${id}`)) ||
    draft.photos.some(({ subject, deleted }) => subject === `item:${id}` && !deleted);
}
