import { gasket, mounts, readyToSign, settings } from '../../test/drafts';
import { failAfter } from '../../test/faults';
import { startWith, testStorage } from '../../test/testStorage';
import { chooseResult, patchAnswer } from '../domain/inspection/itemEdits';
import { acceptLosses } from '../domain/inspection/losses';
import { describeError } from '../i18n/describeError';
import { readInspection } from './inspections/readInspection';
import { signInspection } from './inspections/signInspection';

it('writes one row for one answer', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  const writes = [];
  storage.services.beforeWrite = (sql) => writes.push(sql.split(' (')[0]);
  storage.inspections.edit(id, chooseResult(gasket, 'pass'));
  await storage.queue.flush();
  expect(writes).toEqual(['INSERT INTO entries', 'COMMIT']);
});

it('ends with the latest text when typing outruns a slow disk', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  storage.services.beforeWrite = () => pause(7);
  for (let length = 1; length <= 20; length++) {
    storage.inspections.edit(id, patchAnswer(gasket, { note: 'x'.repeat(length) }));
    await pause(2);
  }
  await storage.queue.flush();
  expect(await readInspection(storage, id)).toMatchObject({
    entries: { 'item:gasket': { note: 'x'.repeat(20) } },
  });
});

it('keeps a failed write, says why, and saves it once the disk recovers', async () => {
  const storage = await testStorage();
  const id = await startWith(storage, [chooseResult(mounts, 'pass')]);
  const saved = await readInspection(storage, id);
  const repair = failAfter(storage.services, 0, 'database or disk is full');
  storage.inspections.edit(id, chooseResult(gasket, 'fail'));

  expect(await storage.queue.flush().catch(describeError)).toMatch('storage is full');
  expect(await readInspection(storage, id)).toEqual(saved);
  repair();
  await storage.queue.flush();
  expect(await readInspection(storage, id)).toEqual(await storage.inspections.open(id));
  expect(storage.queue.status.getState().failure).toBeNull();
});

it('recovers from SQLite’s own full disk', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  await storage.database.query('PRAGMA max_page_count = 1');
  storage.inspections.edit(id, patchAnswer(gasket, { note: 'x'.repeat(10_000) }));
  expect(await storage.queue.flush().catch(describeError)).toMatch('storage is full');
  await storage.database.query('PRAGMA max_page_count = 100000');
  await storage.queue.flush();
  expect(await readInspection(storage, id)).toEqual(await storage.inspections.open(id));
});

it('sets aside and names a write that can never succeed, and blocks nothing else', async () => {
  const storage = await testStorage();
  const [id, other] = [
    await startWith(storage, [readyToSign]),
    await startWith(storage, [readyToSign]),
  ];
  await storage.database.query(
    `CREATE TEMP TRIGGER refuse BEFORE INSERT ON entries WHEN NEW.key = 'item:gasket'
     BEGIN SELECT RAISE(ABORT, 'Never'); END`,
  );
  storage.inspections.edit(id, chooseResult(gasket, 'fail'));
  storage.inspections.edit(id, chooseResult(mounts, 'advisory'));
  await signInspection(storage, other, settings);

  expect(storage.queue.status.getState()).toMatchObject({
    failure: null,
    setAside: [{ name: 'The answer to Gasket' }],
  });
  expect((await readInspection(storage, id)).entries).toMatchObject({
    'item:mounts': { result: 'advisory' },
    'lost:item:gasket': { cause: 'unsaved', checked: false },
  });
  await expect(signInspection(storage, id, settings)).rejects.toThrow('Check it first');
  storage.inspections.edit(id, acceptLosses);
  await signInspection(storage, id, settings);
  expect((await readInspection(storage, id)).record.report.findings).toHaveLength(2);
  expect(storage.queue.status.getState().setAside).toEqual([]);
});
