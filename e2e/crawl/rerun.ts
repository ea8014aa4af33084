import { test } from '@playwright/test';
import type { Inspector } from '../support/inspector';

class Arrived extends Error {}

let goal: string | null = null;

/** A fixture of a test's own adds itself here, so that a rerun gets it too. */
export const rerunFixtures: Record<string, unknown> = {};

/** True for a state that a rerun only passes through. At its goal, this ends the rerun. */
export function isRerunning(state: string) {
  if (state === goal) throw new Arrived();
  return goal !== null;
}

/**
 * The last resort, for a press that cannot be undone in the page, such as a rescue: wipes the app
 * and runs the test's body again as far as the state. Hooks are not run again.
 */
export async function rerunTo(app: Inspector, state: string) {
  const { page } = app;
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await devTools.detach();
  await app.open(origin);
  goal = state;
  try {
    await test
      .info()
      .fn({ ...rerunFixtures, app, page, context: page.context(), appUrl: origin }, test.info());
    throw new Error('The test ended first');
  } catch (cause) {
    if (!(cause instanceof Arrived))
      throw new Error(`The test's body alone did not lead back to ${state}`, { cause });
  } finally {
    goal = null;
  }
}
