import { ABOUT, chooseFacts, LEFT_OUT } from './support/facts';
import { MODEL_3 } from './support/inspector';
import { expect, test } from './support/test';

test('offline, three taps fit the list to an electric car, and items can be brought back', async ({
  app,
  context,
}) => {
  await app.chooseTemplate('Sedan');
  await context.setOffline(true);
  await app.field('VIN').fill(MODEL_3);
  await app.tap('Confirm');
  await app.tap('Continue: Vehicle');
  await expect(app.dialog).toContainText('Assumed: Gas');
  await expect(app.dialog.getByRole('radio', { checked: true })).toHaveCount(0);
  await chooseFacts(app, 'Sedan', 'Electric');
  await expect(app.option('Manual')).toBeHidden();
  await app.tap('Done');
  await expect(app.button('Continue: Photos')).toBeVisible();
  await expect(app.button(ABOUT)).toContainText('Sedan · Electric · Assumed: Front-wheel drive');

  await app.openSection('Fluids');
  await expect(app.group('Engine oil')).toBeHidden();
  await app.tap(LEFT_OUT);
  await app.tap(/^Engine oil Bring back/);
  await expect(app.group('Engine oil')).toBeVisible();
  await app.tap('Undo');
  await expect(app.group('Engine oil')).toBeHidden();
  await app.findItem('Engine mounts');
  await app.answer('Engine mounts', 'Pass');
  await app.back();

  await app.tap('Finish');
  await app.tap(/^Confirm 1 fact/);
  await chooseFacts(app, 'AWD');
  await app.tap('Undo');
  await expect(app.option('AWD')).not.toBeChecked();
  await chooseFacts(app, 'Rear');
  await app.tap('Done');
  await expect(app.group('Check before signing')).not.toContainText('Confirm');
  await app.prepareToSign();
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();
  const [{ record }] = await app.sql('SELECT record FROM signed_records');
  expect(JSON.parse(record).report.facts.map(({ value }) => value)).toEqual([
    'sedan',
    'electric',
    'rear',
  ]);
});

test('an electric car begun as a sedan is offered the EV list, and stays on it', async ({
  app,
}) => {
  await app.start('Sedan', MODEL_3);
  await app.tap(/^Switch to “EV/);
  await expect(app.button(/^Switch to “EV/)).toBeHidden();
  await app.relaunch();
  await expect(app.heading('2021 Tesla Model 3')).toBeVisible();
  await expect(app.button(ABOUT)).toContainText('Sedan · Electric · AWD');
  expect(await app.sql("SELECT template ->> 'name' AS name FROM frozen_templates")).toEqual([
    { name: 'EV, PHEV' },
  ]);
});
