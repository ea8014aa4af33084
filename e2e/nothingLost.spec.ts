import { launchKillable } from './support/killableBrowser';
import { expect, test } from './support/test';

const MOUNTS = 'Engine mounts';
const LONGEST_DEBOUNCE_MS = 300;

test('acceptance 12: a note survives the app being killed while it is typed', async ({
  appUrl,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  const { app, kill } = await launchKillable(profile, appUrl);
  const { clock } = app.page;
  await clock.install();
  await app.page.reload();
  await app.start();
  await app.openSection('Engine bay');
  await app.openItem(MOUNTS);
  await app.field('Note').click();

  // The app's timers get exactly the pause, while a slow machine's disk takes as long as it needs.
  await clock.pauseAt(Date.now() + 60_000);
  await app.field('Note').pressSequentially('Right mount split');
  await clock.runFor(LONGEST_DEBOUNCE_MS);
  // Not `app.sql`, which would first write what is waiting.
  const stored = () =>
    app.page.evaluate(() =>
      treadmark.storage.database.query('SELECT * FROM entries').then(JSON.stringify),
    );
  await expect.poll(stored).toContain('Right mount split');
  await app.field('Note').pressSequentially(' and leak');
  await kill();

  const reopened = await launchKillable(profile, appUrl);
  await expect(reopened.app.field('Note')).toHaveValue(/^Right mount split/);
  await reopened.close();
});

test('an answer given while writes are slow survives leaving and coming back', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.turnKnob('disk', 'slow');
  await app.answer(MOUNTS, 'Pass');
  await app.answer(MOUNTS, 'Fail');
  await app.back();
  await app.openSection('Engine bay');
  await expect(app.option('Fail', app.group(MOUNTS))).toBeChecked();
  await app.turnKnob('disk', 'sound');
  await app.relaunch();
  await expect(app.option('Fail', app.group(MOUNTS))).toBeChecked();
});

test('a full disk is said clearly, and the answer is saved once there is room', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer(MOUNTS, 'Pass');
  await app.turnKnob('disk', 'full');
  await app.answer('Valve cover gasket', 'Advisory');
  await expect(app.page.getByRole('alert')).toContainText(/not saved yet.*storage is full/);
  await app.tap(`Photograph ${MOUNTS}`);
  await app.tap('Take photo');
  await expect(app.text('The photo was not saved')).toBeVisible();
  await app.tap('Close');

  await app.turnKnob('disk', 'sound');
  await expect(app.text('Weight ×1.5 · Saved')).toBeVisible();
  await app.page.reload();
  await expect(app.score).toHaveAccessibleName(/Score 97\.0, 2 of/);
});

test('an update that first opens on a full disk asks for room, then opens whole', async ({
  app,
}) => {
  await app.start();
  await app.back();
  await app.sql('DROP TABLE chains');
  await app.sql('PRAGMA user_version = 1');
  await app.turnKnob('disk', 'full');
  await app.page.reload();
  await app.tap('Try again');
  await expect(app.heading('The phone’s storage is full')).toBeVisible();
  await expect(app.text(/damaged|Rescue/)).toHaveCount(0);
  await app.turnKnob('disk', 'sound');
  await app.tap('Try again');
  await expect(app.button(/^2019 Honda/)).toBeVisible();
});
