import { expect } from '@playwright/test';
import { extractText } from 'unpdf';
import type { Inspector } from './inspector';

export const WHY = 'Why are you correcting it?';

/** From a signed report's overview to its correction's. */
export async function startCorrecting(app: Inspector, reason: string) {
  await app.tap('Correct');
  await app.field(WHY).click();
  await app.field(WHY).fill(reason);
  await app.tap('Start correction');
  await expect(app.button('Finish')).toBeVisible();
}

export async function renameClient(app: Inspector, name: string) {
  await app.openFromMenu('Vehicle details');
  await app.field('Client').click();
  await app.field('Client').fill(name);
  await app.back();
}

/** On Finish. The recommendation came with the copy, so only the signature is asked for. */
export async function signAgain(app: Inspector) {
  await app.drag(app.group('Signature pad'), [0.1, 0.7], [0.25, 0.2], [0.4, 0.7], [0.8, 0.4]);
  await app.signAndLock();
  await expect(app.heading('Exports')).toBeVisible();
}

export async function pagesOf({ bytes }) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
