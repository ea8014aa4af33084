import { CIVIC } from './support/inspector';
import { expect, test } from './support/test';

const card = (app) => app.button(new RegExp(CIVIC));

async function swipeAndDelete(app) {
  await app.drag(card(app), [0.8, 0.5], [0.6, 0.5], [0.2, 0.5]);
  await app.tap('Delete');
}

test('acceptance 1: a fresh install is empty, and a new Classic draft appears in the list', async ({
  app,
}) => {
  await expect(app.heading('No inspections yet')).toBeVisible();
  await app.start('Classic');
  await app.back();
  await expect(card(app)).toContainText(/2019 Honda.*Classic.*Draft/);
});

test('a draft with no VIN stays in the list and reopens at VIN entry', async ({ app }) => {
  await app.chooseTemplate('Sedan');
  await app.back();
  await app.tap(/No VIN yet/);
  await expect(app.heading('VIN')).toBeVisible();

  await app.back();
  await app.page.getByRole('searchbox').fill('ford');
  await app.chooseTemplate('Classic');
  await app.back();
  await expect(app.button(/No VIN yet.*Classic/)).toBeVisible();
});

test('a restart in a section reopens at the item being answered or photographed', async ({
  app,
}) => {
  await app.start();
  await app.openSection('Engine bay');
  const rows = app.page.getByRole('group').filter({ has: app.button(/^Photograph /) });
  const reach = async (index: number) => {
    for (let row = 0; row <= index; row++) await rows.nth(row).scrollIntoViewIfNeeded();
    return (await rows.nth(index).getAttribute('aria-label'))!;
  };
  const answered = await reach(10);
  await app.answer(answered, 'Pass');
  await expect(app.option('Pass', app.group(answered))).toBeChecked();
  await app.relaunch();
  await expect(app.group(answered)).toBeInViewport({ ratio: 1 });

  await app.page.mouse.move(100, 400);
  await app.page.mouse.wheel(0, -600);
  await app.tap('Photograph Valve cover gasket');
  await expect(app.button('Take photo')).toBeVisible();
  await app.relaunch();
  await expect(app.group('Valve cover gasket')).toBeInViewport({ ratio: 1 });
});

test('the list shows edited details, finds them, and deletes a draft after asking', async ({
  app,
}) => {
  await app.start();
  await app.openFromMenu('Vehicle details');
  await app.field('Client').pressSequentially('Zoë Motors');
  await app.figure('Odometer').click();
  await app.page.keyboard.type('68,420\n');
  await app.tap('Done');
  await expect(app.text(`${CIVIC} · 68,420 mi`)).toBeVisible();
  await app.back();

  const search = app.page.getByRole('searchbox');
  await search.fill('ford');
  await expect(app.heading('Nothing matches')).toBeVisible();
  await search.fill('zoe 5419');
  await expect(card(app)).toContainText('Zoë Motors');
  await app.tap('Clear search');

  await swipeAndDelete(app);
  await expect(app.dialog).toContainText(
    /Delete this draft\?.*For Zoë Motors.*Started \w+ \d+, \d{4}, \d+:\d\d/,
  );
  await app.tap('Delete', app.dialog);
  await expect(app.heading('No inspections yet')).toBeVisible();
});

test('a signed inspection is deleted, files and all, only after typing DELETE', async ({ app }) => {
  const photoFolders = () =>
    app.page.evaluate(() =>
      treadmark.storage.services.files.list(`${treadmark.storage.folder}/photos`),
    );
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.photograph('Engine mounts');
  await app.back();
  await app.sign();
  await app.back();
  await app.back();
  expect(await photoFolders()).toHaveLength(1);

  await swipeAndDelete(app);
  await app.field('Type DELETE to confirm').fill('DELET');
  await expect(app.button('Delete', app.dialog)).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete', app.dialog);
  await expect(app.heading('No inspections yet')).toBeVisible();
  await expect.poll(photoFolders).toEqual([]);
});
