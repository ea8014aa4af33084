import { chromium } from '@playwright/test';
import { chromiumPath, QUIET_FLAGS } from './chromium';

const PRINT_TIMEOUT_MS = 180_000;

/** Prints as a phone would, with scripts and the network off. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: QUIET_FLAGS });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: PRINT_TIMEOUT_MS });
    return await page.pdf({ format: 'Letter', printBackground: true });
  } finally {
    await browser.close();
  }
}
