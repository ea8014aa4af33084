import { test } from '../support/barcodeCamera';
import { CIVIC, type Inspector } from '../support/inspector';
import {
  expectCells,
  markNonStandard,
  openTab,
  recallsTile,
  exhaustAttempts,
} from '../support/lookups';
import { expect } from '../support/test';
import { shoot } from './shoot';

async function shootRecalls(app: Inspector, state: string) {
  await app.openTool('Recalls');
  await shoot(app, `recalls-${state}`);
  await app.tap('Done');
}

async function shootFields(app: Inspector, state: string) {
  await app.openFromMenu('Vehicle details');
  await app.button(/^2HG/).evaluate((row) => row.scrollIntoView());
  await shoot(app, `fields-${state}`);
  await app.tap('Done');
}

test('reading a VIN', async ({ app, holdUpBarcode, context }) => {
  await app.turnKnob('online', false);
  await app.chooseTemplate('Sedan');
  await holdUpBarcode('Code39', CIVIC);
  await openTab(app, 'Scan');
  await expectCells(app, CIVIC);
  await shoot(app, 'vin-scanned');
  await openTab(app, 'Read');
  await shoot(app, 'vin-read-aiming');
  await app.turnKnob('plateText', '2HGFC2F6IKH54193B');
  await app.tap('Read the plate');
  await expect(app.group('Corrections')).toBeVisible();
  await shoot(app, 'vin-misread');
  await openTab(app, 'Type');
  await shoot(app, 'vin-mistyped');
  await app.back();
  await shoot(app, 'vin-leaving');
  await app.tap('Stay');
  await markNonStandard(app);
  await shoot(app, 'vin-non-standard');
  await markNonStandard(app);
  await app.tap('Clear');
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openTab(app, 'Scan');
  await expect(app.button('Open settings')).toBeVisible();
  await shoot(app, 'vin-denied');
});

test('lookups that wait, then arrive after signing', async ({ app }) => {
  await app.turnKnob('online', false);
  await app.start();
  await shoot(app, 'lookups-pending');
  await shootFields(app, 'pending');
  await shootRecalls(app, 'pending');
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.sign();
  await app.back();
  await app.turnKnob('online', true);
  await expect(recallsTile(app)).toContainText('2 found');
  await shoot(app, 'lookups-addendum');
  await shootFields(app, 'addendum');
  await shootRecalls(app, 'addendum');
});

test('lookups that fail, then answer', async ({ app }) => {
  await app.turnKnob('nhtsa', 'html');
  await app.start();
  await exhaustAttempts(app);
  await shootRecalls(app, 'failed');
  await app.turnKnob('nhtsa', 'samples');
  await app.openFromMenu('Vehicle details');
  await app.tap('Retry');
  await app.field('Model').fill('Civic Sport Touring hatchback, six-speed');
  await expect.poll(() => app.sql('SELECT * FROM lookup_jobs')).toEqual([]);
  await app.tap('Done');
  await shoot(app, 'lookups-fetched');
  await shootFields(app, 'edited');
});

test('other recall answers', async ({ app }) => {
  await app.start('Sedan', '1FT8W3BT7KEC12345');
  await expect(recallsTile(app)).toContainText('1 found');
  await shootRecalls(app, 'found');
  await app.back();
  await app.start('Classic', '1G1YY2187H5112345');
  await expect(recallsTile(app)).toContainText('0 found');
  await shootRecalls(app, 'none-found');
  await app.back();
  await app.chooseTemplate('Classic');
  await markNonStandard(app);
  await app.field('VIN or chassis number').fill('7R01C123456');
  await app.tap('Confirm VIN');
  await shoot(app, 'lookups-non-standard');
  await shootRecalls(app, 'not-looked-up');
});
