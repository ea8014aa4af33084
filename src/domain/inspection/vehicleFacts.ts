import type { AskedFact, Facts } from '../basics/facts';
import { remembered, rememberedLast } from '../basics/remembered';
import { itemsOf, type Template } from '../templates/template';
import { traitsOf } from '../templates/vehicleClasses';
import { isAssumed, type KnownFact, knownFacts, valuesOf } from '../topics/vehicle/knownFacts';
import { type Draft, vehicleOf } from './draft';
import { hasDualRear } from './dualRear';
import { entryOrBlank } from './entries';

const NO_FACTS: Facts = {};

const weighSources = rememberedLast((chosen: Facts, lookup: Facts, assumed: Facts) =>
  knownFacts({ chosen, lookup, assumed }),
);

function knownFactsOf({ entries, template }: Draft): KnownFact[] {
  return weighSources(
    entryOrBlank(entries, 'facts').chosen,
    entryOrBlank(entries, 'decode').facts ?? NO_FACTS,
    traitsOf(template).usual,
  );
}

function eraOf(year: number): Facts['modelYear'] {
  if (year < 1975) return 'before1975';
  return year < 2008 ? 'before2008' : 'from2008';
}

const gatherFacts = rememberedLast(
  (
    known: KnownFact[],
    noSpare: boolean,
    dual: boolean,
    drumAxles: number,
    modelYear: Facts['modelYear'],
  ): Facts => {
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
  },
);

/** The same object until one of them changes. */
export const factsOf = remembered((draft: Draft): Facts =>
  gatherFacts(
    knownFactsOf(draft),
    entryOrBlank(draft.entries, 'tire:spare').notFitted,
    hasDualRear(draft),
    entryOrBlank(draft.entries, 'facts').drumAxles.length,
    eraOf(parseFloat(vehicleOf(draft).fields.year.value.slice(-4))),
  ),
);

const factsThatDecide = remembered(
  (template: Template) =>
    new Set(itemsOf(template).flatMap(({ appliesTo }) => Object.keys(appliesTo))),
);

/** Those that are worth a question for this vehicle. */
export function askedFactsOf(draft: Draft): KnownFact[] {
  const { body, power, roof } = factsOf(draft);
  const deciding = factsThatDecide(draft.template);
  const matters: Partial<Record<AskedFact, boolean>> = {
    transmission: power !== 'electric',
    roof: roof === 'convertible' || (body === 'twoDoor' && deciding.has('roof')),
    voltage: deciding.has('voltage'),
    finalDrive: deciding.has('finalDrive'),
  };
  return knownFactsOf(draft).filter(({ fact }) => matters[fact] ?? true);
}

/** The sheet also lets an SUV say that its top folds. So few do that none has to answer. */
export function offeredFactsOf(draft: Draft): KnownFact[] {
  const asked = askedFactsOf(draft);
  const mayFold = factsOf(draft).body === 'suv' && factsThatDecide(draft.template).has('roof');
  return knownFactsOf(draft).filter(
    (known) => asked.includes(known) || (mayFold && known.fact === 'roof'),
  );
}

/** A checklist that is the same for every vehicle, as release 1's are, assumes nothing. */
export function printedFactsOf(draft: Draft): KnownFact[] {
  const assumes = factsThatDecide(draft.template).size > 0;
  return askedFactsOf(draft).filter((known) => assumes || !isAssumed(known));
}
