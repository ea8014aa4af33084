import {
  answerReplace,
  backUp,
  carryOn,
  chooseBackup,
  launchDamaged,
  openDamaged,
  openSettings,
  restoreBackup,
  signWithPhotos,
  storedData,
} from './support/backup';
import { Inspector } from './support/inspector';
import { expect, test } from './support/test';

test('a fresh install gets the same records and photos, still locked', async ({
  app,
  appUrl,
  browser,
}) => {
  await signWithPhotos(app);
  const original = await storedData(app);
  const backup = await backUp(app);
  await expect(app.text(/^Last backup .* KB$/)).toBeVisible();

  const other = new Inspector(await browser.newPage());
  await other.launch(appUrl, { plan: 'none' });
  await restoreBackup(other, backup);
  const restored = await storedData(other);
  expect(restored).toEqual(original);
  expect(restored.records).toHaveLength(1);
  expect(restored.fileHashes).toEqual([original.photos[0].sha256, original.photos[1].sha256]);

  await other.tap(/Honda/i);
  await other.openSection('Engine bay');
  await expect(other.button('Photo 2 of Valve cover gasket').locator('img')).toBeAttached();
  await other.tap(/^Engine mounts/);
  await expect(other.text('Signed – locked')).toBeVisible();
  await expect(other.sql('DELETE FROM entries')).rejects.toThrow('signed and locked');
  await other.page.close();
});

test('a refused, cancelled or interrupted restore changes nothing, and Replace all', async ({
  app,
}) => {
  await app.start('Classic');
  await app.back();
  const backedUp = await storedData(app);
  const backup = await backUp(app);
  await app.page.getByRole('tab', { name: 'Inspections' }).click();
  await app.start();
  await app.back();
  const before = await storedData(app);

  await openSettings(app, 'Restore a backup');
  const altered = Buffer.from(backup);
  altered[5000] ^= 1;
  for (const [file, cause] of [
    [backup.subarray(0, -2000), 'It is cut short.'],
    [altered, 'It was altered or damaged'],
    [Buffer.from('A shopping list'), 'That file is not a Treadmark backup.'],
  ] as const) {
    await chooseBackup(app, file);
    await expect(app.text(cause)).toBeVisible();
  }

  await chooseBackup(app, backup);
  await expect(app.page.getByRole('row', { name: 'Inspections 2 1' })).toBeVisible();
  await app.tap('Cancel');
  await app.tap(/^Restore a backup/);
  await chooseBackup(app, backup);
  await expect(app.button('Replace')).toBeVisible();
  await app.page.reload();
  await expect(app.heading('Inspections')).toBeVisible();
  expect(await storedData(app)).toEqual(before);

  // More restores than the browser has database files for, unless old ones are deleted.
  for (let round = 0; round < 6; round++) await restoreBackup(app, backup);
  await expect(app.button(/Honda/i)).toHaveCount(1);
  expect(await storedData(app)).toEqual(backedUp);
});

test('a backup can be cancelled, and says when the disk is full', async ({ app }) => {
  await openSettings(app, 'Back up to a folder');
  await app.turnKnob('disk', 'slow');
  await app.tap('Choose a folder');
  await app.tap('Cancel');
  await expect(app.text('Backup canceled')).toBeVisible();
  await app.turnKnob('disk', 'full');
  await app.tap('Choose a folder');
  await expect(app.text('The backup was not saved')).toBeVisible();
  await expect(app.text(/storage is full/)).toBeVisible();
  await expect(app.text('No backup yet')).toBeVisible();
});

test('damaged data launches the rescue screen, which saves, carries on and restores', async ({
  app,
}) => {
  await signWithPhotos(app);
  const { inspections, records, fileHashes } = await storedData(app);
  await launchDamaged(app, ['inspections', 'photos']);
  await app.tap(/^Try again/);
  await expect(app.text('Every inspection survives')).toBeVisible();
  const { bytes } = await app.receive('Save what survives');
  await carryOn(app);
  expect(await storedData(app)).toMatchObject({ inspections, records, fileHashes });

  await app.page.evaluate(async () => {
    const { storage } = treadmark;
    await storage.close();
    await storage.services.databases.remove(storage.folder);
  });
  await app.page.reload();
  await expect(app.text(/^2 photos have no record/)).toBeVisible();
  await chooseBackup(app, bytes, /^Restore a backup/);
  await answerReplace(app);
  await expect(app.text('Backup restored')).toBeVisible();
  expect(await storedData(app)).toMatchObject({ inspections, records, fileHashes });
});

test('damage that lets the app open, or passes for a newer release, leads to the rescue', async ({
  app,
}) => {
  await app.start();
  await app.back();
  await openDamaged(app, ['frozen_templates']);
  await app.tap('Rescue');
  await carryOn(app);
  await app.start();
  await app.back();

  await app.sql('PRAGMA user_version = 65');
  await app.page.reload();
  await app.tap('Rescue your data');
  await carryOn(app);
  await expect(app.button(/Honda/i)).toHaveCount(2);

  await openSettings(app, 'Back up to a folder');
  await app.tap('Delete damaged data');
  await app.tap('Delete', app.dialog);
  await expect(app.text('Damaged data deleted')).toBeVisible();
  await expect(app.button('Delete damaged data')).toBeHidden();
});
