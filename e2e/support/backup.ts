import { expect } from '@playwright/test';
import { type Inspector, startsWith } from './inspector';

/** From any tab. With a row's title, it opens that row too. */
export async function openSettings(app: Inspector, row?: string) {
  await app.page.getByRole('tab', { name: 'Settings' }).click();
  if (row) await app.tap(startsWith(row));
}

/** From any tab, and back to Settings. Returns the backup's bytes. */
export async function backUp(app: Inspector) {
  await openSettings(app, 'Back up to a folder');
  const { bytes } = await app.receive('Choose a folder');
  await app.tap('Done');
  return bytes;
}

/** On the Restore or rescue screen. It does not wait for the check. */
export async function chooseBackup(
  app: Inspector,
  buffer: Buffer,
  button: string | RegExp = 'Choose a backup',
) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name: 'Treadmark-backup.tar', mimeType: 'application/x-tar', buffer });
}

/** Answers Replace, and confirms if there is work to lose. It does not wait for the reopening. */
export async function answerReplace(app: Inspector) {
  await expect(app.heading(/^This backup (passed every check|can be restored)$/)).toBeVisible({
    timeout: 60_000,
  });
  const asksAgain = await app.text('Replacing erases what is on this phone').isVisible();
  await app.tap('Replace');
  if (asksAgain) await app.tap('Replace', app.dialog);
}

/** From any tab, to the list of the restored inspections. */
export async function restoreBackup(app: Inspector, backup: Buffer) {
  await openSettings(app, 'Restore a backup');
  await chooseBackup(app, backup);
  await answerReplace(app);
  await expect(app.text('Backup restored')).toBeVisible();
  await app.tap('Dismiss');
}

/** The inspections' rows, their fingerprints, and the hash of each photo file as it is now. */
export async function storedData(app: Inspector) {
  const photos = await app.sql('SELECT * FROM photos WHERE deleted = 0 ORDER BY id');
  return {
    inspections: await app.sql(
      'SELECT id, created_at, signed_at, summary FROM inspections ORDER BY id',
    ),
    // Lookups can finish at any moment, so what they fetch is left out.
    entries: await app.sql(
      "SELECT * FROM entries WHERE key NOT IN ('decode', 'recalls') ORDER BY inspection_id, key",
    ),
    records: await app.sql('SELECT * FROM signed_records ORDER BY inspection_id'),
    photos,
    fileHashes: await app.page.evaluate((rows) => {
      const { services, photoFiles } = treadmark.storage;
      const paths = rows.map((row) => photoFiles.original(row.inspection_id, row.id));
      return Promise.all(
        paths.map((path) => services.files.read(path).then(services.hashes.sha256)),
      );
    }, photos),
  };
}

/** From the list and back to it: a signed inspection with a finding and two photos. */
export async function signWithPhotos(app: Inspector) {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Valve cover gasket', 'Fail');
  await app.photograph('Valve cover gasket', 2);
  await app.back();
  await app.sign();
  await app.back();
  await app.back();
}

/** Zeroes a page of each table, and relaunches onto the rescue screen once it has surveyed them. */
export async function launchDamaged(app: Inspector, tables: string[]) {
  await app.page.evaluate((names) => treadmark.damage(names), tables);
  await app.page.reload();
  await expect(app.page.getByRole('columnheader', { name: 'Survives' })).toBeVisible();
}

/** Zeroes a page of each table, and relaunches into the app, which still opens. */
export async function openDamaged(app: Inspector, tables: string[]) {
  await app.page.evaluate((names) => treadmark.damage(names), tables);
  await app.turnKnob('unopenable', '');
  await app.page.reload();
}

/** From the rescue screen to the list. */
export async function carryOn(app: Inspector) {
  await app.tap(/^Carry on with what survives/);
  await app.tap('Carry on', app.dialog);
  await expect(app.text('Your data is rebuilt')).toBeVisible();
}
