import { chromium } from '@playwright/test';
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

/** Prints as a phone would, with scripts and the network off. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: QUIET_FLAGS });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(withPrintRules(html), { timeout: PRINT_TIMEOUT_MS });
    return await page.pdf({ format: 'Letter', printBackground: true });
  } finally {
    await browser.close();
  }
}
