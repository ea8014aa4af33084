import { describePin, picture, tapAt } from './support/drawings';
import { ABOUT, chooseFacts } from './support/facts';
import { expect, test } from './support/test';

test('a dent in the bed survives a wrong body, Undo and a relaunch, and can be brought over', async ({
  app,
}) => {
  const tabs = app.page.getByRole('tab');
  await app.start('Pickup');
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.76);
  await describePin(app, 'Dent');
  await app.back();
  await app.tap(ABOUT);
  await chooseFacts(app, 'Sedan');
  await app.tap('Undo');
  await expect(app.option('Pickup', app.dialog)).toBeChecked();
  await chooseFacts(app, 'Van');
  await expect(app.text('1 pin stays on the earlier drawing.')).toBeVisible();
  await app.tap('Done', app.dialog);
  await app.openTool('Diagram');
  await expect(tabs).toHaveCount(3);

  await app.relaunch();
  await tabs.filter({ hasText: 'Body B' }).click();
  await app.text('Bed floor: dent').click();
  await app.tap('Move to another place');
  await app.tap('Roof');
  await app.tap('Done', app.dialog);
  await expect(app.text('Roof: dent')).toBeVisible();
  await expect(tabs).toHaveCount(2);
});
