import { chooseBackup, launchDamaged, signWithPhotos } from '../support/backup';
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
