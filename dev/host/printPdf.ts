import { type BrowserContext, chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PRINT_TIMEOUT_MS } from '../../src/exports/pdf/queuePrint';
import { fontRule, MARGIN_RULE, withRules } from '../../src/services/printer';
import { PRINT_FACES } from '../../src/theme/print';
import { chromiumPath, QUIET_FLAGS } from './chromium';

function fontRules(): string[] {
  return PRINT_FACES.map(({ weight, name }) => {
    const file = require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
    return fontRule(weight, readFileSync(file, 'base64'));
  });
}

/** All that the print engine is handed. */
export function withPrintRules(html: string): string {
  return withRules(html, [MARGIN_RULE, ...fontRules()]);
}

let engine: Promise<BrowserContext> | null = null;

async function startEngine(): Promise<BrowserContext> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: QUIET_FLAGS });
  return browser.newContext({ javaScriptEnabled: false, offline: true });
}

/** The first print starts a browser, which serves the later ones and keeps Node running until this. */
export async function stopPrinter(): Promise<void> {
  const stopping = engine?.catch(() => null);
  engine = null;
  await (await stopping)?.browser()?.close();
}

async function openPage(): Promise<Page> {
  try {
    return await (await (engine ??= startEngine())).newPage();
  } catch (error) {
    // The browser never started or has died, so the next print starts another.
    await stopPrinter();
    throw error;
  }
}

/** Prints as a phone would, with scripts and the network off. */
export async function printPdf(html: string): Promise<Buffer> {
  const page = await openPage();
  try {
    await page.setContent(withPrintRules(html), { timeout: PRINT_TIMEOUT_MS });
    return await page.pdf({ format: 'Letter', printBackground: true });
  } finally {
    await page.close();
  }
}
