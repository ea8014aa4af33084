import { createHash } from 'node:crypto';
import { DISK_FAULTS, failAfter } from '../../../test/faults';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchPhoto } from '../../domain/inspection/edits';
import { importPhoto } from './addPhoto';

let storage, id;
const rows = () => storage.database.query('SELECT id, subject, sha256 FROM photos');

beforeEach(async () => {
  storage = await testStorage();
  id = await startWith(storage);
});

it('files a photo against its subject, with the hash of its bytes', async () => {
  const content = new Uint8Array([1, 2, 3]);
  const photoId = await takePhoto(storage, id, 'item:gasket', content);
  await storage.queue.flush();
  expect(await rows()).toEqual([
    {
      id: photoId,
      subject: 'item:gasket',
      sha256: createHash('sha256').update(content).digest('hex'),
    },
  ]);
});

it.each(DISK_FAULTS)(
  'leaves no record without its file when any step fails with "%s"',
  async (fault) => {
    const accepted = [];
    for (let step = 0; step < 6; step++) {
      const repair = failAfter(storage.services, step, fault);
      await takePhoto(storage, id, 'scan').then(
        (photoId) => accepted.push(photoId),
        (error) => expect(error.message).toBe(fault),
      );
      await storage.queue.drain();
      repair();
      await storage.queue.flush();
    }
    const stored = await rows();
    expect(stored.map((photo) => photo.id)).toEqual(accepted);
    expect(accepted.length).toBeGreaterThan(2);
    expect(accepted.length).toBeLessThan(6);
    for (const photo of stored)
      expect((await storage.photoFiles.readOriginal(id, photo)).damage).toBeNull();
    expect(await storage.services.files.list(`${storage.folder}/photos/${id}`)).toHaveLength(
      accepted.length,
    );
  },
);

it('makes a missing copy again', async () => {
  const photoId = await takePhoto(storage, id, 'scan');
  await storage.services.files.remove(await storage.photoFiles.copy(id, photoId, 480));
  expect(
    await storage.services.files.size(await storage.photoFiles.copy(id, photoId, 480)),
  ).toBeGreaterThan(0);
});

it('keeps a deleted photo for Undo until the next launch', async () => {
  const photoId = await takePhoto(storage, id, 'scan');
  const path = storage.photoFiles.original(id, photoId);
  storage.inspections.edit(id, patchPhoto(photoId, { deleted: true }));
  await storage.close();
  expect(await storage.services.files.size(path)).toBe(2000);
  storage = await testStorage(storage.services);
  expect(await storage.services.files.size(path)).toBeNull();
  expect(await rows()).toEqual([]);
});

it('refuses an oversized import, a file that is no picture, and the 1,001st photo', async () => {
  const target = { inspectionId: id, subject: 'scan' } as const;
  await expect(importPhoto(storage, target, { uri: 'huge', bytes: 50_000_001 })).rejects.toThrow(
    'at most 50 MB',
  );
  await expect(importPhoto(storage, target, { uri: 'unreadable', bytes: 1 })).rejects.toThrow(
    'could not be read as a picture',
  );

  await takePhoto(storage, id, 'scan');
  storage.inspections.edit(id, ({ photos }) =>
    Array.from({ length: 999 }, (_, index) => ({
      kind: 'photo',
      photo: { ...photos[0], id: `copy-${index}` },
    })),
  );
  await expect(takePhoto(storage, id, 'scan')).rejects.toThrow('at most 1,000 photos');
});
