import {
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  expect,
  type Page,
} from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../../test/scratchFolder';

type Phone = Pick<BrowserContextOptions, 'hasTouch' | 'permissions' | 'viewport'>;

async function removeFiles() {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys()))
    await root.removeEntry(name, { recursive: true });
}

async function wipe(idleTab: Page) {
  // This fails for as long as the last test's SQLite still holds a file.
  await expect(() => idleTab.evaluate(removeFiles)).toPass({ intervals: [20], timeout: 30_000 });
  const devTools = await idleTab.context().newCDPSession(idleTab);
  const { origin } = new URL(idleTab.url());
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await devTools.detach();
}

/**
 * Gives each test a new tab with empty storage. An idle tab of the same site keeps their process
 * alive in between, and with it the app's compiled code, which a new context would compile again.
 */
export class WarmBrowser {
  /** By `hasTouch`, which is fixed when a context is made. */
  private readonly idleTabs = new Map<boolean, Page>();
  private readonly contexts: BrowserContext[] = [];
  private readonly profiles = scratchFolder();

  constructor(private readonly appUrl: string) {}

  /** With no profile, each page that SQLite reads or writes would be a call to another process. */
  private async openIdleTab(hasTouch: boolean) {
    const profile = await mkdtemp(join(this.profiles, 'profile-'));
    const context = await chromium.launchPersistentContext(profile, { hasTouch });
    this.contexts.push(context);
    const [tab] = context.pages();
    await tab.goto(new URL('idle.html', this.appUrl).href);
    return tab;
  }

  async withTab({ hasTouch, permissions, viewport }: Phone, task: (tab: Page) => Promise<void>) {
    const idleTab = this.idleTabs.get(hasTouch) ?? (await this.openIdleTab(hasTouch));
    this.idleTabs.delete(hasTouch);
    const context = idleTab.context();
    await context.setOffline(false);
    await context.clearPermissions();
    await context.grantPermissions(permissions);
    const tab = await context.newPage();
    await tab.setViewportSize(viewport);

    await task(tab);

    // A fake clock cannot be taken out of a context.
    const hasRealClock = await idleTab.evaluate(() => new Date().constructor === Date);
    if (!hasRealClock) return context.close();
    for (const page of context.pages()) if (page !== idleTab) await page.close();
    await wipe(idleTab);
    this.idleTabs.set(hasTouch, idleTab);
  }

  async close() {
    await Promise.all(this.contexts.map((context) => context.close()));
    await rm(this.profiles, { recursive: true, force: true, maxRetries: 5 });
  }
}
