import { gasket, smallTemplate, voltage } from '../../../test/drafts';
import { convertTemplate } from './convertTemplate';
import { startingTemplates } from './starting';
import { patchItem } from './templateEdits';
import {
  measureOf,
  mixesUnits,
  readMeasure,
  showMeasure,
  type TypedMeasure,
  whereNeverFails,
} from './typedMeasure';

const read = (typed: Partial<TypedMeasure>, before = measureOf(gasket)) =>
  readMeasure({ ...showMeasure(before), ...typed }, before);

test('limits are read as people type them, and blank is no limit', () => {
  expect(read({ 'pass.min': '−2,5', 'pass.max': '3,500', 'failOutside.min': ' ' })).toMatchObject({
    value: { pass: { min: -2.5, max: 3500 }, failOutside: { min: null, max: null } },
  });
  expect(read({ unit: 'mm', 'pass.max': '25 MM' }).value.pass.max).toBe(25);
});

test.each<[Partial<TypedMeasure>, string, string]>([
  [{ 'pass.min': '12 V' }, 'notANumber', 'pass.min'],
  [{ 'pass.max': '12.4', decimals: 0 }, 'tooPrecise', 'pass.max'],
  [{ 'pass.max': '1.250', decimals: 0 }, 'tooPrecise', 'pass.max'],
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
    for (const value of sections.flatMap(({ items }) => items.map(measureOf))) {
      expect(read({}, value)).toEqual({ value });
    }
  },
);

test('a unit that the user typed is never converted, and one that they left alone is', () => {
  const inMetric = (typed: Partial<TypedMeasure>, unit: string) => {
    const { value } = read(typed, measureOf({ ...voltage, unit }));
    const edited = patchItem('engine-bay', 'voltage', value)(smallTemplate);
    return convertTemplate(edited, 'metric').sections[0]!.items[2];
  };
  expect(inMetric({ unit: ' psi ' }, 'V')).toMatchObject({ unit: 'psi', pass: voltage.pass });
  expect(inMetric({ decimals: 3 }, 'psi')).toMatchObject({ unit: 'kPa' });
});

test('a change of unit is half done until the limits that grade have changed too', () => {
  const limits = { 'pass.min': '0', 'pass.max': '1', 'failOutside.max': '2' };
  const mixes = (typed: Partial<TypedMeasure>, unit = 'in') => {
    const before = read({ ...limits, unit }).value;
    return mixesUnits(read(typed, before).value, before);
  };
  expect(mixes({ unit: 'mm' })).toBe(true);
  expect(mixes({ unit: 'mm', 'failOutside.max': '50' })).toBe(true);
  expect(mixes({ unit: 'mm', 'failOutside.max': '50', 'pass.max': '25' })).toBe(false);
  expect(mixes({ 'pass.max': '1.5' })).toBe(false);
  expect(mixes({ unit: 'mm' }, '')).toBe(false);
});

test.each<[Partial<TypedMeasure>, string | null]>([
  [{ 'pass.min': '30' }, 'anywhere'],
  [{ 'pass.min': '30', 'failOutside.max': '60' }, 'min'],
  [{ 'pass.min': '30', 'failOutside.min': '20' }, null],
  [{}, null],
])('with %j, a figure never fails at: %s', (typed, where) => {
  expect(whereNeverFails(read(typed).value)).toBe(where);
});
