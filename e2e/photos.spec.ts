import { createHash } from 'node:crypto';
import { extractText } from 'unpdf';
import { expect, test } from './support/test';

const MOUNTS = 'Engine mounts';

async function storedPhotos(app) {
  const rows = await app.sql('SELECT inspection_id, id, sha256 FROM photos ORDER BY rowid');
  const contents = await app.page.evaluate((photos) => {
    const { services, photoFiles } = treadmark.storage;
    return Promise.all(
      photos.map((photo) =>
        services.files.readBase64(photoFiles.original(photo.inspection_id, photo.id)),
      ),
    );
  }, rows);
  return rows.map(({ sha256 }, index) => ({
    sha256,
    bytes: Buffer.from(contents[index], 'base64'),
  }));
}

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.openSection('Engine bay');
});

test('photos whose capture takes a second survive an immediate Done', async ({ app }) => {
  await app.turnKnob('captureMs', 1000);
  await app.photograph(MOUNTS, 2);
  await app.relaunch();
  await expect(app.button(`Photo 2 of ${MOUNTS}`)).toBeVisible();
  for (const { sha256, bytes } of await storedPhotos(app)) {
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
    expect(bytes.toString('hex', 0, 2)).toBe('ffd8');
  }
});

test('a photo is deleted with Undo and moved to another item', async ({ app }) => {
  await app.photograph(MOUNTS);
  await app.tap(`Photo 1 of ${MOUNTS}`);
  await app.tap('Delete photo');
  await expect(app.heading('Engine bay')).toBeVisible();
  await expect(app.button(/^Photo 1/)).toBeHidden();
  await app.tap('Undo');

  await app.tap(`Photo 1 of ${MOUNTS}`);
  await app.tap('Move');
  await app.page.getByRole('searchbox').fill('valve cover');
  await app.tap(/^Valve cover gasket/);
  await app.tap('Done');
  await expect(app.button(/^Photo \d/)).toHaveAccessibleName('Photo 1 of Valve cover gasket');
});

test('a failed item with a quick note and a photo takes 4 taps, and its caption prints', async ({
  app,
}) => {
  const caption = 'Split <b>through</b> & weeping';
  const taps = await app.countTaps(async () => {
    await app.answer(MOUNTS, 'Fail');
    await app.group(MOUNTS).getByRole('checkbox').first().click();
    await app.tap(`Photograph ${MOUNTS}`);
    await app.tap('Take and return');
    await expect(app.button(`Photo 1 of ${MOUNTS}`, app.group(MOUNTS))).toBeVisible();
  });
  expect(taps).toBe(4);

  await app.tap(`Photo 1 of ${MOUNTS}`);
  await app.field('Caption').pressSequentially('Split at');
  await app.tap('Move');
  await app.page.getByRole('searchbox').fill('valve cover');
  await app.tap(/^Valve cover gasket/);
  await expect(app.field('Caption')).toHaveValue('Split at');
  await app.field('Caption').fill(caption);
  await app.tap('Undo');
  await app.relaunch();
  await app.back();
  await app.openFromMenu('Export a draft');
  const pdf = await app.receive(/^Full report/);
  const { text } = await extractText(new Uint8Array(pdf.bytes), { mergePages: true });
  expect(text.replace(/\s+/g, ' ')).toContain(`${caption} Photo 1`);
});

test('a double tap on Delete takes one photo, not two', async ({ app }) => {
  await app.photograph(MOUNTS, 2);
  await app.tap(`Photo 1 of ${MOUNTS}`);
  await app.button('Delete photo').dblclick();
  await expect(app.text('Photo 1 of 1')).toBeVisible();
});

test('a library photo loses its metadata, lies on white and is labelled, and bad files are counted', async ({
  app,
}) => {
  const jpeg = await app.page.screenshot({ type: 'jpeg' });
  const location = Buffer.from('Exif\0\0GPS 39.96 -82.99');
  const tagged = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, location.length + 2]),
    location,
    jpeg.subarray(2),
  ]);
  const clear = await app.page.evaluate(() => document.createElement('canvas').toDataURL());
  await app.openItem(MOUNTS);
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Library')]);
  await chooser.setFiles([
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
    { name: 'cut.jpg', mimeType: 'image/jpeg', buffer: jpeg.subarray(0, 9) },
    { name: 'mount.jpg', mimeType: 'image/jpeg', buffer: tagged },
    {
      name: 'clear.png',
      mimeType: 'image/png',
      buffer: Buffer.from(clear.split(',')[1], 'base64'),
    },
  ]);
  await expect(app.text('2 files could not be read')).toBeVisible();
  await expect(app.text('2 photos were added.')).toBeVisible();
  await app.tap('Dismiss');
  await app.tap(`Photo 1 of ${MOUNTS}`);
  await expect(app.text('Photo 1 of 2 · Imported')).toBeVisible();
  const [mount, wasClear] = await storedPhotos(app);
  expect(mount.bytes.includes('GPS 39.96')).toBe(false);
  const corner = await app.page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return Array.from(context.getImageData(0, 0, 1, 1).data);
    },
    [...wasClear.bytes],
  );
  expect(corner).toEqual([255, 255, 255, 255]);
});

test('a kill while the library is open asks for the photos again', async ({ app }) => {
  await app.openItem(MOUNTS);
  await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Library')]);
  await app.relaunch();
  await expect(app.text('Pick the photos again')).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('the camera says why, and links to the settings', async ({ app }) => {
    await app.tap(`Photograph ${MOUNTS}`);
    await expect(app.heading('Treadmark can’t use the camera')).toBeVisible();
    await expect(app.button('Take photo')).toBeDisabled();
    const shown = app.page
      .waitForEvent('dialog')
      .then((dialog) => dialog.dismiss().then(() => dialog.message()));
    await app.tap('Open settings');
    expect(await shown).toContain('opens Treadmark’s settings');
  });
});
