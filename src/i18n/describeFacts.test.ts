import { onceSigned, reportWith } from '../../test/drafts';
import { chooseFact } from '../domain/inspection/factEdits';
import { section, startingTemplate } from '../domain/templates/starting/assemble';
import { newItem } from '../domain/templates/template';
import { describeLeftOut, vehicleFieldName } from './describeFacts';

test('the items that do not apply print as one count for each cause', () => {
  const items = [
    { power: ['gas'] },
    { power: ['diesel'] },
    { drive: ['4wd'] },
    { brakes: ['drums'] },
  ].map((appliesTo, id) => newItem({ id: String(id), label: 'Item', kind: 'check', appliesTo }));
  const template = startingTemplate('sedan', 'Small', [section('All', 'list', 1, items)]);
  const report = onceSigned(reportWith([chooseFact('power', 'electric')], template));
  expect(describeLeftOut(report).text).toBe(
    'Ruled out: 2 by power (Electric), 1 by drive (Front, assumed), 1 by brakes (All discs).',
  );
  expect(describeLeftOut(reportWith())).toBeNull();
});

test.each([
  ['electric', 'Motor'],
  ['plugIn', 'Engine'],
])('%s power prints as a %s', (power, name) => {
  expect(vehicleFieldName('engine', reportWith([chooseFact('power', power)]).facts)).toBe(name);
});
