import { measure, picture, tapAt } from './support/drawings';
import { expect, test } from './support/test';

test('acceptance 7: of 100, 105, 98, 140 and 102 µm, only the 140 is called out', async ({
  app,
}) => {
  await app.start();
  await app.openTool('Paint');
  await app.tap('Measure in order');
  await measure(app, ['100', '105', '98', '140', '102']);
  await app.tap('Hide the number pad');

  await expect(app.text('Median 102 µm')).toBeInViewport();
  await expect(app.text('1 outlier')).toBeVisible();
  await expect(picture(app, 'Paint thickness map').getByText(/%$/)).toHaveText(['+37%']);
  await expect(app.group('Left front door')).toContainText('37% thicker than the rest');
  await expect(app.text('Minor')).toHaveCount(1);
});

test('a pickup’s paint refuses 0, asks about a slip, and takes evidence on any panel', async ({
  app,
}) => {
  await app.start('Pickup');
  await app.openTool('Paint');
  await tapAt(picture(app, 'Paint thickness map'), 0.14, 0.6);
  await measure(app, ['100', '100', '130']);
  await app.tap('Previous');
  await measure(app, ['0']);
  await expect(app.page.getByRole('alert')).toContainText('must be above 0 µm');
  await expect(app.button('Tailgate: 130 µm')).toBeVisible();

  await measure(app, ['1300']);
  await expect(app.dialog).toContainText('1,300 µm is thicker than paint usually reads');
  await app.tap('Fix it');
  await app.tap('Backspace');
  await app.tap('Hide the number pad');
  await expect(app.group('Tailgate')).toContainText('30% over median');
  await expect(app.text('No outliers')).toBeVisible();

  await app.photograph('Tailgate paint');
  await app.openItem('Tailgate');
  await app.field('Note').fill('Replaced under warranty');
  await app.relaunch();
  await expect(app.field('Note')).toHaveValue('Replaced under warranty');
  await app.tap('Done');
  await expect(app.button('Photo 1 of Tailgate paint')).toBeInViewport();
});
