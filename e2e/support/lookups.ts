import { expect } from '@playwright/test';
import type { Inspector } from './inspector';

export const ACCORD = '1HGCM82633A004352';
/** Decoded as "Bolt", and filed under BOLT EV. */
export const BOLT = '1G1FW6S09N4112345';

/** From the overview to Exports. */
export async function signWithOneAnswer(app: Inspector) {
  await app.openSection('Body');
  await app.answer('Panel gaps and alignment', 'Pass');
  await app.back();
  await app.sign();
}

export function openTab(app: Inspector, name: string) {
  return app.page.getByRole('tab', { name, exact: true }).click();
}

export function markNonStandard(app: Inspector) {
  return app.page.getByRole('checkbox', { name: 'Pre-1981 or non-standard' }).click();
}

export function cells(app: Inspector) {
  return app.page.getByLabel(/^VIN( \w)+$/);
}

export function expectCells(app: Inspector, vin: string) {
  return expect(cells(app)).toHaveText(vin);
}

/** On Vehicle details. */
export async function changeVin(app: Inspector, vin: string) {
  await app.tap(/Change VIN/);
  await app.tap('Clear');
  await app.field('VIN').fill(vin);
  await app.tap('Confirm');
}

export function recallsTile(app: Inspector) {
  return app.button(/^Recalls/, app.group('Tools'));
}

export async function storedIdentity(app: Inspector) {
  await expect(app.group('Tools')).toBeVisible();
  const [{ entry }] = await app.sql("SELECT entry FROM entries WHERE key = 'identity'");
  return JSON.parse(entry);
}

/** With a stand-in that keeps failing: skips the hours up to the last attempt. */
export async function exhaustAttempts(app: Inspector) {
  await expect.poll(() => app.sql('SELECT attempts FROM lookup_jobs')).toEqual([{ attempts: 1 }]);
  await app.sql('UPDATE lookup_jobs SET attempts = 9, next_ms = 0');
  await app.relaunch();
  await expect(recallsTile(app)).toContainText('failed');
}
