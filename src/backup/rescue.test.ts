import {
  backUp,
  everythingIn,
  memorySource,
  memoryTarget,
  phoneInUse,
  restore,
  unwatched,
} from '../../test/backups';
import { readyToSign, settings } from '../../test/drafts';
import { zeroLeaf } from '../../test/rowDamage';
import { startWith, testStorage } from '../../test/testStorage';
import { patchEntry } from '../domain/inspection/edits';
import { acceptLosses } from '../domain/inspection/losses';
import { deleteDamagedCopies, sizeOfDamagedCopies } from '../storage/damagedCopies';
import { deleteInspection } from '../storage/inspections/deleteInspection';
import { signInspection } from '../storage/inspections/signInspection';
import { NewerDataError } from '../storage/migrate';
import { CancelledError } from '../storage/progress';
import { openRescue } from './rescue';
import { writeBackup } from './writeBackup';

test('a database that opens but refuses writes is rescued, with the work that it refused', async () => {
  const { storage: sound, signed, draft } = await phoneInUse();
  expect(sound.database.damaged.getState()).toBe(false);
  const storage = await zeroLeaf(sound, 'entries');
  for (const stuck of [() => startWith(storage), () => deleteInspection(storage, signed)]) {
    storage.database.damaged.setState(false);
    await expect(stuck()).rejects.toThrow('malformed');
    expect(storage.database.damaged.getState()).toBe(true);
  }
  await storage.inspections.open(draft);
  storage.inspections.edit(draft, readyToSign);
  storage.inspections.edit(draft, patchEntry('details', { clientName: 'Typed since' }));
  const typed = { entries: { details: { clientName: 'Typed since' } } };
  const elsewhere = await restore(await testStorage(), await backUp(storage));
  expect(await elsewhere.inspections.open(draft)).toMatchObject(typed);

  const rescue = await openRescue(storage.services, storage);
  expect(rescue.holdsUnsavedWork).toBe(true);
  await rescue.carryOn(unwatched);
  const rescued = await testStorage(storage.services);
  expect(await rescued.inspections.open(draft)).toMatchObject(typed);
  rescued.inspections.edit(draft, acceptLosses);
  await signInspection(rescued, draft, settings);
  await deleteInspection(rescued, signed);
  await startWith(rescued);
  expect(rescued.database.damaged.getState()).toBe(false);
});

test('a kill between removing the damaged database and moving the rescued one loses nothing', async () => {
  const { storage, signed } = await phoneInUse();
  const { services } = storage;
  const rescue = await openRescue(services, storage);
  const { adopt } = services.databases;
  const killed = jest
    .spyOn(services.databases, 'adopt')
    .mockImplementation(async (path, folder) => {
      if (folder !== storage.folder) return adopt(path, folder);
      await services.databases.remove(folder);
      throw new Error('Killed');
    });
  await expect(rescue.carryOn(unwatched)).rejects.toThrow('Killed');
  killed.mockRestore();
  const relaunched = await testStorage(services);
  expect(await relaunched.inspections.open(signed)).toMatchObject({ altered: false });
  expect((await everythingIn(relaunched)).damage).toEqual([null, null]);
});

test('a version number that damage raised costs nothing', async () => {
  const { storage } = await phoneInUse();
  const sound = await everythingIn(storage);
  await storage.database.query('PRAGMA user_version = 65');
  await storage.close();
  await expect(testStorage(storage.services)).rejects.toThrow(NewerDataError);
  const rescue = await openRescue(storage.services);
  expect(rescue.holdsUnsavedWork).toBe(false);
  expect((await rescue.survey(unwatched)).losses).toEqual([]);
  await rescue.carryOn(unwatched);
  const rescued = await everythingIn(await testStorage(storage.services));
  expect(rescued.rows.map(({ length }) => length)).toEqual(sound.rows.map(({ length }) => length));
  expect(rescued).toMatchObject({ damage: [null, null], settings: sound.settings });
});

test('what rescues set aside is measured and deleted, and the data in use is not', async () => {
  const { storage, signed, signedPhoto } = await phoneInUse();
  const { services } = storage;
  const backup = await backUp(storage);
  expect(await sizeOfDamagedCopies(storage, unwatched)).toBe(0);
  await (await openRescue(services, storage)).carryOn(unwatched);
  const carried = await testStorage(services);
  const database = await services.files.size('damaged/1/treadmark.db');
  expect(await sizeOfDamagedCopies(carried, unwatched)).toBe(database);

  const rescue = await openRescue(services, carried);
  await (await rescue.stageRestore(memorySource(backup), unwatched)).replace();
  const restored = await testStorage(services);
  const before = await everythingIn(restored);
  const bytes = await sizeOfDamagedCopies(restored, unwatched);
  await services.files.remove(`data-1/photos/${signed}/${signedPhoto}.jpg`);
  expect(await sizeOfDamagedCopies(restored, unwatched)).toBe(bytes - 2000);

  await deleteDamagedCopies(restored);
  expect((await services.files.list('')).filter((name) => /^da/.test(name))).toEqual(['data-2']);
  expect(await everythingIn(restored)).toEqual(before);
});

test.each(['sound', 'damaged'])(
  'a %s backup only moves forward, and stops at any step',
  async (state) => {
    const { storage: sound } = await phoneInUse();
    const storage = state === 'sound' ? sound : await zeroLeaf(sound, 'entries');
    const steps: number[] = [];
    await writeBackup(storage, memoryTarget(), async (fraction) => void steps.push(fraction));
    expect(steps).toEqual(steps.toSorted((a, b) => a - b));
    expect(steps.at(-1)).toBe(1);

    for (const cancelAt of steps.keys()) {
      const target = memoryTarget();
      let step = 0;
      const backup = writeBackup(storage, target, async () => {
        if (step++ === cancelAt) throw new CancelledError();
      });
      await expect(backup).rejects.toThrow(CancelledError);
      expect(target.content()).toHaveLength(0);
    }
  },
  60_000,
);
