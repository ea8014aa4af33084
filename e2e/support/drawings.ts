import { expect, type Locator } from '@playwright/test';
import { type Inspector, startsWith } from './inspector';

export function picture(app: Inspector, name: string) {
  return app.page.getByRole('img', { name: startsWith(name) });
}

/** Taps at fractions of the element's box, as slowly as a finger does. */
export async function tapAt(element: Locator, x: number, y: number) {
  await element.hover({ position: { x: 1, y: 1 } });
  const { width, height } = (await element.boundingBox())!;
  await element.click({ position: { x: x * width, y: y * height }, delay: 80 });
}

/** Types each reading on the open pad and moves on. An empty one skips its panel. */
export async function measure(app: Inspector, readings: string[]) {
  for (const reading of readings) {
    await app.press(reading);
    await app.tap('Next');
  }
}

/** Waits for a pin's sheet to finish sliding up. */
export async function chooseType(app: Inspector, type: string) {
  await expect(app.button('Done', app.dialog)).toBeInViewport({ ratio: 1 });
  await app.option(type).click();
}

/** Fills in the sheet of a new pin, and closes it. */
export async function describePin(app: Inspector, type: string, severity = 'Minor') {
  await chooseType(app, type);
  await app.option(startsWith(severity)).click();
  await app.tap('Done');
  await expect(app.dialog).toBeHidden();
}
