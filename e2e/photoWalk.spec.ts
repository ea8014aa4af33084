import { doubleTap } from './support/glove';
import { expect, test } from './support/test';

const VIEWS = [
  'front-left',
  'front-right',
  'rear-right',
  'rear-left',
  'odometer',
  'vin-plate',
  'engine',
  'cabin',
];
const KEPT = 'SELECT id, subject FROM photos WHERE NOT deleted ORDER BY rowid';

test('the eight views take 10 taps, from the overview and back', async ({ app }) => {
  await app.start();
  const taps = await app.countTaps(async () => {
    await app.tap('Continue: Photos');
    for (const position of VIEWS.keys()) {
      await expect(app.heading(new RegExp(`^${position + 1} of 8`))).toBeVisible();
      await app.tap('Take photo');
    }
    await app.tap('Done');
  });
  expect(taps).toBe(10);
  await expect(app.button(/^Vehicle photos/)).toContainText('8 of 8');
  await expect(app.button(/^Continue/)).not.toContainText('Photos');
  expect(await app.sql(KEPT)).toMatchObject(VIEWS.map((id) => ({ subject: `view:${id}` })));
});

test('the walk survives a bounce and a failed shot, retakes, resumes and skips', async ({
  app,
}) => {
  await app.start();
  await app.tap('Continue: Photos');
  await expect(app.button('Take photo')).toBeEnabled();
  await doubleTap(app.button('Take photo'));
  await expect(app.button('Photo 1 of Left front')).toBeEnabled();
  await app.option('2×').click();
  await expect(app.option('2×')).toBeChecked();

  await app.turnKnob('disk', 'full');
  await app.tap('Take photo');
  await expect(app.text('The photo was not saved')).toBeVisible();
  await app.turnKnob('disk', 'sound');
  await expect(app.heading('2 of 8 · Right front')).toBeVisible();

  const before = await app.sql(KEPT);
  expect(before).toHaveLength(1);
  await app.tap('Photo 1 of Left front');
  await app.field('Caption').fill('As parked');
  await app.tap('Retake');
  await app.tap('Take photo');
  await expect(app.text('Photo replaced')).toBeVisible();
  await expect(app.field('Caption')).toHaveValue('As parked');
  expect(await app.sql(KEPT)).toMatchObject([{ id: expect.not.stringMatching(before[0].id) }]);
  await app.tap('Undo');
  expect(await app.sql(KEPT)).toEqual(before);
  await app.tap('Done');

  await app.tap('Close');
  await app.tap('Continue: Photos');
  await app.tap('Skip');
  await expect(app.heading('3 of 8 · Right rear')).toBeVisible();
  await app.tap('Close');
  await app.relaunch();
  await expect(app.button(/^Continue/)).not.toContainText('Photos');
  await app.tap(/^Vehicle photos/);
  await expect(app.heading('2 of 8 · Right front')).toBeVisible();
});

test('from Finish, the walk goes through the findings that have no photo', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Advisory');
  await app.answer('Valve cover gasket', 'Fail');
  await app.back();
  await app.tap('Finish');
  await app.tap(/Photograph them$/);
  await app.tap('Take photo');
  await expect(app.button('Photo 1 of Valve cover gasket')).toBeEnabled();
  await app.tap('Take photo');
  await expect(app.text('2 of 2 taken')).toBeVisible();
  await app.tap('Done');
  await expect(app.heading('Finish')).toBeVisible();
  await expect(app.button(/Photograph (it|them)$/)).toBeHidden();
});
