import { chooseType, picture, tapAt } from './support/drawings';
import { CIVIC, type Inspector } from './support/inspector';
import { expect, test } from './support/test';

function countInMemory({ page }: Inspector) {
  return page.evaluate(
    () =>
      treadmark.client.getQueriesData({ queryKey: ['inspection'] }).filter(([, data]) => data)
        .length,
  );
}

test('a closed inspection leaves memory once its Undo is gone, and opens again whole', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const card = new RegExp(CIVIC);
  await app.start();
  await app.openSection('Engine bay');
  await app.answer('Engine mounts', 'Pass');
  await app.back();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.2);
  await chooseType(app, 'Dent');
  await app.tap('Delete pin');
  await app.back();
  await app.back();
  // With its card out of the list, only the notice holds the draft.
  await page.getByRole('searchbox').fill('no such client');
  await expect(app.button(card)).toBeHidden();
  await page.clock.fastForward(2000);
  await app.tap('Undo');
  await expect.poll(() => countInMemory(app)).toBe(0);

  await page.getByRole('searchbox').fill('');
  await app.tap(card);
  await app.sign();
  await app.back();
  await app.back();
  await expect.poll(() => countInMemory(app)).toBe(0);
  await app.tap(card);
  await app.openTool('Diagram');
  await expect(app.button('Pin 1: Dent, hood')).toBeVisible();
});
