import type { Page } from '@playwright/test';
import { build } from 'esbuild';

/** Puts the crawler's own half into the page, before the app starts. */
export async function installCrawler(page: Page) {
  const entryPoints = [require.resolve('./page/index.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  await page.addInitScript(outputFiles[0].text);
  await page.emulateMedia({ reducedMotion: 'reduce' });
}
