import { gasket } from '../../../test/drafts';
import { convertTemplate } from './convertTemplate';
import { startingTemplates } from './starting';
import { readLimits, showLimits, type TypedLimits } from './typedLimits';

const read = (typed: Partial<TypedLimits>) => readLimits({ ...showLimits(gasket), ...typed });

test('limits are read as people type them, and blank is no limit', () => {
  expect(read({ 'pass.min': '−2,5', 'pass.max': '3,500', 'failOutside.min': ' ' })).toMatchObject({
    value: { pass: { min: -2.5, max: 3500 }, failOutside: { min: null, max: null } },
  });
});

test.each<[Partial<TypedLimits>, string, string]>([
  [{ 'pass.min': '12 V' }, 'notANumber', 'pass.min'],
  [{ 'pass.max': '12.4', decimals: 0 }, 'tooPrecise', 'pass.max'],
  [{ 'pass.min': '1', 'pass.max': '0' }, 'minAboveMax', 'pass.min'],
  [{ 'plausible.min': '0', 'plausible.max': '-1' }, 'minAboveMax', 'plausible.min'],
  [{ 'pass.max': '5', 'failOutside.min': '6' }, 'failInsidePass', 'failOutside.min'],
  [{ 'pass.max': '5', 'failOutside.max': '4' }, 'failInsidePass', 'failOutside.max'],
])('%j is refused as %s', (typed, cause, field) => {
  expect(read(typed).problem).toMatchObject({ cause, field });
});

test.each(['us', 'metric'] as const)(
  'every starting limit is one the editor accepts in %s units',
  (system) => {
    const sections = startingTemplates.flatMap(
      (template) => convertTemplate(template, system).sections,
    );
    for (const { pass, failOutside, plausible, decimals } of sections.flatMap(
      ({ items }) => items,
    )) {
      const value = { pass, failOutside, plausible, decimals };
      expect(readLimits(showLimits(value))).toEqual({ value });
    }
  },
);
