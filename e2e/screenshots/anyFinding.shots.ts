import { readAdapter } from '../support/codes';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test.use({ knobs: { adapterSpeed: 'instant' } });

test('a code as a finding', async ({ app }) => {
  await app.start();
  await app.openTool('Codes');
  await app.tap('Another tool found no codes');
  await shoot(app, 'codes-clean-elsewhere');
  await readAdapter(app, 'codes');
  await shoot(app, 'codes-unrated');
  await app.button('Severity and note').first().click();
  await app.option(/^Major/).click();
  await shoot(app, 'codes-sheet');
  await app.tap('Done', app.dialog);
  await readAdapter(app, 'healthy');
  await expect(app.text('Recorded earlier').first()).toBeVisible();
  await shoot(app, 'codes-earlier');
});

test('the overview after cords, a bad hose and a refused drive', async ({ app }) => {
  await app.start();
  await app.openTool('Tires');
  await app.tap('Note on Left front tire');
  await app.dialog.getByRole('checkbox', { name: 'Cords showing' }).click();
  await shoot(app, 'tire-defect');
  await app.tap('Done', app.dialog);
  await app.back();
  await app.openSection('Brakes');
  await app.answer('Brake hoses and calipers', 'Fail');
  await app.back();
  await app.text(/% covered/).scrollIntoViewIfNeeded();
  await shoot(app, 'overview-section-safety');
  await app.openSection('Test drive');
  await app.tap('Skip the rest');
  await app.dialog.getByRole('checkbox', { name: 'Seller refused' }).click();
  await app.tap('Save reason');
  await expect(app.page.getByRole('tab', { name: /Test drive.*Skipped/ })).toBeVisible();
  await app.back();
  await expect(app.button(/^Brakes/, app.group('Tools'))).toContainText('1 safety');
  await app.button(/^Test drive.*Skipped/).scrollIntoViewIfNeeded();
  await shoot(app, 'overview-skipped');
});
