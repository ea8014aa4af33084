import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startWith, testStorage } from '../../../test/testStorage';
import { importPicked } from './importPicked';

it('files the photos beside a refused one, and leaves none of the picker’s copies', async () => {
  const storage = await testStorage();
  const target = { inspectionId: await startWith(storage), subject: 'item:doors' } as const;
  const picked = [60e6, 1, 2].map((bytes) => ({
    uri: join(storage.services.root, `${bytes}.jpg`),
    bytes,
  }));
  picked.forEach(({ uri }) => writeFileSync(uri, 'picture'));
  const library = { release: async ({ uri }) => rmSync(uri) };

  await expect(importPicked(storage, library, target, picked)).rejects.toThrow('at most 50 MB');
  expect(await storage.database.query('SELECT id FROM photos')).toHaveLength(2);
  expect(picked.filter(({ uri }) => existsSync(uri))).toEqual([]);
});
