import { CIVIC } from './support/inspector';
import { cells, expectCells, markNonStandard, openTab, storedIdentity } from './support/lookups';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.chooseTemplate('Sedan'));

test('acceptance 2: o and i type 0 and 1, and a wrong check digit blocks entry and lists candidates', async ({
  app,
  page,
}) => {
  await page.keyboard.type('oi');
  await app.tap('Q', app.group('VIN keypad'));
  await expectCells(app, '010');

  await app.tap('Clear');
  await page.keyboard.type('2hgfc2f6ikh54i93b');
  await page.keyboard.press('Enter');
  await expect(app.text('The check digit doesn’t match')).toBeVisible();
  await expect(app.button('Confirm')).toBeDisabled();
  await expect(app.group('Corrections').getByRole('button')).toHaveText([/2HGFC2F61KH541938/]);

  await app.tap(/B to 8/);
  await app.tap('Confirm');
  expect(await storedIdentity(app)).toEqual({
    vin: CIVIC,
    vinSource: 'typed',
    nonStandard: false,
    vinCorrection: 'lookalikes',
  });
});

test('a hardware keyboard types, moves, deletes and confirms', async ({ app, page }) => {
  await page.keyboard.type('2hg fc2f61-kh541x38');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Backspace');
  await expectCells(app, '2HGFC2F61KH54138');
  await page.keyboard.type('9');
  await page.keyboard.press('Enter');
  expect(await storedIdentity(app)).toMatchObject({ vin: CIVIC });
});

test('a tap on a cell moves the caret there, and brings back the keypad', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.keyboard.type('XHGXC2F6XXH54193X');
  for (const index of [16, 8, 0, 9, 3]) {
    await cells(app).locator('> div').nth(index).click();
    await expect(app.group('VIN keypad')).toBeVisible();
    await page.keyboard.type(CIVIC[index]);
  }
  await expectCells(app, CIVIC);
});

test('a hardware scanner’s leading I is left out', async ({ app, page }) => {
  await page.keyboard.type(`I${CIVIC}\n`);
  expect(await storedIdentity(app)).toMatchObject({ vin: CIVIC });
});

test('Back asks before it discards an unconfirmed VIN', async ({ app, page }) => {
  await page.keyboard.type('2hgfc2f61');
  await app.back();
  await app.tap('Stay');
  await page.keyboard.type('k');
  await expectCells(app, '2HGFC2F61K');

  await app.back();
  await app.tap('Discard');
  await expect(app.text('No VIN yet')).toBeVisible();
});

test('paste finds the VIN in a message, and says so when there is none', async ({ app, page }) => {
  const copy = (text: string) =>
    page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await copy(`Still for sale, vin: ${CIVIC.toLowerCase()}. Call me`);
  await app.tap('Paste');
  await expectCells(app, CIVIC);

  await copy('VIN 1HG CM826 33A 004352');
  await page.keyboard.press('Home');
  await page.keyboard.press('ControlOrMeta+v');
  await expectCells(app, '1HGCM82633A004352');

  await copy('See you at 5');
  await app.tap('Paste');
  await expect(app.text('There is no 17-character VIN in that text.')).toBeVisible();
  await expectCells(app, '1HGCM82633A004352');
});

test('a non-standard number gets back its letters and is not decoded', async ({ app, page }) => {
  await page.keyboard.type('8t0');
  await app.tap('Q', app.group('VIN keypad'));
  await page.keyboard.type('io12');
  await page.keyboard.press('Backspace');
  await expectCells(app, '8T00101');

  await markNonStandard(app);
  const number = app.field('VIN or chassis number');
  await expect(number).toHaveValue('8T0QIO1');
  await expect(app.text('I, O and Q are letters again')).toBeVisible();
  await number.fill('X'.repeat(26));
  await expect(app.button('Confirm VIN')).toBeDisabled();
  await number.fill('?');
  await number.press('Enter');
  await expect(app.text('A number needs at least one letter or digit.')).toBeVisible();
  await expect(app.button('Confirm VIN')).toBeDisabled();
  await number.fill(' 8t0q/io-1 ');
  await app.tap('Confirm VIN');

  expect(await storedIdentity(app)).toMatchObject({ vin: '8T0Q/IO-1', nonStandard: true });
  expect(await app.sql('SELECT * FROM lookup_jobs')).toEqual([]);
  await expect(app.text('Non-standard, unverified')).toBeVisible();
});

test('on a small phone the candidates take the keypad’s place', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.field('VIN').fill('2HGFC2F61KHS41938');
  await expect(app.group('Corrections').getByRole('button')).toHaveCount(3);
  await expect(app.group('Corrections')).toBeInViewport({ ratio: 1 });

  await app.tap('Edit');
  for (let step = 0; step < 6; step++) await app.tap('Move left');
  await app.tap('5', app.group('VIN keypad'));
  await expectCells(app, CIVIC);
  await expect(app.button('Confirm')).toBeEnabled();
});

test('Read says when it finds no VIN, and a misread gets the candidates of a typo', async ({
  app,
}) => {
  await app.turnKnob('plateText', 'MADE IN CANADA');
  await openTab(app, 'Read');
  await app.tap('Read the plate');
  await expect(app.text(/^No VIN found/)).toBeVisible();

  await app.turnKnob('plateText', 'MADE IN CANADA\nVIN 2HGFC2F6IKH54193B');
  await app.tap('Read the plate');
  await expect(app.button('Confirm VIN')).toBeDisabled();
  await app.tap(/B to 8/);
  await app.tap('Confirm VIN');
  expect(await storedIdentity(app)).toMatchObject({ vin: CIVIC, vinSource: 'ocr' });
});

test('a denied camera offers the settings and falls back to Type', async ({
  app,
  context,
  page,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openTab(app, 'Scan');
  await expect(app.button('Open settings')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Type/);
  await page.keyboard.type(CIVIC);
  await expect(app.button('Confirm')).toBeEnabled();
});
