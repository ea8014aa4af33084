import { expect, test } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';
import { patchAnswer } from '../src/domain/inspection/itemEdits';
import { STANDARD_TERMS } from '../src/domain/settings/business';
import { section, startingTemplate } from '../src/domain/templates/starting/assemble';
import { newItem, type TemplateItem } from '../src/domain/templates/template';
import { exportFullPdf } from '../src/exports/pdf/exportPdf';
import { type Scenario, withPrintJob } from '../test/pdf/printJob';
import { readPdf } from '../test/pdf/readPdf';
import { sample } from '../test/pdf/sample';

const printed = (scenario: Scenario) =>
  withPrintJob(scenario, (job) => readPdf(job, exportFullPdf));
const templateOf = (items: TemplateItem[]) =>
  startingTemplate('sedan', 'Short', [section('All', 'list', 1, items)]);

test('the sample takes 15 pages at most, and its terms are beside its signature', async () => {
  const { pages, lacks } = await printed(sample);
  expect(pages.length).toBeLessThanOrEqual(15);
  expect(lacks(['Signed and locked', STANDARD_TERMS], -1)).toEqual([]);
});

test('a table that runs on has its column names above its first row on each page', async () => {
  const pass = { min: 1, max: null };
  const items = Array.from({ length: 60 }, (_, index) =>
    newItem({ id: `gauge-${index}`, label: `Gauge ${index}`, kind: 'measure', unit: 'V', pass }),
  );
  const edits = items.map((item) => patchAnswer(item, { figures: [2] }));
  const { pages } = await printed({ template: templateOf(items), edits });
  const withRows = pages.filter((text) => /Gauge\d.*Typicallimit/.test(text));
  expect(withRows.length).toBeGreaterThan(2);
  for (const text of withRows) expect(text.split('Gauge')[0]).toMatch(/ITEMLIMITREADINGRESULT$/);
});

test('an Arabic note reads from the right around a Latin word, wherever it prints', async () => {
  const items = (['fail', 'pass'] as const).map((id) =>
    newItem({ id, label: 'Lamp', kind: 'check' }),
  );
  // "The ABS light works". Only its first half has a ض, and only its second a ع.
  const note = 'ضوء ABS يعمل';
  const edits = [
    patchAnswer(items[0]!, { result: 'fail', note }),
    patchAnswer(items[1]!, { result: 'pass', note }),
  ];
  const { bytes, pages } = await printed({ template: templateOf(items), edits });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const fromTheLeft = [];
  for (const index of pages.keys()) {
    const content = await (await pdf.getPage(index + 1)).getTextContent();
    const runs = content.items
      .filter((run) => 'str' in run)
      .map(({ str, transform }) => ({
        text: str.normalize('NFKC'),
        x: transform[4],
        y: transform[5],
      }));
    for (const { y } of runs.filter(({ text }) => text.trim() === 'ABS')) {
      const line = runs.filter((run) => Math.abs(run.y - y) < 3).sort((a, b) => a.x - b.x);
      fromTheLeft.push(line.flatMap(({ text }) => text.match(/ض|ع|ABS/g) ?? []));
    }
  }
  // The front page, the finding's card and the passing item's note.
  expect(fromTheLeft.length).toBeGreaterThanOrEqual(3);
  for (const order of fromTheLeft) expect(order).toEqual(['ع', 'ABS', 'ض']);
});
