import { doubleTap, pointOn, touchEach } from './support/glove';
import { expect, test } from './support/test';
import { wheel } from './support/wheels';

const BATTERY = 'Battery voltage at rest';
const MOUNTS = 'Engine mounts';

test.use({ hasTouch: true });

test('a second touch signs nothing, moves no photo and still zooms', async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Valve cover gasket', 'Fail');
  await app.tap(`Photograph ${MOUNTS}`);
  await expect(app.button('Take photo')).toBeEnabled();
  await doubleTap(app.button('Take photo'));
  await app.tap('Done');
  await expect(app.button('Take photo')).toBeHidden();
  await app.tap(`Photo 2 of ${MOUNTS}`);

  const picture = app.page.locator('img').filter({ visible: true }).last();
  await expect(app.button('Move')).toBeVisible();
  const { x, y, width, height } = (await picture.boundingBox())!;
  const middle = { x: x + width / 2, y: y + height / 2 };
  await touchEach(app.page, [middle, middle]);
  await expect.poll(async () => (await picture.boundingBox())!.width).toBeGreaterThan(2 * width);

  await doubleTap(app.button('Move'));
  await expect(app.page.getByRole('searchbox')).toBeVisible();
  await doubleTap(app.button('Back'));
  await doubleTap(app.button('Done'));
  await expect(app.heading('Engine bay')).toBeVisible();

  await app.back();
  await app.tap('Finish');
  await app.prepareToSign();
  await app.back();
  await doubleTap(app.button('Finish'));
  await app.tap(/Photograph it$/);
  await app.tap('Skip');
  await doubleTap(app.button('Done'));
  await expect(app.button('Sign and lock')).toBeEnabled();
  await expect(app.dialog).toBeHidden();
  expect(await app.sql('SELECT 1 FROM signed_records')).toEqual([]);
});

test('on the pad only the same repeating key takes a second touch, and its neighbor never waits', async ({
  app,
}) => {
  const pad = app.group('Number pad');
  const key = (name: string) => app.button(name, pad);
  await app.start();
  await app.openTool('Tires');
  await app.figure('Left front, outer').click();
  await doubleTap(key('7'), 150);
  await expect(app.figure('Left front, center')).toHaveAccessibleName(/blank$/);
  await app.press('66');
  await expect(wheel(app, 'Left front')).toContainText('7 · 6 · 6');
  await app.back();

  await app.openSection('Engine bay');
  await app.figure('Engine temperature before starting').click();
  await doubleTap(key('Next'));
  await expect(pad).toContainText(BATTERY);
  await doubleTap(key('1'));
  await touchEach(
    app.page,
    [await pointOn(key('Decimal point'), 0.97), await pointOn(key('0'), 0.03)],
    60,
  );
  await app.press('5');
  await app.tap('Hide the number pad');
  await expect(app.figure(BATTERY)).toContainText('11.05');

  // So short that the keys open where the box was.
  const { y } = await pointOn(app.figure(BATTERY));
  await app.page.setViewportSize({ width: 390, height: Math.round(y) + 150 });
  await doubleTap(app.figure(BATTERY));
  await app.tap('Hide the number pad');
  await expect(app.figure(BATTERY)).toContainText('11.05');
});

test('a second touch makes no second copy, closes no menu and erases no VIN', async ({ app }) => {
  await app.page.getByRole('tab', { name: 'Templates' }).click();
  await doubleTap(app.button(/^Options for Sedan/));
  await doubleTap(app.button('Duplicate', app.dialog));
  await expect(app.button(/^Options for .*\(copy/)).toHaveCount(1);

  await app.page.getByRole('tab', { name: 'Inspections' }).click();
  await app.chooseTemplate('Pickup');
  await app.field('VIN').fill('2HGFC2F61KHS41938');
  await doubleTap(app.group('Corrections').getByRole('button').nth(1));
  await expect(app.text(/^17 of 17/)).toBeVisible();
});

test('at 90 and at 150 ms a toggle, a sheet, Undo and Back count once, and letters twice', async ({
  app,
}) => {
  await app.start();
  for (const apartMs of [90, 150]) {
    await app.openSection('Engine bay');
    await doubleTap(app.button('Pass remaining checks'), apartMs);
    await expect(app.option('Pass', app.group(MOUNTS))).toBeChecked();
    await doubleTap(app.button('Undo'), apartMs);
    await expect(app.page.getByRole('radio', { checked: true })).toHaveCount(0);
    await doubleTap(app.group(MOUNTS).getByRole('button').first(), apartMs);
    await doubleTap(app.button('Done', app.dialog), apartMs);
    await expect(app.heading('Engine bay')).toBeVisible();
    await doubleTap(app.button('Back'), apartMs);
    await expect(app.group('Tools')).toBeVisible();
  }

  await app.openSection('Engine bay');
  await doubleTap(app.option('Fail', app.group(MOUNTS)), 150);
  await app.openItem(MOUNTS);
  const quickNote = app.dialog.getByRole('checkbox').first();
  await doubleTap(quickNote, 90);
  await expect(quickNote).toBeChecked();
  await app.tap('Done', app.dialog);
  await app.back();
  await app.back();

  await doubleTap(app.button('New'), 150);
  await doubleTap(app.button(/^Sedan/), 90);
  await expect(app.text(/^0 of 17/)).toBeVisible();
  await doubleTap(app.button('H'), 90);
  await expect(app.text(/^2 of 17/)).toBeVisible();
  await doubleTap(app.button('Backspace'), 150);
  await expect(app.text(/^0 of 17/)).toBeVisible();
});
