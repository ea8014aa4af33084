import { picture, tapAt } from './support/drawings';
import { expect, test } from './support/test';

test('marks are drawn, resized and undone, and stay on the photo after a reload', async ({
  app,
}) => {
  await app.start();
  await app.openTool('Paint');
  await app.photograph('Hood paint');
  await app.tap('Photo 1 of Hood paint');
  await app.tap('Mark up');

  const canvas = picture(app, 'Photo with');
  await app.drag(canvas, [0.4, 0.3], [0.7, 0.7]);
  const circle = canvas.locator('path').first();
  const drawn = (await circle.getAttribute('d'))!;
  await tapAt(canvas, 0.4, 0.5);
  await app.drag(canvas, [0.7, 0.5], [0.9, 0.5]);
  await expect(circle).not.toHaveAttribute('d', drawn);
  await expect(canvas).toHaveAccessibleName('Photo with 1 mark');
  await app.tap('Undo');
  await expect(circle).toHaveAttribute('d', drawn);

  await app.option('Arrow').click();
  await app.option('Red').click();
  await app.drag(canvas, [0.1, 0.9], [0.35, 0.6]);
  await tapAt(canvas, 0.22, 0.75);
  await app.tap('Erase the selected mark');
  await expect(canvas).toHaveAccessibleName('Photo with 1 mark');
  await app.tap('Undo');
  await expect(canvas).toHaveAccessibleName('Photo with 2 marks');
  await app.page.getByRole('switch', { name: 'Original' }).click();
  await expect(canvas.locator('path')).toHaveCount(0);

  await app.relaunch();
  const strokes = app.button('Photo 1 of Hood paint').locator('path');
  await expect(strokes.first()).toHaveAttribute('d', drawn);
  await expect(strokes.last()).toHaveAttribute('stroke', '#f5222d');
});
