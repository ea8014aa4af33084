import { expect, test } from '@playwright/test';
import { createHash } from 'node:crypto';
import { common } from '../../src/i18n/en/common';
import type { Inspector } from '../support/inspector';
import { isRerunning, rerunTo } from './rerun';

/** Which of a state's controls to press, each named with its screen. */
export interface Choice {
  once(controls: string[]): string[];
  twice(control: string): boolean;
}

const SEED = process.env.SEED ?? 1981;
const ARRIVAL_MS = 350;
const REPEATING_KEYS =
  /(Number pad|VIN keypad) > button "\w"|"(Backspace|Take photo|(Increase|Decrease) .*)"/;

/** A control's seeded lot, from 0 to 1. It does not depend on the order of the crawl. */
export function lotOf(control: string) {
  return createHash('sha256').update(`${SEED} ${control}`).digest().readUInt32BE() / 2 ** 32;
}

async function beginVisit({ page }: Inspector, lasting?: string[]) {
  const handle = await page.evaluateHandle(() => visitState());
  return { handle, ...(await handle.evaluate((visit, marks) => visit.begin(marks), lasting)) };
}

/** Presses controls of the state on screen, each from that same state, and leaves it as found. */
export async function crawl(app: Inspector, state: string, choice: Choice) {
  await app.page.waitForTimeout(ARRIVAL_MS);
  const tally = { found: 0, pressed: 0, twice: 0, relaunches: 0, ms: 0 };
  if (isRerunning(state)) return;
  const started = Date.now();
  let visit = await beginVisit(app);
  const named = new Map(visit.controls.map((key) => [`${visit.screen} > ${key}`, key]));
  tally.found = named.size;

  const relaunch = async () => {
    tally.relaunches++;
    await rerunTo(app, state);
    visit = await beginVisit(app, visit.lasting);
  };
  const bringBack = async (key?: string) => {
    const back = await visit.handle.evaluate((inPage, control) => inPage.bringBack(control), key);
    if (!back) await relaunch();
  };
  const press = async (control: string, how: { twice?: boolean; compared: boolean }) => {
    const key = named.get(control)!;
    const where = `${state}: ${control}${how.twice ? ', twice' : ''}`;
    await bringBack(key);
    // A list that was mounted anew may not draw the row where the survey saw it.
    if (!(await visit.handle.evaluate((inPage, name) => inPage.aimAt(name), key))) await relaunch();
    expect.soft(app.errors.splice(0), `${where}: errors on the way back to it`).toEqual([]);
    const outcome = await visit.handle
      .evaluate((inPage, asked) => inPage.press(asked.key, asked.how), { key, how })
      .catch(({ message }: Error) => void app.errors.push(message));
    if (outcome?.headings.includes(common.crashTitle)) app.errors.push(common.crashTitle);
    expect.soft(app.errors.splice(0), where).toEqual([]);
    if (outcome) tally[how.twice ? 'twice' : 'pressed']++;
    else await relaunch();
    return outcome?.stored;
  };

  for (const control of choice.once([...named.keys()])) {
    const compared = choice.twice(control) && !REPEATING_KEYS.test(control);
    const once = await press(control, { compared });
    const twice = once && compared && (await press(control, { compared, twice: true }));
    if (!twice) continue;
    const only = (these: string[], others: string[]) =>
      these.filter((row) => !others.includes(row)).map((row) => row.slice(0, 400));
    expect
      .soft({ lost: only(once, twice), gained: only(twice, once) }, `${state}: ${control}, twice`)
      .toEqual({ lost: [], gained: [] });
  }
  // A notice is no part of the state, but the test may go on to its Undo.
  await bringBack(visit.controls.find((key) => key.endsWith(`"${common.undo}"`)));
  await visit.handle.evaluate((inPage) => inPage.end());
  tally.ms = Date.now() - started;
  test.info().annotations.push({ type: 'crawl', description: JSON.stringify([state, tally]) });
}
