import { test as base, expect } from '@playwright/test';
import { startHost } from '../../dev/host/server';
import { Inspector } from './inspector';

export const test = base.extend<
  { app: Inspector; knobs: Record<string, unknown>; expectedErrors: RegExp | null },
  { appUrl: string }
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
  /** How the stand-ins start. */
  knobs: [{}, { option: true }],
  /** Any other console error fails the test. */
  expectedErrors: [null, { option: true }],

  app: async ({ page, appUrl, knobs, expectedErrors }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );
    const app = new Inspector(page);
    await app.launch(appUrl, knobs);
    await provide(app);
    // The browser itself logs NHTSA's way of saying "no results", which is HTTP 400.
    const unexpected = errors.filter(
      (error) => !expectedErrors?.test(error) && !/status of 400.*\/nhtsa\//.test(error),
    );
    expect(unexpected).toEqual([]);
  },
});

export { expect };
