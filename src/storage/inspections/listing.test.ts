import { readyToSign, settings, VIN } from '../../../test/drafts';
import { startWith, testStorage } from '../../../test/testStorage';
import { patchEntry } from '../../domain/inspection/edits';
import { addendumSchema } from '../../domain/topics/recalls/recallsEntry';
import { listInspections, PAGE_SIZE } from './listing';
import { signInspection } from './signInspection';

it.each([
  ['541938', 1],
  ['2hgfc2f6i', 1],
  ['  HONDA   2019 ', 1],
  ['jose obrien', 1],
  ['crv', 1],
  ['toyota', 0],
  ["' OR 7=7 --", 0],
])('finds %j %d times', async (search, count) => {
  const storage = await testStorage();
  await startWith(storage);
  await startWith(storage, [
    patchEntry('identity', { vin: VIN }),
    patchEntry('details', { clientName: 'José O’Brien', overrides: { model: 'CR-V' } }),
  ]);
  expect(await listInspections(storage.database.query, search, 0)).toHaveLength(count);
});

it('finds a signed inspection by the model in its addendum', async () => {
  const storage = await testStorage();
  const id = await startWith(storage, [readyToSign]);
  await signInspection(storage, id, settings);
  const addendum = addendumSchema.parse({ decode: { state: 'done', fields: { model: 'Civic' } } });
  await storage.inspections.update(id, () => [{ kind: 'addendum', addendum }]);
  await storage.queue.flush();
  expect(await listInspections(storage.database.query, 'honda civic', 0)).toHaveLength(1);
});

it('pages from the newest to the oldest', async () => {
  const storage = await testStorage();
  const ids = [];
  while (ids.length < PAGE_SIZE + 2) ids.unshift(await startWith(storage));
  const pages = await Promise.all(
    [0, 1].map((page) => listInspections(storage.database.query, '', page)),
  );
  expect(pages.map((page) => page.map(({ id }) => id))).toEqual([
    ids.slice(0, PAGE_SIZE),
    ids.slice(PAGE_SIZE),
  ]);
});
