import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { crawl } from '../crawl/crawl';
import { everyControl } from '../crawl/everyControl';
import { PHONE } from '../support/browser';
import type { Inspector } from '../support/inspector';

const SIZES = {
  390: PHONE.viewport,
  320: { width: 320, height: 568 },
  820: { width: 820, height: 1180 },
};
const ALL_VIEWS = '390-light,390-dark,320-dark,320-light,820-light,820-dark';

function smallTargets(page: Page) {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=switch], [role=link]',
      ),
    ]
      .filter((control) => control.checkVisibility({ opacityProperty: true }))
      .filter((control) => !(innerWidth < 372 && control.closest('[aria-label="VIN keypad"]')))
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return Math.min(width, height) < 47.5;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

async function seriousViolations(page: Page) {
  // The legacy mode opens no second tab, which would take the focus from the app.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/** Waits until no control has moved for a few frames: a sheet glides to each new height. */
function settle(page: Page) {
  return page.evaluate(async () => {
    const deadline = performance.now() + 3000;
    let last = '';
    for (let still = 0; still < 8 && performance.now() < deadline;) {
      await new Promise(requestAnimationFrame);
      const places = [...document.querySelectorAll('button')]
        .map((control) => control.getBoundingClientRect().top.toFixed(1))
        .join();
      still = places === last ? still + 1 : 0;
      last = places;
    }
  });
}

/** One change at a time: in the frame of a resize, the page can miss a change of appearance. */
async function show(page: Page, size: typeof PHONE.viewport, colorScheme: 'light' | 'dark') {
  await page.setViewportSize(size);
  await settle(page);
  await page.emulateMedia({ colorScheme });
  await settle(page);
}

/** Captures the screen in each size and appearance (or those in VIEWS), and checks its access. */
async function capture({ page }: Inspector, name: string) {
  for (const view of (process.env.VIEWS ?? ALL_VIEWS).split(',')) {
    const [width, colorScheme] = view.split('-') as [string, 'light' | 'dark'];
    await show(page, SIZES[width], colorScheme);
    await page.screenshot({ path: `screenshots/${view}/${name}.png` });
    expect.soft(await smallTargets(page), `${name} ${view}: targets under 48`).toEqual([]);
    if (width === '390') expect.soft(await seriousViolations(page), `${name} ${view}`).toEqual([]);
  }
  await show(page, PHONE.viewport, 'light');
}

/** Names a state of the app: `npm run screenshots` captures it, and `npm run crawl` crawls it. */
export function shoot(app: Inspector, name: string) {
  return test.info().project.name === 'crawl' ? crawl(app, name, everyControl) : capture(app, name);
}
