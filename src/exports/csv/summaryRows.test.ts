import { exporting } from '../../../test/exporting';
import { readCsv } from '../../../test/readExports';
import { chooseFact } from '../../domain/inspection/factEdits';
import { sedan } from '../../domain/templates/starting/sedan';

it('gives each signed fact with its source, and what does not apply in one row', async () => {
  const { sign, bytesOf } = await exporting([chooseFact('power', 'electric')], sedan);
  await sign();
  const rows = readCsv(await bytesOf('data'));
  expect(rows.slice(1, 4).map(({ name, text, source }) => [name, text, source])).toEqual([
    ['Body', 'Sedan', 'Assumed'],
    ['Power', 'Electric', 'Set by the inspector'],
    ['Drive', 'Front-wheel drive', 'Assumed'],
  ]);
  const naming = rows.filter((row) => Object.values(row).join().includes('Engine oil'));
  expect(naming).toMatchObject([{ type: 'summary', name: 'Left out: checks for other vehicles' }]);
});
