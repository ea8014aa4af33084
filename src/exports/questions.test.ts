import { exporting } from '../../test/exporting';
import { readCsv, readZip } from '../../test/readExports';
import { takePhoto } from '../../test/testStorage';
import { patchEntry } from '../domain/inspection/edits';

test('a signed question, its photo, the price and the stock number reach the CSV and ZIP', async () => {
  const { storage, id, sign, bytesOf } = await exporting([
    patchEntry('details', { askingPrice: 21_900, stockNumber: ' J-17 ' }),
    patchEntry('question:rust', { text: 'Any rust?', answer: 'On the surface.' }),
  ]);
  await takePhoto(storage, id, 'question:rust');
  await sign();

  expect(readCsv(await bytesOf('data'))).toEqual(
    expect.arrayContaining(
      [
        { type: 'summary', name: 'Asking price', figure: '21900', unit: 'USD' },
        { type: 'summary', name: 'Stock or job number', text: 'J-17' },
        { type: 'question', name: 'Any rust?', text: 'On the surface.', photos: '1' },
      ].map((row) => expect.objectContaining(row)),
    ),
  );
  const { files } = await readZip(await bytesOf('photos'));
  expect(Object.keys(files)).toContain('06-Client-questions/001-Any-rust.jpg');
});
