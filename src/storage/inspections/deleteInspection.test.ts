import { readdirSync } from 'node:fs';
import { readyToSign, settings } from '../../../test/drafts';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { exportFolder } from '../exportFolders';
import { deleteInspection } from './deleteInspection';
import { signInspection } from './signInspection';

const filesOf = (storage, id) =>
  readdirSync(storage.services.root, { recursive: true }).filter((path) => path.includes(id));

it('removes a signed inspection’s rows and files, and nothing of another’s', async () => {
  const storage = await testStorage();
  const [id, other] = [await startWith(storage, [readyToSign]), await startWith(storage)];
  await takePhoto(storage, id, 'scan');
  await takePhoto(storage, other, 'scan');
  await signInspection(storage, id, settings);
  await storage.services.files.write(`${exportFolder(id)}/Report.pdf`, new Uint8Array(9));
  await deleteInspection(storage, id);

  expect(await storage.inspections.open(id)).toBeNull();
  expect(filesOf(storage, id)).toEqual([]);
  expect(filesOf(storage, other)).not.toEqual([]);
  for (const table of ['entries', 'photos', 'frozen_templates', 'signed_records']) {
    expect(
      await storage.database.query(`SELECT 1 FROM ${table} WHERE inspection_id = ?`, [id]),
    ).toEqual([]);
  }
});

it('finishes removing files at the next launch if it was cut short', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  await takePhoto(storage, id, 'scan');
  jest.spyOn(storage.photoFiles, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await deleteInspection(storage, id);
  expect(filesOf(storage, id)).not.toEqual([]);
  await storage.close();
  expect(filesOf(await testStorage(storage.services), id)).toEqual([]);
});

describe('on a full disk', () => {
  /** Of three photos, one must go before a file can be made, and all before the database can write. */
  async function filled() {
    const storage = await testStorage();
    const id = await startWith(storage);
    for (let count = 0; count < 3; count++) await takePhoto(storage, id, 'scan');
    const originals = () => storage.services.files.list(`${storage.folder}/photos/${id}`);
    storage.services.beforeWrite = async (what) => {
      const most = what.startsWith(storage.folder) ? 2 : 0;
      if ((await originals()).length > most) throw new Error('database or disk is full');
    };
    return { storage, id };
  }

  it('frees the photos, and then the rows', async () => {
    const { storage, id } = await filled();
    await deleteInspection(storage, id);
    expect(filesOf(storage, id).filter((path) => path.endsWith('.jpg'))).toEqual([]);
    expect(await storage.database.query('SELECT id FROM inspections')).toEqual([]);
  });

  it('is finished by the next launch after a kill', async () => {
    const { storage, id } = await filled();
    jest.spyOn(storage.queue, 'forget').mockImplementation(() => {
      throw new Error('Killed');
    });
    await expect(deleteInspection(storage, id)).rejects.toThrow('Killed');
    expect(filesOf(storage, id).filter((path) => path.endsWith('.jpg'))).toHaveLength(2);
    await storage.close();
    const again = await testStorage(storage.services);
    expect(await again.database.query('SELECT id FROM inspections')).toEqual([]);
    expect(filesOf(again, id)).toEqual([]);
  });
});
