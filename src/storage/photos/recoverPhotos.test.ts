import { relaunch } from '../../../test/rowDamage';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchPhoto } from '../../domain/inspection/edits';

let storage, id;
const photos = async () => (await storage.inspections.open(id)).photos;

function failWrites(which: RegExp) {
  storage.services.beforeWrite = (what) => {
    if (which.test(what)) throw new Error('disk I/O error');
  };
}

async function killAndLaunch() {
  await storage.close();
  storage.services.beforeWrite = () => undefined;
  storage = await testStorage(storage.services);
}

beforeEach(async () => {
  storage = await testStorage();
  id = await startWith(storage);
  failWrites(/^INSERT/);
});

it('counts photos as unsaved while rows fail, and recovers them in order under their subjects', async () => {
  for (const subject of ['scan', 'item:gasket', 'tire:lf', 'scan', 'view:front-left']) {
    await takePhoto(storage, id, subject);
  }
  const taken = await photos();
  expect(storage.photoFiles.notes.unsaved.getState()).toHaveLength(5);
  await killAndLaunch();
  expect(await storage.photoFiles.notes.left()).toEqual([]);
  storage = await relaunch(storage);
  expect(await photos()).toEqual(taken);
});

it('keeps in sight a photo whose pin was never saved', async () => {
  await takePhoto(storage, id, 'pin:unsaved');
  await killAndLaunch();
  expect(await photos()).toMatchObject([{ subject: 'view:other' }]);
});

it.each([/^INSERT/, /./])('never brings back a photo deleted while %s fails', async (which) => {
  const photoId = await takePhoto(storage, id, 'scan');
  failWrites(which);
  storage.inspections.edit(id, patchPhoto(photoId, { deleted: true }));
  await storage.photoFiles.notes.left();
  await killAndLaunch();
  expect((await photos()).filter(({ deleted }) => !deleted)).toEqual([]);
});

it('looks into no inspection’s folder at launch', async () => {
  const list = jest.spyOn(storage.services.files, 'list');
  await killAndLaunch();
  expect(list.mock.calls.flat().filter((path) => path.includes(id))).toEqual([]);
});
