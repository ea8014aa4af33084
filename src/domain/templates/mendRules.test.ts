import fc from 'fast-check';
import { itemIn, ruledTemplate as start } from '../../../test/ruledTemplate';
import { convertTemplate } from './convertTemplate';
import { sourcesOf } from './measureRules';
import { mendRules, restoreRules, withLostRules } from './mendRules';
import { removeItems, removeSection, trimTemplate, undoRemoval } from './removals';
import { comparedAs, comparedWith, comparisonChoices, keyOfSource } from './ruleChoices';
import { startingTemplates } from './starting';
import { itemsOf } from './template';
import { duplicateItem, duplicateSection, patchItem } from './templateEdits';
import { mixesUnits, whereNeverFails } from './typedMeasure';

const sectionOf = (template, id) =>
  template.sections.find(({ items }) => items.some((item) => item.id === id));
const patched = (id, fields, template = start) =>
  patchItem(sectionOf(template, id).id, id, fields)(template);
const losers = (after) => withLostRules(start, after).map(({ id }) => id);
const pairs = (template) => itemIn(template, 'Pressure').comparison.with.readings;

test.each(['us', 'metric'])('no starting rule needs mending in %s units', (system) => {
  for (const template of startingTemplates.map((one) => convertTemplate(one, system))) {
    expect(mendRules(template, template)).toEqual(template);
  }
});

test('only figures in a unit that can be compared are offered', () => {
  const offered = (id, template = start) =>
    comparisonChoices(itemIn(template, id), itemsOf(template)).map(keyOfSource);
  expect(offered('Pressure', patched('Cylinders', { unit: 'kPa' }))).toEqual([
    'highest',
    'item:Placard',
    'item:Cylinders',
  ]);
  expect(offered('Papers')).toEqual(['odometer']);
  expect(offered('Idle')).toEqual([]);
});

test.each([
  ['Placard', { unit: 'kPa' }, []],
  ['Placard', { unit: 'bar' }, ['Pressure']],
  ['Placard', { kind: 'check' }, ['Pressure']],
  ['Placard', { readings: ['Front'] }, ['Pressure']],
  ['Placard', { readings: [] }, ['Pressure']],
  ['Pressure', { readings: ['LF', 'RF', 'LR', 'RR', 'Spare'] }, ['Pressure']],
  ['Air', { readings: ['Sun', 'Shade'] }, ['Vent']],
  ['Papers', { unit: 'h' }, ['Papers']],
  ['Cylinders', { readings: [] }, ['Cylinders']],
])('%s with %j takes a rule from %j', (id, fields, lost) => {
  expect(losers(patched(id, fields))).toEqual(lost);
});

test('readings keep their partners when either list is reordered, renamed or cut', () => {
  expect(pairs(patched('Placard', { readings: ['Spare', 'Rear', 'Front'] }))).toEqual([2, 2, 1, 1]);
  expect(pairs(patched('Placard', { readings: ['Front', 'Back'] }))).toEqual([0, 0, 1, 1]);
  expect(pairs(patched('Pressure', { readings: ['RR', 'LF'] }))).toEqual([1, 0]);
});

test('rules return once a retyped unit fits again, with a range in the new unit', () => {
  const halfway = patched('Air', { unit: '°' });
  const done = restoreRules(start, halfway, patched('Air', { unit: '°C' }, halfway));
  expect(losers(done)).toEqual([]);
  expect(itemIn(done, 'Vent').validWhen[0].anyOf[0].range.min).toBe(20);
});

test('a condition goes whole with one of its figures, and the others stay', () => {
  const left = (template) => itemIn(template, 'Vent').validWhen.map(({ otherwise }) => otherwise);
  expect(left(removeItems((id) => id === 'Air')(start))).toEqual(['Too old']);
  expect(left(patched('Vent', { comparison: null }))).toEqual(['Too old']);
});

test('a range on a percentage does not outlive it as one on a difference', () => {
  const anyOf = [{ figure: { kind: 'compared' }, range: { min: 50, max: null } }];
  const before = patched('Pressure', { validWhen: [{ anyOf, otherwise: 'Flat' }] });
  const comparison = comparedAs(itemIn(before, 'Pressure').comparison, 'difference');
  expect(itemIn(before, 'Pressure').validWhen).toHaveLength(1);
  expect(itemIn(patched('Pressure', { comparison }, before), 'Pressure').validWhen).toEqual([]);
});

test('in a duplicated section, a copy is judged by the copy', () => {
  let made = 0;
  const [, copy] = duplicateSection(start.sections[0], () => `new-${++made}`)(start).sections;
  expect(copy.items[2].comparison.with.itemId).toBe(copy.items[1].id);
});

test('the notes on failing and on units know every rule', () => {
  expect(itemsOf(start).filter(whereNeverFails)).toMatchObject([{ id: 'Papers' }]);
  const stale = itemsOf(start).filter((item) => mixesUnits({ ...item, unit: 'x' }, item));
  expect(stale.map(({ id }) => id)).toEqual(['Vent', 'Papers', 'Idle']);
});

const QUANTITY = { psi: 1, kPa: 1, '°F': 2, '°C': 2, mi: 3, km: 3, rpm: 4, '': 5 };

function expectSound(template) {
  for (const item of itemsOf(template)) {
    for (const source of sourcesOf(item)) {
      const isBase = source === item.comparison?.with;
      if (source.kind === 'compared') expect(item.comparison).not.toBeNull();
      if (source.kind === 'highest') expect(item.readings.length).toBeGreaterThan(1);
      if (source.kind === 'odometer' && isBase) expect(QUANTITY[item.unit]).toBe(QUANTITY.mi);
      if (source.kind !== 'item') continue;
      const other = itemIn(template, source.itemId);
      expect(other?.kind).toBe('measure');
      expect(other).not.toBe(item);
      if (isBase) expect(QUANTITY[other.unit]).toBe(QUANTITY[item.unit]);
      if (other.readings.length === 0) continue;
      for (let index = 0; index < Math.max(1, item.readings.length); index++) {
        expect(other.readings[source.readings[index] ?? index]).toBeDefined();
      }
    }
  }
}

test('no run of edits leaves a rule pointing at nothing, and Undo brings each rule back', () => {
  const step = fc.record({
    action: fc.constantFrom(
      'item',
      'section',
      'trim',
      'undo',
      'copy',
      'copies',
      'compare',
      'patch',
      'patch',
    ),
    at: fc.nat(50),
    fields: fc.oneof(
      fc.record({ unit: fc.constantFrom(...Object.keys(QUANTITY)) }),
      fc.record({ kind: fc.constantFrom('check', 'measure') }),
      fc.record({ readings: fc.shuffledSubarray(['Front', 'Rear', 'LF', 'RR']) }),
    ),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 4, maxLength: 14 }), (steps) => {
      let template = start;
      let made = 0;
      const newId = () => `new-${++made}`;
      const undos = [];
      for (const { action, at, fields } of steps) {
        const all = itemsOf(template);
        const item = all[at % all.length];
        if (!item) break;
        const section = sectionOf(template, item.id);
        const base = comparisonChoices(item, all).pop();
        const removal = {
          item: removeItems((id) => id === item.id),
          section: removeSection(section.id),
          trim: trimTemplate((id) => (id.length + at) % 3 === 0),
        }[action];
        const edit =
          removal ??
          {
            undo: (now) => undos.pop()?.(now) ?? now,
            copy: duplicateItem(section.id, item, newId()),
            copies: duplicateSection(section, newId),
            compare: patchItem(section.id, item.id, {
              comparison: base ? comparedWith(item, base) : null,
            }),
            patch: patchItem(section.id, item.id, fields),
          }[action];
        const after = edit(template);
        expectSound(after);
        if (action === 'compare' && base) expect(itemIn(after, item.id).comparison).not.toBeNull();
        if (removal) {
          undos.push(undoRemoval(template, after));
          expect(undoRemoval(template, after)(after)).toEqual(template);
        }
        template = after;
      }
    }),
  );
});
