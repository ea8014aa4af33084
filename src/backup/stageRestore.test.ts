import { cpSync } from 'node:fs';
import {
  backUp,
  diskFailingAt,
  everythingIn,
  memorySource,
  phoneInUse,
  restore,
  unwatched,
} from '../../test/backups';
import { testServices, testStorage } from '../../test/testStorage';
import { exportFolder } from '../storage/exportFolders';
import { CancelledError } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { stageRestore } from './stageRestore';

async function dataFolders({ services }: Storage) {
  return (await services.files.list('')).filter((name) => name.startsWith('data-'));
}

async function twoPhones() {
  const other = (await phoneInUse('In the backup')).storage;
  const { storage } = await phoneInUse('On the phone');
  const source = memorySource(await backUp(other));
  return { storage, source, old: await everythingIn(storage), fresh: await everythingIn(other) };
}

test('a fresh install gets the same records and photos, and signed ones stay locked', async () => {
  const { storage, signed } = await phoneInUse();
  const restored = await restore(await testStorage(), await backUp(storage));
  expect(await everythingIn(restored)).toEqual(await everythingIn(storage));
  expect(await restored.inspections.open(signed)).toEqual(await storage.inspections.open(signed));
  await expect(
    restored.database.query('DELETE FROM entries WHERE inspection_id = ?', [signed]),
  ).rejects.toThrow('signed and locked');
});

test('the old data, its exports and the other phone’s open screens do not outlive it', async () => {
  const { storage, draft } = await phoneInUse();
  storage.preferences.setState({
    openScreens: [{ name: 'Overview', params: { inspectionId: draft } }],
    pickingFor: { inspectionId: draft, subject: 'item:doors' },
  });
  const exported = `${exportFolder(draft)}/Report.pdf`;
  await storage.services.files.write(exported, new Uint8Array(9));
  const backup = await backUp(storage);

  const restored = await restore(await restore(storage, backup), backup);
  expect(await dataFolders(restored)).toEqual(['data-3']);
  expect(await restored.services.files.size(exported)).toBeNull();
  expect(restored.preferences.getState()).toMatchObject({
    openScreens: [],
    pickingFor: null,
    lastBackup: { bytes: backup.length },
  });
});

test('only the first answer counts', async () => {
  const { storage, source, fresh } = await twoPhones();
  const cancelled = await stageRestore(storage, source, unwatched);
  await cancelled.discard();
  await expect(cancelled.replace()).rejects.toThrow(CancelledError);
  expect(await dataFolders(storage)).toEqual(['data-1']);

  const accepted = await stageRestore(storage, source, unwatched);
  await Promise.all([accepted.replace(), accepted.discard(), cancelled.discard()]);
  await storage.close();
  expect(await everythingIn(await testStorage(storage.services))).toEqual(fresh);
});

test('cancelling at any step leaves only the old data', async () => {
  const { storage, source, old } = await twoPhones();
  for (let step = 0; step < 7; step++) {
    let calls = 0;
    const staging = stageRestore(storage, source, async () => {
      if (calls++ === step) throw new CancelledError();
    });
    await expect(staging).rejects.toThrow(CancelledError);
    expect(await dataFolders(storage)).toEqual(['data-1']);
  }
  expect(await everythingIn(storage)).toEqual(old);
});

test('too little room, or a drive pulled out, is not blamed on the backup', async () => {
  const { storage, source } = await twoPhones();
  const pulledOut = { ...source, read: () => Promise.reject(new Error('The drive is gone.')) };
  await expect(stageRestore(storage, pulledOut, unwatched)).rejects.toThrow('The drive is gone.');
  storage.services.files.freeBytes = async () => 5e6;
  await expect(stageRestore(storage, source, unwatched)).rejects.toThrow(/needs 15\.\d MB more/);
});

test.each(['failed write', 'full disk'] as const)(
  'a %s at any step is reported as such, and leaves the old data',
  async (kind) => {
    const { storage, source, old, fresh } = await twoPhones();
    await (await stageRestore(storage, source, unwatched)).discard();
    let step = 0;
    for (; ; step++) {
      const disk = diskFailingAt(step, kind);
      storage.services.beforeWrite = disk.beforeWrite;
      const failure = await stageRestore(storage, source, unwatched)
        .then((staged) => staged.replace().finally(staged.discard))
        .catch(String);
      if (!disk.struck) break;
      expect(failure).toMatch(/disk/);
      expect(await dataFolders(storage)).toEqual(['data-1']);
      expect(await everythingIn(storage)).toEqual(old);
    }
    expect(step).toBeGreaterThan(8);
    await storage.close();
    expect(await everythingIn(await testStorage(storage.services))).toEqual(fresh);
  },
);

test('killed at any step, it leaves all the old data or all the new', async () => {
  const { storage, source, old, fresh } = await twoPhones();
  const { services } = storage;
  const moments: ReturnType<typeof testServices>[] = [];
  const keepDiskAsItIs = () => {
    const copy = testServices();
    cpSync(services.root, copy.root, { recursive: true });
    moments.push(copy);
  };
  const { remove } = services.files;
  services.beforeWrite = keepDiskAsItIs;
  services.files.remove = (path) => (keepDiskAsItIs(), remove(path));

  const staged = await stageRestore(storage, source, unwatched);
  await staged.replace();
  const beforeTheSwitch = moments.length;
  await storage.close();
  await testStorage(services);

  expect(beforeTheSwitch).toBeGreaterThan(8);
  expect(moments.length).toBeGreaterThan(beforeTheSwitch + 1);
  for (const [index, moment] of moments.entries()) {
    const relaunched = await testStorage(moment);
    expect(await everythingIn(relaunched)).toEqual(index < beforeTheSwitch ? old : fresh);
    expect(await dataFolders(relaunched)).toHaveLength(1);
  }
});

test('restored data still opens if a power cut lost its marker', async () => {
  const { storage } = await phoneInUse();
  const restored = await restore(await testStorage(), await backUp(storage));
  await restored.close();
  await restored.services.files.remove('data-2/ready');
  const relaunched = await testStorage(restored.services);
  expect(await everythingIn(relaunched)).toEqual(await everythingIn(storage));
});
