import { damagePhotos } from '../support/damagePhotos';
import { openSample } from '../support/sample';
import { expect, test } from '../support/test';
import { shoot } from './shoot';

test('exports of a signed inspection', async ({ app }) => {
  await openSample(app, 'signed');
  await app.tap('Exports');
  await app.receive('Share full report');
  await app.receive(/^Summary/);
  await shoot(app, 'exports');

  await app.turnKnob('disk', 'slow');
  await app.tap(/^Full-size photos/);
  await expect(app.button(/^Full-size photos/)).toContainText(/[1-9]\d?%/);
  await shoot(app, 'exports-busy');
  await Promise.all([app.page.waitForEvent('download'), app.turnKnob('disk', 'sound')]);
});

test('exports with damaged photos, and in parts', async ({ app }) => {
  await openSample(app, 'draft');
  await app.openFromMenu('Export a draft');
  await damagePhotos(app, { missing: 'view:odometer', altered: 'pin:dent' });
  await app.tap(/^Full-size photos/);
  await expect(app.dialog).toBeVisible();
  await shoot(app, 'exports-damaged');
  await app.tap('Cancel', app.dialog);

  // Photos that claim to be far larger stand in for gigabytes of them.
  await app.page.evaluate(() => {
    const { files } = treadmark.storage.services;
    const { size } = files;
    files.size = (path) => size(path).then((bytes) => bytes && bytes * 2000);
  });
  await app.tap(/^Full-size photos/);
  await expect(app.button(/^Part 2 of/)).toBeVisible();
  await shoot(app, 'exports-parts');
});

test('exports of an empty draft', async ({ app }) => {
  await app.start();
  await app.openFromMenu('Export a draft');
  await shoot(app, 'exports-empty');
  const [{ id }] = await app.sql('SELECT id FROM inspections');
  await app.page.evaluate((inspectionId) => {
    const clientName = 'Consolidated Fleet Remarketing of Greater Columbus, used vehicle desk';
    treadmark.storage.inspections.edit(inspectionId, ({ entries }) => [
      { kind: 'entry', key: 'details', entry: { ...entries.details, clientName } },
    ]);
    return treadmark.storage.queue.flush();
  }, id);
  await app.turnKnob('disk', 'full');
  await app.tap('Share full report');
  await expect(app.text('The file was not made')).toBeVisible();
  await shoot(app, 'exports-failed');
});

test('exporting the list', async ({ app }) => {
  await app.turnKnob('today', '2025-06-15');
  await app.start();
  await app.back();
  await app.turnKnob('today', '2025-06-17');
  await app.page.getByLabel(/^Search VIN/).fill('Honda');
  await shoot(app, 'list-searched');
  await app.tap('Export list');
  await expect(app.button(/^Last 30 days/)).toContainText('1 inspection');
  await shoot(app, 'list-export');
  await app.turnKnob('disk', 'slow');
  await app.tap(/^Last 30 days/);
  await shoot(app, 'list-export-busy');
});
