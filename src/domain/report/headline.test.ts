import { oil, reportWith, voltage } from '../../../test/drafts';
import { tread } from '../basics/tread';
import { patchEntry } from '../inspection/edits';
import { patchAnswer } from '../inspection/itemEdits';
import { cabin } from '../templates/catalogue/cabin';
import { engine } from '../templates/catalogue/engine';
import { papers } from '../templates/catalogue/papers';
import { sedan } from '../templates/starting/sedan';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { beyondHeadline, headline, wordsUnderName } from './headline';

const quickNotes = ['Silt under the carpet', 'ABS module wet'];
const flood = newItem({
  id: 'flood',
  label: 'Flood damage',
  kind: 'check',
  namesThing: true,
  quickNotes,
});
const own = newItem({ id: 'own', label: 'No signs of flooding', kind: 'check', quickNotes });
const template = startingTemplate('sedan', 'Headlines', [
  section('All', 'list', 1, [flood, own, voltage, oil]),
]);
const raised = { flag: '', severity: 'safety', raised: true };

it.each([
  ['Flood damage: failed', patchAnswer(flood, { result: 'fail' })],
  ['Flood damage: needs attention', patchAnswer(flood, { result: 'advisory' })],
  [
    'Flood damage: silt under the carpet, ABS module wet',
    patchAnswer(flood, { result: 'fail', note: 'Bad. Silt under the carpet. ABS module wet.' }),
  ],
  [
    'Flood damage: failed, see photo 2.5',
    patchAnswer(flood, { result: 'fail', note: 'See photo 2.5. It is wet.' }),
  ],
  [
    `Flood damage: failed, ${'very '.repeat(12).trim()}…`,
    patchAnswer(flood, { result: 'fail', note: 'very '.repeat(40) }),
  ],
  [
    'No signs of flooding: failed, silt under the carpet',
    patchAnswer(own, { result: 'fail', note: 'Silt under the carpet.' }),
  ],
  ['Voltage: 11.6 V, under the 12.4 V limit', patchAnswer(voltage, { figures: [11.6] })],
  ['Voltage: failed', patchAnswer(voltage, { figures: [12.6], result: 'fail' })],
  ['Engine oil: low and dark', patchAnswer(oil, { level: 'low', condition: 'dark' })],
  ['Left front tire: tread worn to 3/32', patchEntry('tire:lf', { outer: tread(3, '32nds') })],
  [
    'Left front tire: cords showing; tread worn to 3/32',
    patchEntry('tire:lf', {
      outer: tread(3, '32nds'),
      note: 'Cords showing.',
      severityChoice: raised,
    }),
  ],
  ['Right rear door: dent', patchEntry('pin:a', { type: 'dent', place: 'Right rear door' })],
])('heads a finding “%s”', (title, edit) => {
  expect(reportWith([edit], template).findings).toMatchObject([{ title }]);
});

it.each(['Horn works?', 'Horn works:', 'Horn works. '])('reads on from the label “%s”', (title) => {
  expect(headline({ title }, { advisory: false }, '')).toBe('Horn works: failed');
});

it.each([
  ['Hose: chafed, soft', 'Chafed. Near the clamp. Soft.', 'Near the clamp.'],
  ['Hose: failed, cut 2.5 in', 'Cut 2.5 in\nOld.\n\nReplace', 'Old.\n\nReplace'],
  ['Roof: dent; paint not broken', 'Paint not broken. Broken.', 'Broken.'],
  ['Hose: failed, original', 'Original?', 'Original?'],
  ['Engine oil: low and dark', 'Level low, condition dark.', ''],
])('adds to “%s” only what it has not said', (title, text, rest) => {
  expect(beyondHeadline({ title }, text)).toBe(rest);
});

it('words a count, an age and a difference that falls short', () => {
  const edits = [
    patchAnswer(papers.keys, { figures: [1] }),
    patchAnswer(engine.batteryAge, { figures: [75] }),
    patchAnswer(papers.airTemperature, { figures: [72] }),
    patchAnswer(cabin.coldVent, { figures: [63] }),
  ];
  expect(reportWith(edits, sedan).findings.map(({ title }) => title)).toEqual([
    'Working keys or fobs: 1, under the limit of 2',
    'Battery age: 75 months, over the limit of 60 months',
    'Vent temperature, full cold: 63 °F, only 9 °F below the 72 °F air',
  ]);
});

it('leaves the name out under the item’s own label', () => {
  const edit = patchAnswer(flood, { result: 'fail', note: 'Both sides. Silt under the carpet.' });
  const [item] = reportWith([edit], template).sections[0].items;
  expect(wordsUnderName(item)).toBe('Silt under the carpet. Both sides.');
});
