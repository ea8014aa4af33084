import { extractText } from 'unpdf';
import { readCsv, readZip, sha256 } from '../test/readExports';
import { damagePhotos } from './support/damagePhotos';
import { openSample } from './support/sample';
import { expect, test } from './support/test';

test('acceptance 11: the manifest lists each photo with a SHA-256 that an outside hash matches', async ({
  app,
}) => {
  await openSample(app, 'signed');
  await app.tap('Exports');
  const zip = await app.receive(/^Full-size photos/);
  const { files, manifest } = await readZip(zip.bytes);

  expect(zip.name).toMatch(/^2019-Honda-Civic-LX_541938_[\d-]{10}_Full-size-photos\.zip$/);
  expect(manifest.map(({ file }) => file)).toEqual(Object.keys(files));
  for (const row of manifest) expect(row.sha256).toBe(sha256(files[row.file]));
  const taken = await app.sql('SELECT sha256 FROM photos');
  const hashes = (rows: Record<string, string>[]) => rows.map((row) => row.sha256).sort();
  expect(taken).toHaveLength(20);
  expect(hashes(manifest.filter(({ photo }) => photo))).toEqual(hashes(taken));
  await expect(app.button(/^Full-size photos/)).toContainText(
    `20 photos · ${Number((zip.bytes.length / 1e6).toFixed(1))} MB`,
  );

  const pdf = await app.receive('Share full report');
  const { text, totalPages } = await extractText(new Uint8Array(pdf.bytes), { mergePages: true });
  expect(text.replace(/\s/g, '')).toContain(sha256(files['record.json']));
  await expect(app.button(/^Full report/)).toContainText(`${totalPages} pages`);

  // In a browser, the print preview is the PDF in a new window.
  await app.page.evaluate(() => {
    window.open = (uri) => ((sessionStorage.previewed = uri), null);
  });
  await app.tap('Preview');
  await app.page.waitForFunction(() => sessionStorage.previewed);
  const previewedBytes = await app.page.evaluate(
    async () => (await (await fetch(sessionStorage.previewed)).blob()).size,
  );
  expect(previewedBytes).toBe(pdf.bytes.length);
});

test('a draft names its damaged photos, and survives a cancel and a full disk', async ({ app }) => {
  await openSample(app, 'draft');
  await app.openFromMenu('Export a draft');
  const csv = await app.receive(/^All data/);
  expect(csv.name).toMatch(/^DRAFT_.*\.csv$/);
  expect(new Set(readCsv(csv.bytes).map(({ status }) => status))).toEqual(new Set(['DRAFT']));

  await app.turnKnob('disk', 'full');
  await app.tap(/^Full-size photos/);
  await expect(app.text(/the phone has 0 KB free/)).toBeVisible();

  await app.turnKnob('disk', 'slow');
  await app.tap(/^Full-size photos/);
  await expect(app.button(/^Full-size photos/)).toContainText(/[1-9]\d?%/);
  // A bounced tap must not land on Preview, which takes Cancel's place.
  await app.button('Cancel').dblclick({ delay: 40 });
  expect(await app.button('Share full report').isEnabled()).toBe(true);
  await expect(app.button(/^Full-size photos/)).toContainText('20 photos with SHA-256 list');

  await app.turnKnob('disk', 'sound');
  await damagePhotos(app, { missing: 'view:odometer', altered: 'view:cabin' });
  await app.tap(/^Full-size photos/);
  await expect(app.dialog).toContainText(/Photo 5: Odometer\s*File missing/);
  await expect(app.dialog).toContainText(/Photo 8: Cabin\s*File altered/);
  const { files } = await readZip((await app.receive('Share anyway')).bytes);
  expect(Object.keys(files)).toHaveLength(19);
});
