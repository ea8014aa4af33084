import { createHash } from 'node:crypto';
import { gasket, readyToSign, settings } from '../../../test/drafts';
import { DISK_FAULTS, failAfter } from '../../../test/faults';
import { startWith, takePhoto, testStorage } from '../../../test/testStorage';
import { patchPhoto } from '../../domain/inspection/edits';
import { chooseResult } from '../../domain/inspection/itemEdits';
import { readInspection } from './readInspection';
import { signInspection } from './signInspection';

async function readyDraft() {
  const storage = await testStorage();
  const id = await startWith(storage, [readyToSign, chooseResult(gasket, 'fail')]);
  const photoId = await takePhoto(storage, id, 'item:gasket');
  await storage.photoFiles.copy(id, photoId, 800);
  await storage.queue.flush();
  return { storage, id, photoId, sign: () => signInspection(storage, id, settings) };
}

it('stores one record, whose hash is the fingerprint', async () => {
  const { storage, id, sign } = await readyDraft();
  await sign();
  const signed = await readInspection(storage, id);
  expect(signed).toEqual(await storage.inspections.open(id));
  expect(signed.fingerprint).toBe(createHash('sha256').update(signed.recordJson).digest('hex'));
  expect(signed.record.signedAt).toMatch(/^2025-06-15T10:30:00[+-]\d\d:\d\d$/);
  expect(signed.record.report.photos[0].sha256).toMatch(/^[0-9a-f]{64}$/);
  expect(signed.recordJson).not.toContain('.jpg');
});

it('refuses every direct write to a signed inspection', async () => {
  const { storage, id, sign } = await readyDraft();
  await sign();
  const draft = await startWith(storage);
  const own = `WHERE inspection_id = '${id}'`;
  const statements = [
    `UPDATE inspections SET signed_at = NULL WHERE id = '${id}'`,
    `INSERT OR REPLACE INTO inspections (id, created_at, created_ms) VALUES ('${id}', '', 0)`,
    `INSERT OR REPLACE INTO inspections (rowid, id, created_at, created_ms) VALUES (1, 'new', '', 0)`,
    `UPDATE OR REPLACE inspections SET id = '${id}' WHERE id = '${draft}'`,
    `INSERT INTO entries VALUES ('${id}', 'item:mounts', '{}')`,
    `UPDATE entries SET inspection_id = '${id}', key = 'scan' WHERE inspection_id = '${draft}'`,
    `INSERT OR REPLACE INTO entries (rowid, inspection_id, key, entry) VALUES (1, '${draft}', 'scan', '{}')`,
    ...['entries', 'photos', 'frozen_templates', 'signed_records'].flatMap((table) => [
      `DELETE FROM ${table} ${own}`,
      `UPDATE OR REPLACE ${table} SET inspection_id = '${draft}' ${own}`,
      `INSERT OR REPLACE INTO ${table} SELECT * FROM ${table} ${own}`,
    ]),
  ];
  for (const sql of statements) {
    expect([sql, await storage.database.query(sql).catch((error) => error.message)]).toEqual([
      sql,
      'This inspection is signed and locked',
    ]);
  }
  expect(storage.inspections.edit(id, chooseResult(gasket, 'pass'))).toBeNull();
});

it('refuses an edit that arrives while it is signing', async () => {
  const { storage, id, sign } = await readyDraft();
  const accepted = [];
  storage.services.beforeWrite = () =>
    accepted.push(storage.inspections.edit(id, chooseResult(gasket, 'pass')) !== null);
  await sign();
  expect([...new Set(accepted)]).toEqual([false]);
});

it.each(['missing', 'altered'])(
  'is blocked by a %s photo until that is removed',
  async (damage) => {
    const { storage, id, photoId, sign } = await readyDraft();
    const { files } = storage.services;
    const path = storage.photoFiles.original(id, photoId);
    await (damage === 'missing' ? files.remove(path) : files.write(path, new Uint8Array(2000)));
    await expect(sign()).rejects.toMatchObject({
      damaged: [{ damage, photo: { subjectTitle: 'Gasket' } }],
    });

    storage.inspections.edit(id, patchPhoto(photoId, { deleted: true }));
    await sign();
    expect(await storage.database.query('SELECT id FROM photos')).toEqual([]);
    expect(await files.size(path)).toBeNull();
  },
);

it.each(DISK_FAULTS)('is whole or not at all when any step fails with "%s"', async (fault) => {
  const { storage, id, sign } = await readyDraft();
  let refusals = 0;
  while ((await storage.inspections.open(id)).status === 'draft') {
    const repair = failAfter(storage.services, refusals, fault);
    await sign().catch(() => refusals++);
    repair();
    expect(await readInspection(storage, id)).toEqual(await storage.inspections.open(id));
  }
  expect(refusals).toBeGreaterThanOrEqual(3);
});

it('refuses while an answer is unsaved', async () => {
  const { storage, id, sign } = await readyDraft();
  const repair = failAfter(storage.services, 0);
  storage.inspections.edit(id, chooseResult(gasket, 'pass'));
  await expect(sign()).rejects.toThrow('not saved yet');
  repair();
});
