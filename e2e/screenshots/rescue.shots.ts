import {
  carryOn,
  chooseBackup,
  launchDamaged,
  openDamaged,
  openSettings,
  signWithPhotos,
} from '../support/backup';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('rescue', async ({ app }) => {
  await signWithPhotos(app);
  await launchDamaged(app, ['inspections', 'signed_records', 'preferences']);
  await shoot(app, 'rescue');
  await app.text('Own templates').scrollIntoViewIfNeeded();
  await shoot(app, 'rescue-ways');
  await app.turnKnob('disk', 'full');
  await app.tap('Save what survives');
  await expect(app.text(/storage is full/)).toBeVisible();
  await shoot(app, 'rescue-failed');
  await app.turnKnob('disk', 'sound');
  const { bytes } = await app.receive('Save what survives');
  await expect(app.heading('Backup saved')).toBeVisible();
  await app.tap(/^Carry on with what survives/);
  await shoot(app, 'rescue-carry-on');
  await app.tap('Cancel', app.dialog);
  await chooseBackup(app, bytes, /^Restore a backup/);
  await expect(app.button('Replace')).toBeVisible();
  await shoot(app, 'rescue-restore');
  await app.tap('Cancel');
  await expect(app.button('Save again')).toBeVisible();
});

test('damage in an app that opens', async ({ app }) => {
  await signWithPhotos(app);
  await app.start();
  await app.back();
  await openDamaged(app, ['frozen_templates', 'preferences']);
  await expect(app.button('Rescue')).toBeVisible();
  await shoot(app, 'rescue-offer');
  await openSettings(app, 'Back up to a folder');
  const { bytes } = await app.receive('Choose a folder');
  await expect(app.heading('Backup saved')).toBeVisible();
  await shoot(app, 'backup-losses');
  await app.tap('Done');
  await app.tap(/^Restore a backup/);
  await chooseBackup(app, bytes);
  await expect(app.button('Replace')).toBeVisible();
  await shoot(app, 'restore-losses');
  await app.tap('Rescue');
  await carryOn(app);
  await app.page.reload();
  await openSettings(app, 'Back up to a folder');
  await app.button('Delete damaged data').scrollIntoViewIfNeeded();
  await shoot(app, 'damaged-copies');
  await app.tap('Delete damaged data');
  await shoot(app, 'damaged-copies-confirm');
  await app.sql('PRAGMA user_version = 65');
  await app.page.reload();
  await expect(app.button('Rescue your data')).toBeVisible();
  await shoot(app, 'newer-data');
});

test('an update with no room to open', async ({ app }) => {
  await app.sql('DROP TABLE chains');
  await app.sql('PRAGMA user_version = 1');
  await app.turnKnob('disk', 'full');
  await app.page.reload();
  await expect(app.heading('The phone’s storage is full')).toBeVisible();
  await shoot(app, 'no-room-to-open');
});
