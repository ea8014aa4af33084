import { readAdapter, searchFor, startReading, typeCodes } from './support/codes';
import { expect, test } from './support/test';

test.use({ knobs: { adapterSpeed: 'instant' } });

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.openTool('Codes');
});

test('a full read notices cleared codes, takes a photo and locks at signing', async ({ app }) => {
  await app.tap('Camera');
  await app.tap('Take photo');
  await app.tap('Done');
  await expect(app.text('Photos only')).toBeVisible();
  await readAdapter(app, 'justCleared');
  await expect(app.text('Codes may have been cleared recently')).toBeVisible();
  await expect(app.text('5 of 8 complete')).toBeVisible();
  await expect(app.button(/clear/i)).toHaveCount(0);
  await expect(app.button('Photo 1 of Code scan')).toBeVisible();

  await app.back();
  await expect(app.group('Tools')).toContainText('Cleared?');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Codes');
  await expect(app.group('P0171 Pending')).toContainText('Mixture too lean, bank 1');
  await expect(app.button('Read again')).toBeHidden();
  await app.group('P0171 Pending').click();
  await expect(app.text('Signed – locked')).toBeVisible();
});

test('a dropped link keeps what was read, and reading again keeps typed codes', async ({ app }) => {
  await typeCodes(app, 'b1342');
  await readAdapter(app, 'droppedLink');
  await expect(app.text('The connection was lost')).toBeVisible();
  await expect(app.text('Partial scan, 5 codes')).toBeVisible();
  const rows = await app.sql(`select * from entries where key = 'scan'`);
  expect(JSON.stringify(rows)).toContain('P0420');

  await readAdapter(app, 'codes');
  await expect(app.text('5 stored, 1 pending')).toBeVisible();
  await readAdapter(app, 'droppedLink');
  await expect(app.text('The connection was lost')).toBeVisible();
  await expect(app.text('5 stored, 1 pending')).toBeVisible();
});

test('clones are read, a cancel keeps a full read, and typed codes stand apart', async ({
  app,
}) => {
  for (const clone of ['noCheckByte', 'ignoresHeaders', 'waitDots'] as const) {
    await readAdapter(app, clone);
    await expect(app.text(/^[1-9] stored, /)).toBeVisible();
    await readAdapter(app, 'healthy');
    await expect(app.text('No stored or pending codes')).toBeVisible();
  }
  await readAdapter(app, 'fewWarmUps');
  await expect(app.text('7 of 8 complete')).toBeVisible();
  await expect(app.text('Codes may have been cleared')).toBeHidden();

  await searchFor(app, 'fewWarmUps');
  await app.turnKnob('adapterSpeed', 'slow');
  await app.tap('Simulated OBDII');
  await expect(app.text(/Step [45] of 6/)).toBeVisible({ timeout: 40_000 });
  await app.tap('Cancel');
  await expect(app.text('No stored or pending codes')).toBeVisible();

  await typeCodes(app, 'P0301 P0302 B1342');
  await expect(app.heading('From the adapter')).toBeVisible();
  await expect(app.text('0 stored, 0 pending')).toBeVisible();
  await expect(app.heading('Typed by the inspector')).toBeVisible();
  await expect(app.text('3 stored')).toBeHidden();
});

test('a silent adapter times out, and is never shown as a clean car', async ({ app }) => {
  await readAdapter(app, 'silentAdapter');
  await expect(app.text('The adapter did not answer')).toBeVisible();
  await readAdapter(app, 'silentVehicle');
  await expect(app.text('The vehicle did not answer')).toBeVisible();
  await expect(app.text(/No stored|0 stored/)).toHaveCount(0);
  await app.back();
  await expect(app.group('Tools')).toContainText('Not read');
});

test('leaving the screen stops the read', async ({ app }) => {
  await app.turnKnob('adapterSpeed', 'usual');
  await startReading(app, 'codes');
  await app.turnKnob('adapterSpeed', 'slow');
  await app.back();
  await app.turnKnob('adapterSpeed', 'instant');
  // Long enough for a read that was still running to finish.
  await app.page.waitForTimeout(2_000);
  await expect(app.group('Tools')).toContainText('Not read');
});

test('denial says what to do, and codes can be typed and corrected', async ({ app }) => {
  await searchFor(app, 'denied');
  await expect(app.text('Bluetooth is not allowed')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();

  await typeCodes(app, 'p0171, p03', 'Pending');
  await expect(app.text('“p03” is not a code')).toBeVisible();
  await app.field('Codes').fill('p0171, PO300 u 0100');
  await app.tap('Add');
  await expect(app.group('P0300 Pending')).toContainText('Typed by the inspector');
  await app.tap('Remove P0171');
  await expect(app.group('P0171 Pending')).toBeHidden();
  await app.back();
  await expect(app.group('Tools')).toContainText('2 codes');
});

test('no scan needs a reason, and a chip adds to a typed one', async ({ app }) => {
  await app.tap('No scan');
  await app.tap('Record');
  await expect(app.text('Give a reason')).toBeVisible();
  await app.field('Why was there no scan?').fill('Tracker in the port');
  await app.dialog.getByRole('checkbox', { name: 'Seller refused' }).click();
  await app.tap('Record');
  await expect(app.dialog).toBeHidden();
  await expect(app.text('Tracker in the port; Seller refused')).toBeVisible();
  await app.back();
  await expect(app.group('Tools')).toContainText('No scan');
});

test('a second tap from a glove loses no codes', async ({ app }) => {
  await typeCodes(app, 'P0301 P0302 P0303');
  await app.button('Remove P0301').dblclick();
  await expect(app.text('2 codes typed').first()).toBeVisible();

  await app.tap('No scan');
  await app.field('Why was there no scan?').fill('Wrong vehicle');
  await app.tap('Replace');
  // On a small phone, this button lies under Replace.
  await app.tap('Connect');
  await app.tap('Undo');
  await app.tap('Cancel');
  await expect(app.group('P0302 Stored')).toBeVisible();
});
