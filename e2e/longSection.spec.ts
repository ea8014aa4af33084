import { storeLongList } from './support/templateSteps';
import { expect, test } from './support/test';

test('a long section opens at a far item, and every earlier one stays within reach', async ({
  app,
}) => {
  await storeLongList(app, 70);
  await app.start('Long list');
  await app.openSection('Everything');
  await app.findItem('Item 40');
  await expect(app.group('Item 40')).toBeInViewport();
  await expect(app.group('Item 1')).toHaveCount(0);

  await app.tap('Show earlier items');
  await expect(app.group('Item 33')).toBeInViewport();
  await app.tap('Show earlier items');
  await expect(app.group('Item 15')).toBeInViewport();
  await expect(app.button('Show earlier items')).toHaveCount(0);
  const titles = await app.page
    .getByRole('group', { name: /^Item \d+$/ })
    .evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel));
  expect(titles.slice(0, 40)).toEqual(Array.from({ length: 40 }, (_, at) => `Item ${at + 1}`));
});

test('Previous brings up a box whose row was not drawn yet', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await storeLongList(app, 150);
  await app.start('Long list');
  await app.openSection('Everything');
  await app.findItem('Item 103');
  await app
    .button(/^Item 103[:,]/)
    .first()
    .click();
  for (let step = 0; step < 3; step++) await app.tap('Previous');
  await app.button('Previous').click({ trial: true });
  await expect(app.figure('Item 65, Rear')).toBeInViewport({ ratio: 0.99 });
});
