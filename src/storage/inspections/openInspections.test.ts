import { VIN } from '../../../test/drafts';
import { launchQueue } from '../../../test/nhtsa/queueRig';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchEntry } from '../../domain/inspection/edits';
import { identifyVehicle } from '../../domain/inspection/vehicleEdits';
import type { Storage } from '../storage';

/** Only a draft that is in memory takes an edit. */
function survivesLettingGo({ inspections }: Storage, id: string) {
  inspections.letGoOfClosed();
  return inspections.edit(id, () => []) !== null;
}

afterEach(() => {
  jest.useRealTimers();
});

test('a draft is let go after its last hold, and opens again as it was', async () => {
  const storage = await testStorage();
  const id = await startWith(storage, [patchEntry('item:gasket', { result: 'fail' })]);
  const before = await storage.inspections.open(id);
  for (const release of [storage.inspections.hold(id), storage.inspections.hold(id)]) {
    expect(survivesLettingGo(storage, id)).toBe(true);
    release();
  }
  expect(survivesLettingGo(storage, id)).toBe(false);
  expect(await storage.inspections.open(id)).toEqual(before);
});

test.each(['database or disk is full', 'CHECK constraint failed'])(
  'an edit that met "%s" keeps its draft until it is saved',
  async (message) => {
    const storage = await testStorage();
    const id = await startWith(storage);
    storage.services.beforeWrite = (what) => {
      if (what.includes('entries')) throw new Error(message);
    };
    storage.inspections.edit(id, patchEntry('item:gasket', { note: 'Weeping' }));
    expect(survivesLettingGo(storage, id)).toBe(true);
    await storage.queue.drain();
    expect(survivesLettingGo(storage, id)).toBe(true);

    storage.services.beforeWrite = () => undefined;
    await storage.queue.flush();
    expect(survivesLettingGo(storage, id)).toBe(false);
    expect(await storage.inspections.open(id)).toMatchObject({
      entries: { 'item:gasket': { note: 'Weeping' } },
    });
  },
);

test('a photo that is being filed keeps its draft', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  const { read } = storage.services.files;
  storage.services.files.read = (path) => {
    storage.inspections.letGoOfClosed();
    return read(path);
  };
  const photoId = await takePhoto(storage, id, 'item:gasket');
  expect(await storage.inspections.open(id)).toMatchObject({ photos: [{ id: photoId }] });
});

test('a lookup in flight keeps its draft', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { storage, holdDecode, wait, report } = await launchQueue();
  const decode = holdDecode();
  const id = await startWith(storage, [
    identifyVehicle({ vin: VIN, nonStandard: false, vinSource: 'typed', vinCorrection: null }),
  ]);
  await wait();
  expect(survivesLettingGo(storage, id)).toBe(true);

  decode.answer();
  await wait(60_000);
  expect(survivesLettingGo(storage, id)).toBe(false);
  expect((await report(id)).vehicle.title).toBe('2019 Honda Civic');
});
