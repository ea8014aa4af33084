import { expect } from '@playwright/test';
import type { Inspector } from './inspector';

/** From the Inspections list: loads the sample with the development panel, and opens it. */
export async function openSample(app: Inspector, status: 'draft' | 'signed') {
  await loadSample(app, status);
  await app
    .button(/^2019 Honda Civic LX/)
    .first()
    .click();
  await expect(app.group('Tools')).toBeVisible();
}

/** Adds the sample to the Inspections list. The panel shows only in a wide window. */
async function loadSample(app: Inspector, status: 'draft' | 'signed') {
  const phone = app.page.viewportSize()!;
  await app.page.setViewportSize({ width: 1000, height: phone.height });
  await app.tap(status === 'draft' ? 'Load as a draft' : 'Load signed');
  await expect(app.group('Sample inspection').getByRole('status')).toHaveText(/^Added/, {
    timeout: 60_000,
  });
  await app.page.setViewportSize(phone);
}
