import fc from 'fast-check';
import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  asRelease1,
  backUp,
  contentsOf,
  everythingIn,
  memorySource,
  memoryTarget,
  phoneInUse,
  restore,
  runUnlocked,
  unwatched,
  withSql,
} from '../../test/backups';
import { readyToSign, settings, smallTemplate, VIN } from '../../test/drafts';
import type { NodeServices } from '../../test/nodeServices';
import { sha256 } from '../../test/readExports';
import { startWith, takePhoto, testServices, testStorage } from '../../test/testStorage';
import { patchEntry } from '../domain/inspection/edits';
import { DamagedDataError } from '../storage/damage';
import { deleteInspection } from '../storage/inspections/deleteInspection';
import { listInspections } from '../storage/inspections/listing';
import { signInspection } from '../storage/inspections/signInspection';
import { NewerDataError } from '../storage/migrate';
import type { Storage } from '../storage/storage';
import { readTemplates, writeTemplate } from '../storage/templates';
import { describeLosses } from './losses';
import { openRescue } from './rescue';
import { stageRestore } from './stageRestore';
import { writeBackup } from './writeBackup';

const PAGE = 4096;

const databaseOf = ({ root }: NodeServices) => join(root, 'data-1/treadmark.db');
const zeroPage = (page: number) => (bytes: Buffer) => bytes.fill(0, (page - 1) * PAGE, page * PAGE);

function copyOf({ root }: NodeServices, spoil = (bytes: Buffer) => bytes) {
  const copy = testServices();
  cpSync(join(root, 'data-1'), join(copy.root, 'data-1'), {
    recursive: true,
    filter: (path) => !path.endsWith('copies'),
  });
  writeFileSync(databaseOf(copy), spoil(readFileSync(databaseOf(copy))));
  return copy;
}

/** Fourteen signed and six drafts, some with a photo, and one that was deleted. It is closed. */
async function busyPhone() {
  const storage = await testStorage();
  storage.services.images.encode = () => Promise.reject(new Error('No copies are made.'));
  let idCount = 0;
  // Ids decide which page a row lies on, so they too are the same on every run.
  storage.services.hashes.newId = () => sha256(Buffer.from([idCount++])).slice(0, 36);
  storage.preferences.setState({ settings });
  writeTemplate(storage, 'own', { ...smallTemplate, id: 'own', builtIn: false });
  const ids: string[] = [];
  for (let made = 0; made <= 20; made++) {
    const details = patchEntry('details', { clientName: `Client ${made}` });
    const id = await startWith(storage, [readyToSign, details]);
    if (made % 4 === 1) await takePhoto(storage, id, 'item:gasket');
    if (made <= 14) await signInspection(storage, id, settings);
    ids.push(id);
  }
  await deleteInspection(storage, ids.shift()!);
  const roots = await storage.database.query('SELECT name, rootpage FROM sqlite_master');
  await storage.close();
  const sound = await shownBy(await testStorage(copyOf(storage.services)), ids);
  const rootOf = (table: string) => roots.find(({ name }) => name === table).rootpage;
  return { services: storage.services, ids, sound, rootOf };
}

/** Each inspection by its id, and the rest by the kind of loss that would name it. */
async function shownBy(storage: Storage, ids: string[]): Promise<Record<string, string>> {
  const shown = {
    settings: JSON.stringify(storage.preferences.getState().settings),
    template: JSON.stringify(await readTemplates(storage).catch(() => null)),
  };
  for (const id of ids) {
    shown[id] = JSON.stringify(await storage.inspections.open(id).catch(() => null));
  }
  return shown;
}

/** Saves a backup from Settings or, if the app will not launch, from the rescue screen. */
async function saveAndRestore(services: NodeServices) {
  const target = memoryTarget();
  const storage = await testStorage(services).catch((error) => {
    expect(error).toBeInstanceOf(DamagedDataError);
  });
  const { losses } = await (storage
    ? writeBackup(storage, target, unwatched)
    : (await openRescue(services)).save(target, unwatched));
  const other = await testStorage();
  const staged = await stageRestore(other, memorySource(target.content()), unwatched);
  expect(staged.losses).toEqual(losses);
  await staged.replace();
  await other.close();
  const photos = [...(await contentsOf(target.content())).keys()].filter((name) =>
    name.endsWith('.jpg'),
  );
  return { ...staged, photos, restored: await testStorage(other.services) };
}

test('after a flipped bit or a zeroed page, the backup restores and names what was lost', async () => {
  const { services, ids, sound } = await busyPhone();
  const whole = readFileSync(databaseOf(services));
  const anywhere = (max: number) => fc.noBias(fc.integer({ min: 0, max: max - 1 }));
  const damage = fc.record({
    page: anywhere(whole.length / PAGE).map((page) => page + 1),
    // A page's first bytes hold its structure.
    bit: fc.oneof(fc.constant(null), anywhere(PAGE * 8), anywhere(16 * 8)),
  });
  const check = fc.asyncProperty(damage, async ({ page, bit }) => {
    const at = (page - 1) * PAGE + ((bit ?? 0) >> 3);
    const flip = (bytes: Buffer) => ((bytes[at] ^= 1 << (bit! % 8)), bytes);
    const { restored, losses, photos } = await saveAndRestore(
      copyOf(services, bit === null ? zeroPage(page) : flip),
    );
    expect(photos).toHaveLength(5);

    const shown = await shownBy(restored, ids);
    const named = losses.map(({ inspectionId, kind }) => inspectionId ?? kind);
    // Only a signed record has a fingerprint: elsewhere, one changed letter reads as if typed.
    const inText = bit !== null && /^[ -~]$/.test(whole.toString('latin1', at, at + 1));
    const readsAsTyped = (key: string) =>
      inText && shown[key] !== 'null' && !sound[key].includes('"status":"signed"');
    const changed = Object.keys(sound).filter((key) => shown[key] !== sound[key]);
    const unnamed = changed.filter((key) => !named.includes(key));
    expect(unnamed.filter((key) => unnamed.length > 1 || !readsAsTyped(key))).toEqual([]);
    // No page holds the rows of more than the six drafts.
    expect(changed.length).toBeLessThanOrEqual(6);
  });
  await fc.assert(check, { numRuns: Number(process.env.DAMAGE_RUNS ?? 24), endOnFailure: true });
}, 300_000);

test('losing the header, a table’s root or a page that can be rebuilt costs nothing', async () => {
  const { services, ids, sound, rootOf } = await busyPhone();
  const tables = ['inspections', 'signed_records', 'frozen_templates', 'entries'];
  for (const page of [1, ...tables.map(rootOf), rootOf('inspections_by_date')]) {
    const { restored, counts } = await saveAndRestore(copyOf(services, zeroPage(page)));
    expect(await shownBy(restored, ids)).toEqual(sound);
    expect(counts).toEqual({ inspections: 20, signed: 14, photos: 5, templates: 1 });
    expect(await listInspections(restored.database.query, 'client', 0)).toHaveLength(20);
  }

  const { restored, losses } = await saveAndRestore(copyOf(services, zeroPage(rootOf('photos'))));
  expect(losses.filter(({ inspectionId }) => inspectionId)).toMatchObject([
    { kind: 'photoDetails', inspectionId: ids[16] },
  ]);
  await expect(
    restored.database.query('DELETE FROM photos WHERE inspection_id = ?', [ids[0]]),
  ).rejects.toThrow('signed and locked');
});

describe.each([
  ['altered', "replace(record, 'weak', 'fine')", 'no longer matches its fingerprint'],
  ['unreadable', 'substr(record, 9)', 'can’t be read'],
])('a signed record that is %s', (_state, change, words) => {
  const sql = `UPDATE signed_records SET record = ${change}`;
  const named = [
    {
      title: expect.stringMatching(/Honda.* · Jun 15, 2025, \d+:\d\d/i),
      details: [`The signed report ${words}`],
    },
  ];

  test('is named by the backup, and the rest restore', async () => {
    const { storage } = await phoneInUse();
    runUnlocked(databaseOf(storage.services), sql);
    const { restored, losses } = await saveAndRestore(storage.services);
    expect(describeLosses(losses)).toMatchObject(named);
    expect(await everythingIn(restored)).toEqual(await everythingIn(storage));
  });

  test('is named by the restore, when release 1 backed it up unawares', async () => {
    const { storage } = await phoneInUse();
    const backup = await asRelease1(await withSql(await backUp(storage), sql));
    const { losses, counts } = await stageRestore(storage, memorySource(backup), unwatched);
    expect([describeLosses(losses), counts.inspections]).toMatchObject([named, 2]);
  });
});

test('a release 1 backup with a damaged summary and lock is mended from its record', async () => {
  const { storage } = await phoneInUse();
  const sql = "UPDATE inspections SET summary = '{' WHERE signed_at NOT NULL";
  const backup = await asRelease1(await withSql(await backUp(storage), sql, () => false));
  const { query } = (await restore(await testStorage(), backup)).database;
  expect(await listInspections(query, '', 0)).toEqual(
    await listInspections(storage.database.query, '', 0),
  );
  await expect(query('DELETE FROM entries')).rejects.toThrow('signed and locked');
});

test('a lost record leaves its answers as a draft, and says so', async () => {
  const { storage, signed } = await phoneInUse();
  runUnlocked(databaseOf(storage.services), 'DELETE FROM signed_records');
  const { restored, losses } = await saveAndRestore(storage.services);
  expect(losses).toMatchObject([{ kind: 'recordLost', inspectionId: signed }]);
  expect(await restored.inspections.open(signed)).toMatchObject({
    status: 'draft',
    entries: { identity: { vin: VIN } },
  });
});

test('a record from a newer release is restored as it is, and harms nothing', async () => {
  const { storage } = await phoneInUse();
  const record = '{"format":99}';
  runUnlocked(
    databaseOf(storage.services),
    `UPDATE signed_records SET record = '${record}', fingerprint = '${sha256(Buffer.from(record))}'`,
  );
  const { restored, losses, newerRecords } = await saveAndRestore(storage.services);
  expect([losses, newerRecords]).toEqual([[], 1]);
  expect(await everythingIn(restored)).toEqual(await everythingIn(storage));
});

describe.each<[string, (path: string) => void]>([
  ['cut by a page', (path) => truncateSync(path, readFileSync(path).length - PAGE)],
  ['cut inside a page', (path) => truncateSync(path, readFileSync(path).length - 100)],
  ['without its header', (path) => writeFileSync(path, zeroPage(1)(readFileSync(path)))],
  ['of 0 bytes', (path) => truncateSync(path)],
  ['that is missing', (path) => rmSync(path)],
])('a database %s', (_how, spoil) => {
  async function toRescue() {
    const { storage, signed, signedPhoto } = await phoneInUse();
    const { services } = storage;
    const backup = await backUp(storage);
    const sound = await everythingIn(storage);
    await storage.close();
    spoil(databaseOf(services));
    const read = (path: string) =>
      services.files
        .read(path)
        .catch(() => new Uint8Array())
        .then(sha256);
    const damaged = await read('data-1/treadmark.db');
    for (let launch = 0; launch < 2; launch++) {
      await expect(testStorage(services)).rejects.toThrow(DamagedDataError);
    }
    const photo = `photos/${signed}/${signedPhoto}.jpg`;
    return {
      services,
      rescue: await openRescue(services),
      backup,
      sound,
      read,
      damaged,
      photo,
    };
  }

  test('can be carried on with as surveyed, and is kept with its photos', async () => {
    const { services, rescue, read, damaged, photo } = await toRescue();
    const { counts } = await rescue.survey(unwatched);
    expect(counts.photos).toBe(2);
    expect((await saveAndRestore(services)).photos).toHaveLength(2);
    await rescue.carryOn(unwatched);
    const later = await saveAndRestore(services);
    expect(later.counts).toEqual(counts);
    expect(later.photos).toContain(photo);
    expect(await read('damaged/1/treadmark.db')).toBe(damaged);
  });

  test('gives way to a backup, and outlives it and the next', async () => {
    const { services, rescue, backup, sound, read, damaged, photo } = await toRescue();
    await (await rescue.stageRestore(memorySource(backup), unwatched)).replace();
    const restored = await testStorage(services);
    expect(await everythingIn(restored)).toEqual(sound);
    await restore(restored, backup);
    expect(await read('data-1/treadmark.db')).toBe(damaged);
    expect(await services.files.size(`data-1/${photo}`)).toBe(2000);
  });
});

test('what only the log holds survives the emptying of its database', async () => {
  const { storage, signed, draft } = await phoneInUse();
  const killed = copyOf(storage.services, () => Buffer.alloc(0));
  const { restored, losses } = await saveAndRestore(killed);
  expect(losses).toEqual([]);
  expect(await restored.inspections.open(signed)).toEqual(await storage.inspections.open(signed));
  expect(await restored.inspections.open(draft)).toMatchObject(
    JSON.parse(JSON.stringify(await storage.inspections.open(draft))),
  );
});

test('a newer database or a full disk is not taken for damage', async () => {
  const storage = await testStorage();
  await storage.database.query('PRAGMA user_version = 99');
  await expect(testStorage(storage.services)).rejects.toThrow(NewerDataError);
  const full = testServices();
  full.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  await expect(testStorage(full)).rejects.toThrow('disk is full');
});
