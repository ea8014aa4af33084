import { randomBytes } from 'node:crypto';
import { backUp, restore } from '../../../test/backups';
import { exporting, HOSTILE_TEXTS } from '../../../test/exporting';
import { phoneImmediate } from '../../../test/phoneImmediate';
import { readZip, sha256 } from '../../../test/readExports';
import { takePhoto, testStorage } from '../../../test/testStorage';
import { patchEntry, patchPhoto } from '../../domain/inspection/edits';
import { section, startingTemplate } from '../../domain/templates/starting/assemble';
import { newItem } from '../../domain/templates/template';
import { CancelledError } from '../../storage/progress';

test('originals are filed by section under their numbers in the report', async () => {
  const { storage, id, bytesOf } = await exporting([patchEntry('item:gasket', { result: 'fail' })]);
  const original = randomBytes(100_000);
  await takePhoto(storage, id, 'scan');
  await takePhoto(storage, id, 'item:gasket', original);
  await takePhoto(storage, id, 'view:odometer');
  const deleted = await takePhoto(storage, id, 'item:doors');
  storage.inspections.edit(id, patchPhoto(deleted, { deleted: true }));

  const { files, manifest } = await readZip(await bytesOf('photos'));
  expect(Object.keys(files)).toEqual([
    '00-Vehicle/001-Odometer.jpg',
    '01-Engine-bay/002-Gasket.jpg',
    '05-Codes/003-Code-scan.jpg',
  ]);
  expect(files['01-Engine-bay/002-Gasket.jpg'].equals(original)).toBe(true);
  expect(manifest[1]).toMatchObject({
    status: 'DRAFT',
    sha256: sha256(original),
    bytes: '100000',
    condition: 'intact',
    photo: '2',
    finding: '1',
    origin: 'camera',
  });
});

test('a caption follows its photo into the manifest’s last column, the record and a backup', async () => {
  const { storage, id, sign, bytesOf } = await exporting();
  const photo = await takePhoto(storage, id, 'item:gasket');
  const caption = 'Split, 2" from the <bolt>';
  storage.inspections.edit(id, patchPhoto(photo, { caption: ` ${caption} ` }));
  storage.inspections.edit(id, patchPhoto(photo, { subject: 'item:mounts' }));
  const restored = await restore(await testStorage(), await backUp(storage));
  expect(await restored.inspections.open(id)).toMatchObject({
    photos: [{ caption: ` ${caption} ` }],
  });
  await sign();
  const { files, manifest } = await readZip(await bytesOf('photos'));
  expect(Object.entries(manifest[0]).at(-1)).toEqual(['caption', caption]);
  expect(JSON.parse(String(files['record.json'])).report.photos).toMatchObject([{ caption }]);
});

test('record.json hashes to the fingerprint, even with no photos', async () => {
  const { storage, id, sign, bytesOf } = await exporting([
    patchEntry('item:gasket', { note: HOSTILE_TEXTS.join(' ') }),
  ]);
  await sign();
  const { files, manifest } = await readZip(await bytesOf('photos'));
  const fingerprint = sha256(files['record.json']);
  expect(await storage.inspections.open(id)).toMatchObject({ fingerprint });
  expect(manifest).toMatchObject([{ status: 'Signed', file: 'record.json', sha256: fingerprint }]);
});

test('missing and altered photos are named, and the rest are packed', async () => {
  const { storage, exporter, id, sign, bytesOf } = await exporting();
  const paths: string[] = [];
  for (const subject of ['item:gasket', 'item:mounts', 'item:oil', 'item:doors'] as const) {
    paths.push(storage.photoFiles.original(id, await takePhoto(storage, id, subject)));
  }
  await sign();
  await storage.services.files.remove(paths[0]);
  await storage.services.files.write(paths[1], randomBytes(2000));
  await storage.services.files.write(paths[2], new Uint8Array());

  expect((await exporter.make(id, 'photos')).damaged).toMatchObject([
    { photo: { subjectTitle: 'Gasket' }, damage: 'missing' },
    { photo: { subjectTitle: 'Mounts' }, damage: 'altered' },
    { photo: { subjectTitle: 'Engine oil' }, damage: 'altered' },
  ]);
  const { files, manifest } = await readZip(await bytesOf('photos'));
  const [missing, ...packed] = manifest;
  expect(missing).toMatchObject({ subject: 'Gasket', condition: 'missing', file: '', sha256: '' });
  expect(packed.map(({ file }) => file)).toEqual(Object.keys(files));
  for (const row of packed) {
    expect(row.sha256).toBe(sha256(files[row.file]));
    expect(row.condition).toBe(row.sha256 === row.recorded_sha256 ? 'intact' : 'altered');
  }
});

test('above 3.5 GB the photos go into parts that each stand alone', async () => {
  const { storage, exporter, id, sign } = await exporting();
  for (let shot = 0; shot < 5; shot++) await takePhoto(storage, id, 'item:gasket');
  await sign();
  const { files } = storage.services;
  const { size } = files;
  files.size = async (path) => (path.includes('/photos/' + id) ? 1.75e9 : size(path));

  const parts = (await exporter.make(id, 'photos')).files;
  expect(parts.map(({ name }) => name.split('_').at(-1))).toEqual([
    'Part-1-of-3.zip',
    'Part-2-of-3.zip',
    'Part-3-of-3.zip',
  ]);
  const zips = await Promise.all(parts.map(({ path }) => files.read(path).then(readZip)));
  expect(zips.map(({ manifest }) => manifest.map(({ photo, file }) => photo || file))).toEqual([
    ['1', '2', 'record.json'],
    ['3', '4', 'record.json'],
    ['5', 'record.json'],
  ]);
});

test('each photo is on disk before the next is read', async () => {
  const { storage, exporter, id } = await exporting();
  for (let shot = 0; shot < 3; shot++) await takePhoto(storage, id, 'scan', randomBytes(50_000));
  const steps: string[] = [];
  const { read } = storage.services.files;
  storage.services.files.read = (path) => {
    steps.push('read');
    return read(path);
  };
  storage.services.beforeWrite = (path) => path.endsWith('.zip') && steps.push('write');
  await exporter.make(id, 'photos');
  expect(steps.join(' ')).toContain('read write read write read write');
});

test('with a phone’s setImmediate, packing can be cancelled in the middle of a photo', async () => {
  const { storage, exporter, id, bytesOf, namesOnDisk } = await exporting();
  const original = randomBytes(1e6);
  await takePhoto(storage, id, 'scan', original);
  const immediate = jest.spyOn(globalThis, 'setImmediate').mockImplementation(phoneImmediate);
  try {
    const written: string[] = [];
    const { files } = storage.services;
    const { openWriter } = files;
    files.openWriter = async (path) => {
      const writer = await openWriter(path);
      storage.services.beforeWrite = (to) => to === path && written.push(to);
      return writer;
    };
    let pauses = 0;
    const making = exporter.make(id, 'photos', async () => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (++pauses === 4) throw new CancelledError();
    });
    await expect(making).rejects.toThrow(CancelledError);
    expect([written, namesOnDisk()]).toEqual([[], []]);

    const zip = await readZip(await bytesOf('photos'));
    expect(Object.values(zip.files).map(sha256)).toEqual([sha256(original)]);
  } finally {
    immediate.mockRestore();
  }
});

test('a photo that cannot be read fails the export and leaves no file', async () => {
  const { storage, exporter, id, namesOnDisk } = await exporting();
  await takePhoto(storage, id, 'scan');
  storage.services.files.read = () => Promise.reject(new Error('disk I/O error'));
  await expect(exporter.make(id, 'photos')).rejects.toThrow('disk I/O error');
  expect(namesOnDisk()).toEqual([]);
});

test('any titles unzip on Windows, and stay text in the manifest', async () => {
  const titles = [...HOSTILE_TEXTS, 'CON', 'con', '...', 'x'.repeat(200)];
  const sections = titles.map((title, index) => ({
    ...section(title, 'list', 1, [newItem({ id: `i${index}`, label: title, kind: 'check' })]),
    id: `s${index}`,
  }));
  const { storage, id, bytesOf } = await exporting([], startingTemplate('sedan', 'Odd', sections));
  for (const index of titles.keys()) await takePhoto(storage, id, `item:i${index}`);

  const { files, manifest } = await readZip(await bytesOf('photos'));
  const names = Object.keys(files);
  expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(titles.length);
  for (const name of names) {
    expect(name).toMatch(/^\d\d[\p{L}\d-]{0,38}\/\d{3}[\p{L}\d-]{0,37}\.jpg$/u);
  }
  expect(names).toContain('12-修復歴あり/012-修復歴あり.jpg');
  expect(manifest.map(({ subject }) => subject)).toEqual(
    titles.map((title) => title.replace(/^[=+@-]/, "'$&")),
  );
});
