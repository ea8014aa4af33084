import { extractText } from 'unpdf';
import { readCsv } from '../test/readExports';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';

async function failWith(app: Inspector, item: string, quickNote: string) {
  await app.openItem(item);
  await app.option('Fail', app.dialog).click();
  await app.dialog.getByText(quickNote, { exact: true }).click();
  await app.tap('Done');
  await expect(app.group(item)).toContainText(`${quickNote}.`);
}

/** From a section. */
async function summaryFrontPage(app: Inspector) {
  await app.back();
  await app.openFromMenu('Export a draft');
  const { text } = await extractText(new Uint8Array((await app.receive(/^Summary/)).bytes));
  return text[0].replace(/\s+/g, ' ');
}

function turnTo(app: Inspector, section: string) {
  return app.page.getByRole('tab', { name: section }).click();
}

test('the summary of a walk-away car says what is wrong with it, once', async ({ app }) => {
  await app.start();
  await app.openSection('History');
  await failWith(app, 'VIN on dash, door and title', 'Numbers differ');
  await failWith(app, 'Flood damage', 'Silt under the carpet');
  await turnTo(app, 'Underside');
  await app.answer('Catalytic converter', 'Fail');

  const headlines = [
    'VIN on dash, door and title: numbers differ',
    'Flood damage: silt under the carpet',
    'Catalytic converter: failed',
  ];
  const page = await summaryFrontPage(app);
  headlines.forEach((headline, index) => expect(page).toContain(`${index + 1} ${headline}`));
  expect(page.match(/numbers differ|silt under|failed/gi)).toHaveLength(3);

  const rows = readCsv((await app.receive(/^All data/)).bytes);
  expect(rows.map(({ headline }) => headline).filter(Boolean)).toEqual(headlines);
});

test('the summary of a flooded pickup names the flood above nine moderate faults', async ({
  app,
}) => {
  await app.start('Pickup');
  await app.openSection('History');
  await failWith(app, 'Flood damage', 'Rusty seat rails');
  for (const [section, items] of Object.entries({
    'Engine bay': [
      'Engine mounts',
      'Valve cover gasket',
      'Drive belt and tensioner',
      'Coolant hoses and clamps',
      'Radiator and fans',
    ],
    'Frame and axles': [
      'Springs, shackles and shocks',
      'Engine and transmission seals',
      'Differentials and axle seals',
      'Exhaust and hangers',
    ],
  })) {
    await turnTo(app, section);
    for (const item of items) await app.answer(item, 'Fail');
  }

  const page = await summaryFrontPage(app);
  expect(page).toContain('1 Flood damage: rusty seat rails');
  expect(page.split('Flood damage')[1].match(/: failed/g)).toHaveLength(9);
});
