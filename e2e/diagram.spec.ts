import { chooseType, describePin, picture, tapAt } from './support/drawings';
import type { Inspector } from './support/inspector';
import { expect, test } from './support/test';

const SHEET_LIP = 24;

async function expectPinAt(app: Inspector, x: number, y: number) {
  await expect(async () => {
    const drawing = (await picture(app, 'Body drawing').boundingBox())!;
    const pin = (await app.button(/^Pin /).boundingBox())!;
    const offX = pin.x + pin.width / 2 - (drawing.x + x * drawing.width);
    const offY = pin.y + pin.height / 2 - (drawing.y + y * drawing.height);
    expect(Math.max(Math.abs(offX), Math.abs(offY))).toBeLessThan(1);
  }).toPass({ timeout: 15_000 });
}

test('a dragged pin is where it was dropped, after a reload and at another width', async ({
  app,
}) => {
  await app.start();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.2);
  await describePin(app, 'Dent');
  await expect(app.button('Pin 1: Dent, hood')).toBeVisible();

  await app.drag(picture(app, 'Body drawing'), [0.5, 0.2], [1.05, 0.9]);
  await expectPinAt(app, 1, 0.9);
  await app.tap('Undo');
  await expectPinAt(app, 0.5, 0.2);

  await app.drag(picture(app, 'Body drawing'), [0.5, 0.2], [0.86, 0.6]);
  await expect(app.button('Pin 1: Dent, right rear door')).toBeVisible();
  await expectPinAt(app, 0.86, 0.6);
  await app.relaunch();
  await expectPinAt(app, 0.86, 0.6);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await expectPinAt(app, 0.86, 0.6);

  // A tap that wobbles opens the pin and leaves it where it is.
  await app.drag(picture(app, 'Body drawing'), [0.86, 0.6], [0.88, 0.6]);
  await expect(app.button('Done', app.dialog)).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const pin = (await app.page.locator('[aria-label^="Pin 1: "]').first().boundingBox())!;
    expect(pin.y + pin.height / 2).toBeLessThan((await app.dialog.boundingBox())!.y - SHEET_LIP);
  }).toPass({ timeout: 5000 });
  await app.tap('Done', app.dialog);
  await expectPinAt(app, 0.86, 0.6);
});

test('where two pins overlap, the nearer one is opened or dragged', async ({ app }) => {
  await app.start();
  await app.openTool('Diagram');
  const drawing = picture(app, 'Body drawing');
  for (const type of ['Dent', 'Scratch']) {
    await app.tap('Add by panel');
    await app.tap('Front bumper', app.dialog);
    await describePin(app, type);
  }
  const [first, second] = [app.button(/^Pin \d: Dent/), app.button(/^Pin \d: Scratch/)];
  await second.hover();
  // The rim of the second pin's target lies over the first pin.
  const rim = (await first.boundingBox())!.x < (await second.boundingBox())!.x ? 0.04 : 0.96;
  await tapAt(second, rim, 0.5);
  await expect(app.option('Dent')).toBeChecked();
  await describePin(app, 'Dent');
  await app.drag(second, [rim, 0.5], [rim, 1.7]);
  await expect(first).toHaveAccessibleName(/hood$/);
  await expect(second).toHaveAccessibleName(/front bumper$/);

  await app.page.getByRole('tab', { name: /^Under/ }).click();
  await expect(drawing).toBeHidden();
  await tapAt(picture(app, 'Under'), 0.14, 0.65);
  await describePin(app, 'Leak');
  await expect(app.button(/^Pin \d: Leak, fuel tank$/)).toBeVisible();
});

test('a deleted pin comes back with its photo, and a signed one stays put', async ({ app }) => {
  await app.start();
  await app.openTool('Diagram');
  await tapAt(picture(app, 'Body drawing'), 0.5, 0.2);
  await chooseType(app, 'Rust');
  await app.photograph('Rust, hood');
  await app.enterFigure('Repair estimate', '250');
  await app.tap('Delete pin');
  await expect(app.text('No damage marked')).toBeVisible();
  await app.tap('Undo');
  await expect(app.group('Pins')).toContainText('$250');
  await expect(app.button('Photo 1 of Rust, hood')).toBeVisible();

  await app.back();
  await app.sign();
  await app.back();
  await app.openTool('Diagram');
  await app.drag(picture(app, 'Body drawing'), [0.5, 0.2], [0.5, 0.7]);
  await expect(app.text('Signed – locked')).toBeVisible();
  await app.tap('Dismiss');
  await tapAt(picture(app, 'Body drawing'), 0.15, 0.45);
  await expect(app.text('Signed – locked')).toBeVisible();
  await expect(app.button(/^Pin /)).toHaveCount(1);
  await expectPinAt(app, 0.5, 0.2);
});

test('a motorcycle has only its own drawing, and takes a pin from the list', async ({ app }) => {
  await app.start('Motorcycle');
  await app.openTool('Diagram');
  await expect(picture(app, 'Motorcycle drawing')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);
  await app.tap('Add by part');
  await app.tap('Fork', app.dialog);
  await chooseType(app, 'Leak');
  await app.page.getByRole('checkbox', { name: 'Right side' }).click();
  await describePin(app, 'Leak', 'Safety');
  await expect(app.button('Pin 1: Leak, fork')).toBeVisible();
  await expect(app.group('Pins')).toContainText('Right side.');
  await expect(app.score).toHaveAccessibleName(/1 safety/);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('a swipe on a pin drags it, and one beside it scrolls', async ({ app }) => {
    await app.start();
    await app.openTool('Diagram');
    const drawing = picture(app, 'Body drawing');
    await tapAt(drawing, 0.5, 0.86);
    await describePin(app, 'Dent');
    await expectPinAt(app, 0.5, 0.86);
    await drawing.hover();
    await app.page.mouse.wheel(0, -500);
    await expect(drawing).toBeInViewport({ ratio: 1 });
    await drawing.hover();

    const box = (await drawing.boundingBox())!;
    const browser = await app.page.context().newCDPSession(app.page);
    const swipeUp = async (x: number) => {
      for (let step = 0; step <= 11; step++) {
        await browser.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: box.x + x * box.width, y: box.y + (0.86 - step * 0.06) * box.height }],
        });
      }
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };
    await swipeUp(0.5);
    await expect(app.button('Pin 1: Dent, hood')).toBeVisible();
    expect(await drawing.boundingBox()).toEqual(box);

    await swipeUp(0.15);
    await expect.poll(async () => (await drawing.boundingBox())!.y).toBeLessThan(box.y);
    await expect(app.button(/^Pin /)).toHaveCount(1);
  });

  test('a tap on the drawing or on a pin opens a sheet that stays up', async ({ app }) => {
    await app.start();
    await app.openTool('Diagram');
    await picture(app, 'Body drawing').tap();
    await describePin(app, 'Dent');
    await app.button(/^Pin /).tap();
    await describePin(app, 'Scratch');
    await expect(app.button(/^Pin /)).toHaveAccessibleName('Pin 1: Scratch, roof');
  });
});
