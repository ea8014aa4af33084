import { ABOUT } from './support/facts';

import { markNonStandard, recallsTile, exhaustAttempts } from './support/lookups';
import { expect, test } from './support/test';

test('acceptance 3: offline the VIN gives year, region and maker, and the rest fills in by itself online', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.start();
  await expect(app.heading('2019 Honda')).toBeVisible();
  await expect(app.button(ABOUT)).toContainText('Lookup pending');
  await expect(recallsTile(app)).toContainText('pending');
  await app.tap(ABOUT);
  await app.tap(/^Vehicle details/);
  await expect(app.text(/North America/)).toBeVisible();
  await expect(app.group('Model')).toContainText('pending');

  await app.reconnect();
  await expect(app.field('Model')).toHaveValue('Civic');
  await expect(app.group('Model')).toContainText('fetched');
  await app.back();
  await expect(recallsTile(app)).toContainText('2 found');
  await app.openTool('Recalls');
  await expect(app.text(/Source: Sample data, not from NHTSA, fetched/)).toBeVisible();
  await app.tap(/^SAMPLE-001.*Reported Feb 1, 2021/);
  await expect(app.group('SAMPLE-001')).toContainText('the fuel pump can stop while driving');
});

test('acceptance 4: an edited model survives a refetch', async ({ app, page }) => {
  await app.start();
  await expect(recallsTile(app)).toContainText('2 found');
  await app.openFromMenu('Vehicle details');
  const model = app.field('Model');
  await expect(model).toHaveValue('Civic');

  await model.clear();
  await model.pressSequentially('Civic Si');
  await Promise.all([page.waitForResponse(/DecodeVinValues/), app.tap('Fetch again')]);
  await expect.poll(() => app.sql('SELECT * FROM lookup_jobs')).toEqual([]);
  await expect(model).toHaveValue('Civic Si');
  await expect(app.group('Model')).toContainText('edited');

  await app.tap('Done');
  await app.openTool('Recalls');
  await expect(app.text(/Searched for 2019 Honda Civic Si; 2019 Honda Civic\./)).toBeVisible();
  await expect(app.text('2 campaigns')).toBeVisible();

  await app.tap('Done');
  await app.openFromMenu('Vehicle details');
  await app.tap('Reset to Civic');
  await expect(model).toHaveValue('Civic');
  await expect(app.group('Model')).toContainText('fetched');
});

test('a non-standard VIN is not looked up until year, make and model are typed', async ({
  app,
}) => {
  await app.chooseTemplate('Classic');
  await markNonStandard(app);
  await app.field('VIN or chassis number').fill('7R01C123456');
  await app.tap('Confirm VIN');
  await app.openTool('Recalls');
  await expect(app.heading('Not looked up')).toBeVisible();
  await expect(app.text('Still to type: year, make, model')).toBeVisible();

  await app.tap('Vehicle details');
  await app.field('Year').fill('67');
  await app.field('Make').fill(' ford');
  await expect(app.group('Year')).toContainText('four digits');
  await app.field('Year').fill('196');
  await app.tap('Done');
  await expect(app.group('Year')).toContainText('four digits');
  await app.field('Year').fill('1967');
  await app.field('Model').fill('Mustang');
  await app.tap('Done');
  await expect(app.text(/Searched for 1967 Ford Mustang\./)).toBeVisible();
  await expect(app.text(/lists no model names for this make and year/)).toBeVisible();
});

test('a lookup fails after ten attempts, and Retry after signing gives an addendum', async ({
  app,
}) => {
  await app.turnKnob('nhtsa', 'html');
  await app.start();
  await exhaustAttempts(app);

  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.sign();
  const signed = await app.sql('SELECT * FROM signed_records');
  await app.back();
  await app.openTool('Recalls');
  await expect(app.heading('Lookup failed')).toBeVisible();

  await app.turnKnob('nhtsa', 'samples');
  await app.tap('Retry');
  await expect(app.text('2 campaigns')).toBeVisible();
  await expect(app.text(/This arrived after signing/)).toBeVisible();
  await app.tap('Done');
  await app.openFromMenu('Vehicle details');
  await expect(app.group('Model')).toContainText('after signing');
  expect(await app.sql('SELECT * FROM signed_records')).toEqual(signed);
});
