import type { AskedFact, Facts } from '../basics/facts';
import { keeper, remembered } from '../basics/remembered';
import { outlineOf } from '../templates/outline';
import { traitsOf } from '../templates/vehicleClasses';
import { isAssumed, type KnownFact, knownFacts, valuesOf } from '../topics/vehicle/knownFacts';
import { type Draft, vehicleOf } from './draft';
import { hasDualRear } from './dualRear';
import { entryOrBlank } from './entries';

const NO_FACTS: Facts = {};

const keepKnown = keeper();

function knownFactsOf({ entries, template }: Draft): KnownFact[] {
  const { chosen } = entryOrBlank(entries, 'facts');
  const lookup = entryOrBlank(entries, 'decode').facts ?? NO_FACTS;
  return keepKnown(template, [chosen, lookup], () =>
    knownFacts({ chosen, lookup, assumed: traitsOf(template).usual }),
  );
}

function eraOf(year: number): Facts['modelYear'] {
  if (year < 1975) return 'before1975';
  return year < 2008 ? 'before2008' : 'from2008';
}

const keepFacts = keeper();

/** The same object until one of them changes. */
export const factsOf = remembered((draft: Draft): Facts => {
  const known = knownFactsOf(draft);
  const noSpare = entryOrBlank(draft.entries, 'tire:spare').notFitted;
  const dual = hasDualRear(draft);
  const drumAxles = entryOrBlank(draft.entries, 'facts').drumAxles.length;
  const modelYear = eraOf(parseFloat(vehicleOf(draft).fields.year.value.slice(-4)));
  return keepFacts(draft.template, [known, noSpare, dual, drumAxles, modelYear], (): Facts => {
    const values = valuesOf(known);
    return {
      ...values,
      // It is not asked, so an earlier answer must not bring in a clutch.
      ...(values.power === 'electric' && { transmission: 'automatic' }),
      spare: noSpare ? 'noSpare' : 'spare',
      rearTires: dual ? 'dual' : 'single',
      brakes: (['discs', 'discsAndDrums', 'drums'] as const)[drumAxles],
      modelYear,
    };
  });
});

function decides(fact: AskedFact, { template }: Draft): boolean {
  return outlineOf(template).conditional.some(({ appliesTo }) => fact in appliesTo);
}

/** Those that are worth a question for this vehicle. */
export function askedFactsOf(draft: Draft): KnownFact[] {
  const { body, power, roof } = factsOf(draft);
  return knownFactsOf(draft).filter(({ fact }) => {
    if (fact === 'transmission') return power !== 'electric';
    if (fact === 'roof')
      return roof === 'convertible' || (body === 'twoDoor' && decides(fact, draft));
    return fact === 'voltage' || fact === 'finalDrive' ? decides(fact, draft) : true;
  });
}

/** The sheet also lets an SUV say that its top folds. So few do that none has to answer. */
export function offeredFactsOf(draft: Draft): KnownFact[] {
  const asked = askedFactsOf(draft);
  const mayFold = factsOf(draft).body === 'suv' && decides('roof', draft);
  return knownFactsOf(draft).filter(
    (known) => asked.includes(known) || (mayFold && known.fact === 'roof'),
  );
}

/** A checklist that is the same for every vehicle, as release 1's are, assumes nothing. */
export function printedFactsOf(draft: Draft): KnownFact[] {
  const assumes = outlineOf(draft.template).conditional.length > 0;
  return askedFactsOf(draft).filter((known) => assumes || !isAssumed(known));
}
