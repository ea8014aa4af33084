import { extractText } from 'unpdf';
import { CIVIC, MODEL_3 } from './support/inspector';
import { changeVin, expectCells, openTab } from './support/lookups';
import { expect, test } from './support/test';

test.use({ knobs: { plan: 'none', online: false, today: '2025-06-15' } });

test('a new VIN asks whose it is, and another vehicle waits behind the paywall', async ({
  app,
}) => {
  const rows = () => app.sql('SELECT * FROM entries ORDER BY key');
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.field('Client').fill('Dana Reyes');
  await app.field('Model').fill('Accord');
  await changeVin(app, '1HGCM82633A004352');
  await app.tap(/^The same, as typed/);
  await expect(app.button(/^1HGCM82633A004352/)).toBeVisible();
  await expect(app.field('Model')).toHaveValue('Accord');
  await changeVin(app, CIVIC);
  await app.tap(/^The same vehicle/);
  await expect(app.field('Model')).toHaveValue('');

  await app.field('Model').fill('Civic');
  const before = await rows();
  await changeVin(app, MODEL_3);
  await app.tap('Cancel');
  await app.tap('Confirm');
  await app.tap(/^Another vehicle/);
  await expect(app.heading('Unlock Treadmark')).toBeVisible();
  await app.tap('Close');
  await expectCells(app, MODEL_3);
  expect(await rows()).toEqual(before);

  await app.turnKnob('online', true);
  await app.tap('Confirm');
  await app.tap(/^Another vehicle/);
  await app.tap(/^Subscribe/);
  await expect(app.heading(/^2021 Tesla Model 3/)).toBeVisible();
  await app.back();
  await expect(app.button(/2021 Tesla Model 3.*Dana Reyes/)).toBeVisible();
  await expect(app.button(/2019 Honda Civic.*Dana Reyes/)).toBeVisible();
});

test.describe('with a plan', () => {
  test.use({ knobs: { online: false, today: '2025-06-15' } });

  test('a recomputed check digit is compared first, and never prints as passing', async ({
    app,
    page,
  }) => {
    await app.chooseTemplate('Sedan');
    await app.field('VIN').fill('2HGFC2F66KH54Z29Z');
    await expect(app.group('Corrections').getByRole('button').first()).toContainText(
      '2HGFC2F66KH542292',
    );

    await app.turnKnob('plateText', 'WAUZZZ8V1KA123451');
    await openTab(app, 'Read');
    await app.tap('Read the plate');
    await app.tap(/Check digit/);
    await app.tap('Cancel');
    await expect(app.button('Confirm VIN')).toBeDisabled();
    await app.tap(/Check digit/);
    await app.tap('All 17 match');
    await expectCells(app, 'WAUZZZ8V5KA123451');
    await expect(app.text('Check digit passes')).toBeHidden();
    await expect(app.text('1989 or 2019')).toBeVisible();
    await app.tap('Confirm VIN');
    await expect(app.button(/^About this vehicle.*Check digit corrected/)).toBeVisible();

    await app.openFromMenu('Vehicle details');
    await app.tap(/Check digit corrected.*then corrected/);
    await app.field('VIN').press('Backspace');
    await page.keyboard.type('1');
    await expect(app.text(/^It cannot vouch/)).toBeVisible();
    await app.back();
    await app.tap('Done');

    await app.openSection('Engine bay');
    await app.answer('Engine mounts', 'Pass');
    await app.back();
    await app.sign();
    const [{ record }] = await app.sql('SELECT * FROM signed_records');
    expect(record).toContain('"vinCorrection":"checkDigit"');
    for (const button of ['Share full report', /^Summary/, /^All data/]) {
      const { name, bytes } = await app.receive(button);
      const { text } = name.endsWith('.pdf')
        ? await extractText(new Uint8Array(bytes), { mergePages: true })
        : { text: bytes.toString() };
      expect(text).toContain('1989 or 2019 Audi');
      expect(text).toContain('Check digit corrected');
      expect(text).toContain('VIN read from the plate, then corrected');
      expect(text).not.toMatch(/Check digit passes|from the plate(?!,\sthen)/);
    }
  });
});
