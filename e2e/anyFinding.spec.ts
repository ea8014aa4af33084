import { extractText } from 'unpdf';
import { readCsv } from '../test/readExports';
import { typeCodes } from './support/codes';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';
import { pickDepths } from './support/wheels';

async function summaryPages(app: Inspector) {
  await app.openFromMenu('Export a draft');
  const { bytes } = await app.receive(/^Summary/);
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

test('a Prius with P0A80 is never clean, and the code can be a finding', async ({ app }) => {
  await app.start('Sedan', 'JTDKN3DU6A0123456');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.openTool('Codes');
  await app.tap('Another tool found no codes');
  await expect(app.text('No codes on another scan tool').first()).toBeVisible();
  await app.tap('Remove this result');
  await typeCodes(app, 'p0a80');
  await app.back();
  const [unrated] = await summaryPages(app);
  expect(unrated).toContain('P0A80: Hybrid or EV battery needs replacing');
  expect(unrated).not.toContain('No findings');

  await app.back();
  await app.openTool('Codes');
  await app.photograph('Code P0A80');
  await app.tap(/No note yet/);
  await app.option(/^Major/).click();
  await app.enterFigure('Repair estimate', '3200');
  await app.tap('Done', app.dialog);
  await app.tap('Remove P0A80');
  await expect(app.text('with all that you recorded on it')).toBeVisible();
  await app.tap('Undo');
  await app.back();
  const [rated] = await summaryPages(app);
  expect(rated).toMatch(/Code P0A80: hybrid or EV battery.*Major.*\$3,200/);
  const rows = readCsv((await app.receive(/^All data/)).bytes);
  expect(rows.filter(({ type }) => type === 'code')).toMatchObject([
    { name: 'P0A80', severity: 'Major', estimate_usd: '3200', photos: '1' },
  ]);
});

test('cords on a deep tread are a safety finding', async ({ app }) => {
  await app.start();
  await app.openTool('Tires');
  await app.tap('Note on Left front tire');
  const cords = app.dialog.getByRole('checkbox', { name: 'Cords showing' });
  await cords.click();
  await app.enterFigure('Repair estimate', '180');
  await cords.click();
  await expect(app.text('Choose one to make this a finding.')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Done', app.dialog);
  await app.figure('Left front, outer').click();
  await pickDepths(app, 7, 8, 7);
  await app.tap('Hide the number pad');
  await app.back();
  const [first, second] = await summaryPages(app);
  expect(first).toMatch(/Left front tire: cords showing.*Safety.*\$180/);
  expect(second).toContain('Cords showing');
  expect(second).not.toContain('No flags');
});
