import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startWith, testStorage } from '../../../test/testStorage';
import { describeImport } from '../../i18n/describeImport';
import { importPicked } from './importPicked';

it('files the photos beside a refused one, and leaves none of the picker’s copies', async () => {
  const storage = await testStorage();
  const target = { inspectionId: await startWith(storage), subject: 'item:doors' } as const;
  const picked = [60e6, 1, 2, 3].map((bytes) => ({
    uri: join(storage.services.root, `${bytes}.jpg`),
    bytes,
  }));
  picked.forEach(({ uri }) => writeFileSync(uri, 'picture'));
  rmSync(picked[3].uri);
  const library = { release: async ({ uri }) => rmSync(uri) };

  expect(describeImport(await importPicked(storage, library, target, picked))).toEqual({
    title: '2 files were not added',
    detail:
      '1 file could not be read. An imported photo can be at most 50 MB. 2 photos were added.',
  });
  expect(await storage.database.query('SELECT id FROM photos')).toHaveLength(2);
  expect(picked.filter(({ uri }) => existsSync(uri))).toEqual([]);
});
