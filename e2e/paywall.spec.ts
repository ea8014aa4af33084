import { extractText } from 'unpdf';
import { openSettings } from './support/backup';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';

const SUBSCRIBE = 'Subscribe for $79.99 per year';

test.use({ knobs: { plan: 'none', today: '2025-06-15' } });

async function meetPaywall(app: Inspector) {
  await app.tap(/^New( inspection)?$/);
  await app.tap(/^Classic/);
  await expect(app.heading('Unlock Treadmark')).toBeVisible();
}

test('a second inspection starts after a purchase, and after nothing less', async ({ app }) => {
  await app.start();
  await app.back();
  await meetPaywall(app);
  await expect(app.page.getByRole('radio')).toHaveText([
    /Weekly.*\$6\.99per week/,
    /Yearly.*\$79\.99per year/,
    /Lifetime.*\$199\.99once/,
  ]);
  await app.tap('Privacy');
  await expect(app.heading('About and privacy')).toBeVisible();
  await app.back();
  await app.tap('Restore purchase');
  await expect(app.text('No purchase to restore')).toBeVisible();
  for (const [store, message] of Object.entries({
    cancelled: 'Purchase canceled',
    refused: 'The store refused the payment',
    unreachable: 'The store could not be reached',
  })) {
    await app.turnKnob('store', store);
    await app.tap(SUBSCRIBE);
    await expect(app.text(message)).toBeVisible();
  }
  await app.tap('Close');
  await expect(app.heading('New inspection')).toBeVisible();
  expect(await app.sql('SELECT id FROM inspections')).toHaveLength(1);

  await app.tap(/^Classic/);
  await expect(app.button('Try again')).toBeVisible();
  await app.turnKnob('store', 'approves');
  await app.tap('Try again');
  await app.option(/^Weekly/).click();
  await app.tap('Subscribe for $6.99 per week');
  await expect(app.heading('VIN')).toBeVisible();
  expect(await app.sql('SELECT id FROM inspections')).toHaveLength(2);
});

test('each export asks for a plan, and a restored purchase carries on with it', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Export a draft');
  for (const file of [/^Full report/, /^Summary/, /^Full-size photos/, 'Preview']) {
    await app.tap(file);
    await expect(app.heading('Choose a plan to export')).toBeVisible();
    await app.tap('Close');
  }
  await app.tap(/^All data/);
  await app.turnKnob('plan', 'yearly');
  expect((await app.receive('Restore purchase')).name).toMatch(/\.csv$/);
});

test('a signed report is shared once after a purchase that waited for a signal', async ({
  app,
}) => {
  const shared: string[] = [];
  app.page.on('download', (download) => shared.push(download.suggestedFilename()));
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Fail');
  await app.back();
  await app.sign();

  await app.turnKnob('online', false);
  await app.tap('Share full report');
  await app.tap('Restore purchase');
  await expect(app.text('No signal')).toBeVisible();
  await app.turnKnob('online', true);
  await expect(app.button(SUBSCRIBE)).toBeVisible();
  await expect(app.text('The store could not be reached')).toBeHidden();

  const { name, bytes } = await app.receive(SUBSCRIBE);
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  expect(text).toContain('Engine mounts');
  await expect(app.button('Share full report')).toBeEnabled();
  expect(shared).toEqual([name]);
});

test('a double tap on Share buys nothing, and one on Close stays on Exports', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Export a draft');
  await app.button('Share full report').dblclick({ delay: 100 });
  await expect(app.button(SUBSCRIBE)).toBeVisible();
  await app.button('Close').dblclick({ delay: 20 });
  await app.tap(/^All data/);
  await expect(app.heading('Choose a plan to export')).toBeVisible();
});

test('signing uses up the free inspection, and deleting a draft does not', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Delete inspection');
  await app.tap('Delete', app.dialog);
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.sign();
  await app.back();
  await app.openFromMenu('Delete inspection');
  await app.dialog.getByRole('textbox').fill('DELETE');
  await app.tap('Delete', app.dialog);
  await expect(app.button('New inspection')).toBeVisible();
  await app.page.evaluate(() => treadmark.storage.plan.saved());
  await app.relaunch();
  await meetPaywall(app);
});

test('a plan holds until a check succeeds, and drafts stay open after it ends', async ({ app }) => {
  await app.start();
  await app.back();
  await openSettings(app, 'Plan and purchases');
  await app.tap(SUBSCRIBE);
  await expect(app.text('Purchase complete')).toBeVisible();
  await expect(app.button(/^(Subscribe|Buy)/)).toBeHidden();

  await app.turnKnob('store', 'unreachable');
  await app.turnKnob('plan', 'expired');
  await app.relaunch();
  await openSettings(app);
  await expect(app.text('Yearly · renews Jun 15, 2026')).toBeVisible();

  await app.turnKnob('online', false);
  await app.turnKnob('store', 'approves');
  await app.relaunch();
  await openSettings(app);
  await expect(app.text('Yearly · renews Jun 15, 2026')).toBeVisible();
  await app.turnKnob('online', true);
  await expect(app.text(/plan ended/)).toBeVisible();

  await app.page.getByRole('tab', { name: 'Inspections' }).click();
  await app.tap(/Honda/i);
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await expect(app.option('Pass', app.group('Engine mounts'))).toBeChecked();
});
