import fc from 'fast-check';
import { reportWith } from '../../../test/drafts';
import { applies, type AppliesTo, FACT_VALUES, FACTS } from '../basics/facts';
import { setDualRear } from '../inspection/dualRear';
import { type Edit, patchEntry } from '../inspection/edits';
import { motorcycle } from './starting/motorcycle';
import { pickup } from './starting/pickup';
import { chosenValues, factsToChoose, toggleValue } from './whenItApplies';

it('offers only the facts that an inspection can set', () => {
  expect(factsToChoose(motorcycle, {})).toEqual([
    'transmission',
    'finalDrive',
    'brakes',
    'modelYear',
  ]);
  expect(factsToChoose(pickup, {})).toContain('rearTires');
  expect(factsToChoose({ ...pickup, surveys: [] }, {})).not.toContain('rearTires');
  expect(factsToChoose({ ...pickup, surveys: [] }, { rearTires: ['dual'] })).toContain('rearTires');
});

it('leaves some vehicle that the item applies to, whatever is tapped', () => {
  const taps = FACTS.flatMap((fact) => FACT_VALUES[fact].map((value) => [fact, value] as const));
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...taps), { size: 'medium' }), (tapped) => {
      const rule = tapped.reduce<AppliesTo>((now, tap) => toggleValue(now, ...tap), {});
      const vehicle = FACTS.map((fact) => [
        fact,
        chosenValues(rule, fact)[0] ?? FACT_VALUES[fact][0],
      ]);
      expect(applies(rule, Object.fromEntries(vehicle))).toBe(true);
    }),
  );
});

it('follows the spare and the dual rears of the Tires screen', () => {
  const listed = (words: RegExp, ...edits: Edit[]) =>
    reportWith(edits, pickup).sections.some(({ items }) =>
      items.some(({ title }) => words.test(title)),
    );
  expect(listed(/spare.*pressure/i)).toBe(true);
  expect(listed(/spare.*pressure/i, patchEntry('tire:spare', { notFitted: true }))).toBe(false);
  expect(listed(/dual|inner rear/i)).toBe(false);
  expect(listed(/dual|inner rear/i, setDualRear(true))).toBe(true);
});
