import { answerReplace, chooseBackup, openSettings, signWithPhotos } from '../support/backup';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test.use({ knobs: { plan: 'none' } });

test('settings', async ({ app }) => {
  await openSettings(app);
  await shoot(app, 'settings-new');
  await app.tap(/^Add your name/);
  await app.field('Name').fill('Sample inspector');
  await shoot(app, 'settings-inspector');
  await app.field('Name').fill('Sample inspector with a name that runs on to a second line');
  await app.field('Credentials').fill('Master technician, '.repeat(8));
  await app.tap('Done');
  await app.option('Metric').click();
  await app.option('mm').click();
  await shoot(app, 'settings-long');
  await app.tap(/^Appearance/);
  await shoot(app, 'settings-appearance');
  await app.tap('Done');
  await app.tap(/^About/);
  await shoot(app, 'settings-about');
});

test('paywall', async ({ app }) => {
  await openSettings(app, 'Plan and purchases');
  await shoot(app, 'paywall');
  await app.turnKnob('online', false);
  await shoot(app, 'paywall-offline');
});

test('buying a plan', async ({ app }) => {
  await app.turnKnob('store', 'unreachable');
  await openSettings(app, 'Plan and purchases');
  await expect(app.button('Try again')).toBeVisible();
  await shoot(app, 'paywall-unreachable');
  await app.turnKnob('store', 'refused');
  await app.turnKnob('plan', 'expired');
  await app.tap('Try again');
  await app.tap('Restore purchase');
  await app.tap(/^Subscribe/);
  await shoot(app, 'paywall-refused');
  await app.turnKnob('store', 'approves');
  await app.tap(/^Subscribe/);
  await expect(app.text('Purchase complete')).toBeVisible();
  await app.tap('Dismiss');
  await shoot(app, 'paywall-subscribed');
  await app.option(/^Lifetime/).click();
  await app.tap(/^Buy/);
  await shoot(app, 'paywall-lifetime');
});

test('backup and restore', async ({ app }) => {
  await signWithPhotos(app);
  const [photo] = await app.sql('SELECT inspection_id, id FROM photos');
  await app.page.evaluate(({ inspection_id, id }) => {
    const { services, photoFiles } = treadmark.storage;
    return services.files.remove(photoFiles.original(inspection_id, id));
  }, photo);
  await openSettings(app, 'Back up to a folder');
  await shoot(app, 'backup');
  await app.turnKnob('disk', 'full');
  await app.tap('Choose a folder');
  await shoot(app, 'backup-failed');
  await app.turnKnob('disk', 'slow');
  await app.tap('Choose a folder');
  await expect(app.heading('Backing up')).toBeVisible();
  await shoot(app, 'backup-running');
  // The crawler may have pressed it already.
  await app.button('Cancel').evaluateAll(([cancel]: HTMLElement[]) => cancel?.click());
  await app.turnKnob('disk', 'sound');
  const { bytes } = await app.receive('Choose a folder');
  await expect(app.heading('Backup saved')).toBeVisible();
  await shoot(app, 'backup-saved');
  await app.tap('Done');
  await shoot(app, 'settings');

  await app.tap(/^Restore a backup/);
  await shoot(app, 'restore');
  await chooseBackup(app, bytes.subarray(0, 9000));
  await shoot(app, 'restore-refused');
  await chooseBackup(app, bytes);
  await expect(app.button('Replace')).toBeVisible();
  await shoot(app, 'restore-verified');
  await app.tap('Replace');
  await shoot(app, 'restore-confirm');
  await app.tap('Cancel', app.dialog);
  await answerReplace(app);
  await expect(app.text('Backup restored')).toBeVisible();
  await shoot(app, 'restore-done');
});
