import { readAdapter, searchFor, typeCodes } from '../support/codes';
import type { Inspector } from '../support/inspector';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test.use({ knobs: { adapterSpeed: 'instant' } });

async function openCodes(app: Inspector) {
  await app.start();
  await app.openTool('Codes');
}

test('connecting', async ({ app }) => {
  await openCodes(app);
  await shoot(app, 'codes-empty');
  await searchFor(app, 'denied');
  await shoot(app, 'codes-denied');
  await searchFor(app, 'nothingFound');
  await shoot(app, 'codes-searching');
  await expect(app.text('No adapter found')).toBeVisible({ timeout: 15_000 });
  await shoot(app, 'codes-nothing-found');
  await searchFor(app, 'healthy');
  await shoot(app, 'codes-choose');
  await app.turnKnob('adapterSpeed', 'slow');
  await app.tap('Simulated OBDII');
  await expect(app.text('Step 2 of 6')).toBeVisible();
  await shoot(app, 'codes-reading');
});

test('results', async ({ app }) => {
  await openCodes(app);
  await readAdapter(app, 'droppedLink');
  await shoot(app, 'codes-dropped');
  await readAdapter(app, 'healthy');
  await shoot(app, 'codes-healthy');
  await searchFor(app, 'healthy');
  await shoot(app, 'codes-choose-again');
  await app.tap('Cancel');
  await readAdapter(app, 'justCleared');
  await shoot(app, 'codes-cleared');
  await app.button('Camera').scrollIntoViewIfNeeded();
  await shoot(app, 'codes-cleared-end');
  await app.back();
  await shoot(app, 'codes-tile');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Codes');
  await shoot(app, 'codes-signed');
});

test('typed codes beside a clean read', async ({ app }) => {
  await openCodes(app);
  await readAdapter(app, 'healthy');
  await typeCodes(app, 'B1342 C0035');
  await shoot(app, 'codes-two-sources');
});

test('without an adapter', async ({ app }) => {
  await openCodes(app);
  await typeCodes(app, 'p0420, p042');
  await shoot(app, 'codes-type');
  await app.field('Codes').fill('p0420 b1342 P0128');
  await app.tap('Add');
  await shoot(app, 'codes-typed');
  await app.tap('No scan');
  await app
    .field('Why was there no scan?')
    .fill('The port is hidden behind an aftermarket tracker that the seller would not unplug');
  await shoot(app, 'codes-no-scan-dialog');
  await app.tap('Replace');
  await shoot(app, 'codes-no-scan');
});
