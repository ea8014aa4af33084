import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('hints, cautions and a lay buyer’s words', async ({ app }) => {
  await app.start();
  await app.openSection('Underside');
  await expect(app.text('held only by a jack')).toBeInViewport();
  await shoot(app, 'section-caution');

  await app.tap('Find an item');
  await app.page.getByRole('searchbox').fill('fan belt');
  await app.tap(/^Drive belt/);
  await expect(app.group('Drive belt and tensioner')).toContainText('Switch off before');
  await shoot(app, 'item-caution');

  await app.findItem('Measured cold cranking amps');
  await app.tap(/: blank$/, app.group('Measured cold cranking amps'));
  await expect(app.group('Number pad')).toContainText('Wear eye protection');
  await shoot(app, 'pad-caution');
});
