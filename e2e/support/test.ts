import { test as base, expect } from '@playwright/test';
import { startHost } from '../../dev/host/server';
import { installCrawler } from '../crawl/install';
import { Inspector } from './inspector';
import { WarmBrowser } from './warmBrowser';

export const test = base.extend<
  {
    app: Inspector;
    knobs: Record<string, unknown>;
    expectedErrors: RegExp | null;
    crawled: boolean;
  },
  { appUrl: string; warmBrowser: WarmBrowser }
>({
  /** The exported preview, or the running `npm run dev` that APP_URL names. */
  appUrl: [
    async ({ browserName: _ }, provide) => {
      const host = await startHost('dev/dist');
      await provide(process.env.APP_URL ?? host.url);
      host.close();
    },
    { scope: 'worker' },
  ],
  warmBrowser: [
    async ({ appUrl }, provide) => {
      const browser = new WarmBrowser(appUrl);
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  page: ({ warmBrowser, hasTouch, permissions, viewport }, provide) =>
    warmBrowser.withTab({ hasTouch, permissions, viewport }, provide),
  context: ({ page }, provide) => provide(page.context()),
  /** How the stand-ins start. */
  knobs: [{}, { option: true }],
  /** Any other console error fails the test. */
  expectedErrors: [null, { option: true }],
  /** Readies the page for `crawl`. */
  crawled: [false, { option: true }],

  app: async ({ page, appUrl, knobs, expectedErrors, crawled }, provide) => {
    const app = new Inspector(page);
    const note = (error: string) => {
      // The browser itself logs NHTSA's way of saying "no results", which is HTTP 400.
      if (!expectedErrors?.test(error) && !/status of 400.*\/nhtsa\//.test(error))
        app.errors.push(error);
    };
    page.on('pageerror', (error) => note(error.stack ?? error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && note(`${message.text()} ${message.location().url}`),
    );
    if (crawled) await installCrawler(page);
    await app.launch(appUrl, knobs);
    await provide(app);
    expect(app.errors).toEqual([]);
  },
});

export { expect };
