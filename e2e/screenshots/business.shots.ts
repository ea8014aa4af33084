import { openSettings } from '../support/backup';
import { clearLogo, pickLogo } from '../support/business';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('business', async ({ app }) => {
  await openSettings(app, 'Add your business');
  await shoot(app, 'business-empty');
  await app.field('Terms').fill('A visual inspection, with no warranty.');
  await app.field('Email').fill('reports@example');
  await app.field('Phone').fill('(614) 555-0142');
  await app.field('Business name').fill('Sample Auto Inspections');
  await pickLogo(app, await clearLogo(app));
  await expect(app.button('Remove logo')).toBeVisible();
  await shoot(app, 'business-filled');
  await app.tap('Done');
  await shoot(app, 'business-in-settings');
});
