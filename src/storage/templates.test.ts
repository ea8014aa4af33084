import { smallTemplate } from '../../test/drafts';
import { startWith, testStorage } from '../../test/testStorage';
import { readTemplates, writeTemplate } from './templates';

const own = { ...smallTemplate, id: 'own', builtIn: false };

test('the last of several quick changes is there after a relaunch', async () => {
  const storage = await testStorage();
  const renamed = { ...own, name: "Bob's'); DROP TABLE templates; --" };
  for (const version of [own, null, renamed]) writeTemplate(storage, own.id, version);
  await storage.queue.flush();
  const { templates } = await readTemplates(await testStorage(storage.services));
  expect(templates).toEqual([renamed]);
});

test.each(['{', '{"id":"bad"}'])('the damaged row %s hides no other template', async (row) => {
  const storage = await testStorage();
  await storage.database.query('INSERT INTO templates VALUES (?, ?)', ['bad', row]);
  writeTemplate(storage, own.id, own);
  await storage.queue.flush();
  expect(await readTemplates(storage)).toEqual({ templates: [own], unreadableIds: ['bad'] });
});

test('editing and deleting a template leave a draft’s frozen copy alone', async () => {
  const storage = await testStorage();
  writeTemplate(storage, own.id, own);
  await startWith(storage, [], own);
  for (const version of [{ ...own, sections: [] }, null]) {
    writeTemplate(storage, own.id, version);
    await storage.queue.flush();
  }
  expect(await readTemplates(storage)).toEqual({ templates: [], unreadableIds: [] });
  expect(await storage.database.query('SELECT template FROM frozen_templates')).toEqual([
    { template: JSON.stringify(own) },
  ]);
});
