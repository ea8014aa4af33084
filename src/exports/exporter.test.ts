import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exporting } from '../../test/exporting';
import { readCsv, readZip } from '../../test/readExports';
import { startWith, takePhoto } from '../../test/testStorage';
import { patchEntry } from '../domain/inspection/edits';
import { recallsSchema } from '../domain/topics/recalls/recallsEntry';
import { CancelledError, progressOf } from '../storage/progress';
import { UnsavedError } from '../storage/writeQueue';
import { EXPORT_KINDS } from './exportKinds';

async function photographed() {
  const job = await exporting();
  await takePhoto(job.storage, job.id, 'view:front-left');
  await takePhoto(job.storage, job.id, 'item:gasket');
  return job;
}

describe.each(['photos', 'data'] as const)('the %s file', (kind) => {
  test('has its real size, and DRAFT in its name until signing', async () => {
    const { exporter, id, sign, bytesOf, namesOnDisk } = await photographed();
    const [draft] = (await exporter.make(id, kind)).files;
    expect(draft.name).toMatch(/^DRAFT_2019-Honda_541938_2025-06-15_[\w-]+\.(pdf|zip|csv)$/);
    expect(draft.bytes).toBe((await bytesOf(kind)).length);
    await sign();
    await exporter.make(id, kind);
    expect(namesOnDisk()).toEqual([draft.name.replace('DRAFT_', '')]);
  });

  test('leaves nothing behind when cancelled at any step', async () => {
    const { exporter, id, namesOnDisk } = await photographed();
    for (let step = 1, last = 0; last < 1; step++) {
      let steps = 0;
      const progress = async (fraction: number) => {
        last = fraction;
        if (++steps === step) throw new CancelledError();
      };
      await expect(exporter.make(id, kind, progress)).rejects.toThrow(CancelledError);
      expect(namesOnDisk()).toEqual([]);
    }
    await exporter.make(id, kind);
    expect(namesOnDisk()).toHaveLength(1);
  });

  test.each(['disk I/O error', 'ENOSPC: no space left on device'])(
    'leaves nothing behind when any write fails with %s',
    async (message) => {
      const { storage, exporter, id, namesOnDisk } = await photographed();
      let failures = 0;
      for (; ; failures++) {
        let writes = 0;
        storage.services.beforeWrite = (path) => {
          if (path.startsWith('cache/') && writes++ === failures) throw new Error(message);
        };
        const outcome = await exporter.make(id, kind).catch((error: Error) => error);
        if (writes <= failures) break;
        expect(outcome).toEqual(new Error(message));
        expect(namesOnDisk()).toEqual([]);
      }
      expect(failures).toBeGreaterThan(0);
      expect(namesOnDisk()).toHaveLength(1);
    },
  );
});

describe.each(['full', 'summary'] as const)('the %s PDF leaves nothing behind', (kind) => {
  test.each([
    ['the printer fails', 'The renderer is gone'],
    ['the disk fills', 'ENOSPC'],
    ['it is cancelled', 'cancelled'],
  ])('when, during printing, %s', async (mishap, message) => {
    const { storage, exporter, id, printer, namesOnDisk } = await photographed();
    const controller = new AbortController();
    const fail = () => Promise.reject(new Error(message));
    printer.toPdf.mockImplementation(async () => {
      if (mishap === 'the printer fails') return fail();
      if (mishap === 'the disk fills') storage.services.beforeWrite = fail;
      else controller.abort();
      const uri = join(storage.services.root, 'printed.pdf');
      writeFileSync(uri, '%PDF');
      return uri;
    });
    await expect(exporter.make(id, kind, progressOf(controller))).rejects.toThrow(message);
    expect(namesOnDisk()).toEqual([]);
  });
});

test('a cancelled print that hangs holds up no other export', async () => {
  const { storage, exporter, id, printer, namesOnDisk } = await photographed();
  const controller = new AbortController();
  let release = (_uri: string) => {};
  printer.toPdf.mockImplementation(() => {
    controller.abort();
    return new Promise<string>((resolve) => (release = resolve));
  });
  await expect(exporter.make(id, 'full', progressOf(controller))).rejects.toThrow(CancelledError);
  await exporter.make(id, 'data');
  expect(namesOnDisk()).toEqual([expect.stringMatching(/csv$/)]);

  const late = join(storage.services.root, 'cache', 'printed.pdf');
  writeFileSync(late, '%PDF');
  release(late);
  printer.toPdf.mockRejectedValue(new Error('The next print began'));
  await expect(exporter.make(id, 'summary')).rejects.toThrow('The next print began');
  expect(namesOnDisk()).toEqual([expect.stringMatching(/csv$/)]);
});

test.each(EXPORT_KINDS)('the %s file is not begun on a nearly full disk', async (kind) => {
  const { storage, exporter, id, namesOnDisk } = await photographed();
  storage.services.files.freeBytes = async () => 2e6;
  await expect(exporter.make(id, kind)).rejects.toThrow(/needs about 1\d.* has 2 MB free/);
  expect(namesOnDisk()).toEqual([]);
});

test('an export is refused while an edit is unsaved', async () => {
  const { storage, exporter, id, bytesOf } = await exporting();
  storage.services.beforeWrite = () => Promise.reject(new Error('disk I/O error'));
  storage.inspections.edit(id, patchEntry('item:gasket', { note: 'Wet' }));
  await expect(exporter.make(id, 'data')).rejects.toThrow(UnsavedError);
  storage.services.beforeWrite = () => undefined;
  expect(readCsv(await bytesOf('data'))).toContainEqual(expect.objectContaining({ note: 'Wet' }));
});

test('a photo that is still being saved is waited for', async () => {
  const { storage, id, bytesOf } = await exporting();
  storage.services.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 30));
  void takePhoto(storage, id, 'item:gasket');
  const { files } = await readZip(await bytesOf('photos'));
  expect(Object.keys(files)).toEqual(['01-Engine-bay/001-Gasket.jpg']);
});

test('a file is used again only while it is true of the inspection and still there', async () => {
  const { storage, exporter, id, sign } = await exporting();
  const addendum = { recalls: recallsSchema.parse({ fetchedAt: '2025-06-16T09:00:00-04:00' }) };
  const changes = [
    () => storage.inspections.edit(id, patchEntry('item:gasket', { result: 'pass' })),
    () => takePhoto(storage, id, 'item:gasket'),
    () =>
      storage.preferences.setState(({ settings }) => ({
        settings: { ...settings, inspectorName: 'Another' },
      })),
    sign,
    () => storage.inspections.update(id, () => [{ kind: 'addendum', addendum }]),
    () => storage.services.files.remove('cache'),
  ];
  for (const change of changes) {
    const earlier = await exporter.make(id, 'data');
    expect(await exporter.make(id, 'data')).toBe(earlier);
    await change();
    expect(await exporter.make(id, 'data')).not.toBe(earlier);
  }
});

test('only the files of the inspection exported last are kept', async () => {
  const { storage, exporter, id, namesOnDisk } = await exporting();
  await exporter.make(id, 'data');
  await exporter.make(id, 'photos');
  expect(namesOnDisk()).toHaveLength(2);
  await exporter.make(await startWith(storage), 'data');
  expect(namesOnDisk()).toEqual(['DRAFT_Unnamed-vehicle_2025-06-15_All-data.csv']);
});
