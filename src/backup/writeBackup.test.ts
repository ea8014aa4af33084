import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  backUp,
  contentsOf,
  diskFailingAt,
  everythingIn,
  memorySource,
  memoryTarget,
  phoneInUse,
  restore,
  unwatched,
} from '../../test/backups';
import { takePhoto, testStorage } from '../../test/testStorage';
import { patchEntry } from '../domain/inspection/edits';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import { deleteInspection } from '../storage/inspections/deleteInspection';
import { CancelledError } from '../storage/progress';
import { UnsavedError } from '../storage/writeQueue';
import { PIECE_BYTES, pieceName } from './format';
import { describeLosses } from './losses';
import { stageRestore } from './stageRestore';
import { writeBackup } from './writeBackup';

test('a backup is an ordinary tar file, with the manifest last', async () => {
  const { storage, signed, signedPhoto, draft, draftPhoto } = await phoneInUse();
  const backup = await backUp(storage);
  const listing = execFileSync('tar', ['-tf', '-'], { input: backup, encoding: 'utf8' });
  expect(listing.trim().split(/\r?\n/)).toEqual([
    'treadmark-backup.json',
    'database/00000',
    `photos/${signed}/${signedPhoto}.jpg`,
    `photos/${draft}/${draftPhoto}.jpg`,
    'manifest.json',
  ]);
  expect(storage.preferences.getState().lastBackup).toEqual({
    at: expect.stringContaining('2025-06-15T10:30'),
    bytes: backup.length,
  });
});

test('a database and a photo larger than one piece come back whole', async () => {
  const { storage, draft } = await phoneInUse();
  const photo = await takePhoto(storage, draft, 'item:doors', randomBytes(3 * PIECE_BYTES + 1));
  await storage.photoFiles.copy(draft, photo, 800);
  await storage.database.query(
    `INSERT INTO templates VALUES ('large', hex(randomblob(${PIECE_BYTES})))`,
  );
  const backup = await backUp(storage);
  expect((await contentsOf(backup)).has(pieceName(2))).toBe(true);
  const restored = await restore(await testStorage(), backup);
  expect(await everythingIn(restored)).toEqual(await everythingIn(storage));
});

test('missing and altered photos are named, and the rest can be restored', async () => {
  const { storage, signed, signedPhoto, draft, draftPhoto } = await phoneInUse();
  const { files } = storage.services;
  await files.remove(storage.photoFiles.original(signed, signedPhoto));
  await files.write(storage.photoFiles.original(draft, draftPhoto), new Uint8Array());

  const target = memoryTarget();
  const { losses } = await writeBackup(storage, target, unwatched);
  expect(describeLosses(losses).flatMap(({ details }) => details)).toEqual([
    expect.stringContaining('Gasket · Photo 1 is missing'),
    expect.stringContaining('Doors · Photo 1 is altered'),
  ]);
  const staged = await stageRestore(await testStorage(), memorySource(target.content()), unwatched);
  expect(staged).toMatchObject({ losses, counts: { inspections: 2, signed: 1 } });
});

test('nothing of a deleted inspection is in a backup', async () => {
  const { storage, signed } = await phoneInUse('Former client');
  expect((await backUp(storage)).includes('Former client')).toBe(true);
  await deleteInspection(storage, signed);
  expect((await backUp(storage)).includes('Former client')).toBe(false);
});

test('a deletion waits for the backup under way', async () => {
  const { storage, draft } = await phoneInUse();
  const before = await everythingIn(storage);
  let deleting: Promise<void> | undefined;
  const target = memoryTarget(() => void (deleting ??= deleteInspection(storage, draft)));
  await writeBackup(storage, target, unwatched);
  await deleting;
  expect(await everythingIn(await restore(await testStorage(), target.content()))).toEqual(before);
});

test('it is refused while a change is unsaved', async () => {
  const { storage, draft } = await phoneInUse();
  storage.services.beforeWrite = diskFailingAt(0, 'full disk').beforeWrite;
  storage.inspections.edit(draft, patchEntry('details', { location: 'Lot 4' }));
  await expect(backUp(storage)).rejects.toThrow(UnsavedError);
});

test('a folder that keeps less than was written is reported', async () => {
  const { storage } = await phoneInUse();
  const target = { ...memoryTarget(), finish: async () => 1024 };
  await expect(writeBackup(storage, target, unwatched)).rejects.toThrow('the whole file');
  expect(storage.preferences.getState().lastBackup).toBeNull();
});

test('cancelling at any step leaves no file', async () => {
  const { storage } = await phoneInUse();
  const steps = jest.fn(unwatched);
  await writeBackup(storage, memoryTarget(), steps);
  storage.preferences.setState({ lastBackup: null });
  expect(steps).toHaveBeenLastCalledWith(1);
  for (const step of steps.mock.calls.keys()) {
    let calls = 0;
    const target = memoryTarget();
    const backingUp = writeBackup(storage, target, async () => {
      if (calls++ === step) throw new CancelledError();
    });
    await expect(backingUp).rejects.toThrow(CancelledError);
    expect(target.content()).toHaveLength(0);
  }
  expect(storage.preferences.getState().lastBackup).toBeNull();
});

test.each(['failed write', 'full disk'] as const)(
  'a %s at any step is reported, and leaves no file and no date',
  async (kind) => {
    const { storage } = await phoneInUse();
    const before = await everythingIn(storage);
    let step = 0;
    for (; ; step++) {
      const { beforeWrite } = diskFailingAt(step, kind);
      storage.services.beforeWrite = beforeWrite;
      const target = memoryTarget(beforeWrite);
      const outcome = await writeBackup(storage, target, unwatched).catch(String);
      if (typeof outcome !== 'string') {
        const restored = await restore(await testStorage(), target.content());
        expect(await everythingIn(restored)).toEqual(before);
        break;
      }
      expect(outcome).toMatch(/disk/);
      expect(target.content()).toHaveLength(0);
      expect(await storage.services.files.size(SNAPSHOT_PATH)).toBeNull();
      expect(storage.preferences.getState().lastBackup).toBeNull();
    }
    expect(step).toBeGreaterThan(10);
    expect(await everythingIn(storage)).toEqual(before);
  },
);
