import { oil, reportWith, voltage } from '../../../test/drafts';
import { tread } from '../basics/tread';
import { patchEntry } from '../inspection/edits';
import { patchAnswer } from '../inspection/itemEdits';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';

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
