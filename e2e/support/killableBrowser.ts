import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from './browser';
import { Inspector } from './inspector';

/** A browser with its own profile folder, which can be killed as a flat battery would kill it. */
export async function launchKillable(profile: string, url: string) {
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions(), ...PHONE });
  const app = new Inspector(context.pages()[0]);
  await app.launch(url);
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({ type }) => type === 'browser')!.id;

  async function kill() {
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of a process group, so this takes every part.
    process.kill(process.platform === 'win32' ? browserProcess : -browserProcess, 'SIGKILL');
    await closed;
  }
  return { app, kill, close: () => context.close() };
}
