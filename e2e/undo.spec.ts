import type { Locator } from '@playwright/test';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';

const BATTERY = 'Battery voltage at rest';
const MOUNTS = 'Engine mounts';

async function expectAbove(app: Inspector, control: Locator) {
  const notice = app.page.getByRole('alert').filter({ has: app.button('Undo') });
  await expect(notice).toBeInViewport({ ratio: 1 });
  const { y, height } = (await notice.boundingBox())!;
  expect(y + height).toBeLessThanOrEqual((await control.boundingBox())!.y);
}

test('Undo covers and moves no control, and outlasts the pad, a sheet and a dialog', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.start();
  await app.openSection('Engine bay');
  await app.enterFigure(BATTERY, '12.2');
  await app.answer(BATTERY, 'Pass');
  await app.figure(BATTERY).click();
  await app.press('11.6');
  const key = await app.button('Next').boundingBox();
  await app.tap('Next');
  await expectAbove(app, app.group('Number pad'));
  expect(await app.button('Next').boundingBox()).toEqual(key);
  await app.tap('Next');
  await app.tap('Undo');
  await app.tap('Hide the number pad');
  await expect(app.option('Pass', app.group(BATTERY))).toBeChecked();

  await app.photograph(MOUNTS, 3);
  await app.openItem(MOUNTS);
  await app.tap(`Photo 1 of ${MOUNTS}`);
  const arrow = await app.button('Next photo').boundingBox();
  await app.tap('Delete photo');
  await expectAbove(app, app.button('Next photo'));
  expect(await app.button('Next photo').boundingBox()).toEqual(arrow);
  await app.tap('Next photo');
  await expect(app.text('Photo 2 of 2')).toBeVisible();
  await app.tap('Done');
  await app.tap('Undo', app.dialog);
  await expect(app.button(`Photo 3 of ${MOUNTS}`)).toBeVisible();
  await app.tap('Done');

  await app.tap('Pass remaining checks');
  await app.tap('Skip the rest');
  await expect(app.dialog).toBeVisible();
  await page.clock.fastForward(60_000);
  await app.tap('Undo');
  await app.tap('Cancel');
  await expect(app.option('Pass', app.group(MOUNTS))).not.toBeChecked();
});
