import { openSettings } from './support/backup';
import { expect, test } from './support/test';

test('settings are kept, and change nothing in a signed export', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure('Battery voltage at rest', '12.1');
  await app.back();
  await expect.poll(() => app.sql('SELECT * FROM lookup_jobs')).toEqual([]);
  await app.sign();
  const asSigned = await app.receive(/^All data/);
  await app.back();
  await app.back();

  await openSettings(app, 'Sample inspector');
  await app.field('Name').fill('  Another inspector ');
  await app.field('Credentials').pressSequentially('Master technician');
  await app.tap('Done');
  await app.option('Metric').click();
  await app.group('Flag tread below').getByRole('button').last().click();
  await expect(app.group('Flag tread below')).toContainText('5/32');
  await app.option('mm').click();
  await app.group('Flag motorcycle tread below').getByRole('button').first().click();
  await app.tap(/^Appearance/);
  await app.option('Dark').click();
  await app.tap('Done');

  await app.relaunch();
  await openSettings(app);
  await expect(app.button(/^Another inspector Master technician/)).toBeVisible();
  await expect(app.option('Metric')).toBeChecked();
  await expect(app.group('Flag tread below')).toContainText('4.0 mm');
  await expect(app.group('Flag motorcycle tread below')).toContainText('1.9 mm');
  await expect(app.heading('Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');

  await app.page.getByRole('tab', { name: 'Inspections' }).click();
  await app.tap(/Honda/i);
  await app.tap('Exports');
  expect(await app.receive(/^All data/)).toEqual(asSigned);
});
