import { openSettings } from './support/backup';
import { clearLogo, pickLogo } from './support/business';
import type { Inspector } from './support/inspector';
import { openSample } from './support/sample';
import { expect, test } from './support/test';

function settingsOf({ page }: Inspector) {
  return page.evaluate(() => treadmark.storage.preferences.getState().settings);
}

test('the business is set and corrected, and outlasts a restart and the sample', async ({
  app,
}) => {
  await openSettings(app, 'Add your business');
  await app.field('Business name').fill('Own Auto');
  for (const exit of ['Done', 'Back']) {
    await app.field('Email').fill(`own@${exit}`);
    await expect(app.text(/^Check the address/)).toBeHidden();
    await app.tap(exit);
    await expect(app.text(/^Check the address/)).toBeVisible();
  }
  await app.field('Email').fill('own@example');
  await app.field('Phone').fill('(614) 555-0100');
  await expect(app.text(/^Check the address/)).toBeVisible();
  await app.field('Email').fill('own@example.com');

  await pickLogo(app, Buffer.from('not a picture'));
  await expect(app.text('That file could not be read as a picture.')).toBeVisible();
  await pickLogo(app, await clearLogo(app));
  await expect(app.button('Remove logo')).toBeVisible();
  const logo = (await settingsOf(app)).businessLogo!;
  expect(logo).toMatchObject({ width: 400, height: 200 });
  const corner = await app.page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.drawImage(image, 0, 0);
    return [...pen.getImageData(0, 0, 1, 1).data];
  }, logo.base64);
  expect(corner).toEqual([255, 255, 255, 255]);

  await pickLogo(app, await clearLogo(app, 'OTHER'));
  await expect(app.text('Logo replaced')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Remove logo');
  await expect(app.button('Add logo')).toBeVisible();
  await app.tap('Undo');

  await app.field('Terms').fill('Visual only.');
  await app.tap('Reset to the standard terms');
  await expect(app.field('Terms')).toHaveValue(/Nothing was dismantled/);
  await app.tap('Undo');
  await expect(app.field('Terms')).toHaveValue('Visual only.');

  await app.relaunch();
  await expect(app.heading('Inspections')).toBeVisible();
  await openSample(app, 'draft');
  expect(await settingsOf(app)).toMatchObject({
    businessName: 'Own Auto',
    businessPhone: '(614) 555-0100',
    businessEmail: 'own@example.com',
    businessTerms: 'Visual only.',
    businessLogo: logo,
  });
});
