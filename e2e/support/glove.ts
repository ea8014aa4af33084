import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const HELD_MS = 20;

/** A point of the control, as fractions of its box, once nothing covers it. */
export async function pointOn(control: Locator, across = 0.5, down = 0.5): Promise<Point> {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

/** Real touches. Each carries its own time, as on a phone, however late a busy machine sends it. */
export async function touchEach(page: Page, points: Point[], apartMs = 120) {
  const session = await page.context().newCDPSession(page);
  // The first of them must not be the second touch of the step before.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 320)));
  const start = Date.now();
  const send = async (type: 'touchStart' | 'touchEnd', touchPoints: Point[], at: number) => {
    await page.waitForTimeout(Math.max(0, at - Date.now()));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: at / 1000 });
  };
  for (const [index, point] of points.entries()) {
    await send('touchStart', [point], start + index * apartMs);
    await send('touchEnd', [], start + index * apartMs + HELD_MS);
  }
  await session.detach();
}

/** A glove's bounce, which lands a little off. */
export async function doubleTap(control: Locator, apartMs?: number) {
  const { x, y } = await pointOn(control);
  const points = [
    { x, y },
    { x: x + 4, y: y - 3 },
  ];
  await touchEach(control.page(), points, apartMs);
}
