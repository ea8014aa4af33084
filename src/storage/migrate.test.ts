import { everythingIn } from '../../test/backups';
import { RELEASED_IDS, upgradedPhone } from '../../test/releases';
import { relaunch, zeroLeaf } from '../../test/rowDamage';
import { startWith, testStorage } from '../../test/testStorage';
import { failureKind } from '../domain/basics/failures';
import { listInspections } from './inspections/listing';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

it('runs only the versions that are missing, and keeps the data', async () => {
  const storage = await testStorage();
  const id = await startWith(storage);
  await migrate(storage.database, [
    ...MIGRATIONS,
    ['ALTER TABLE inspections ADD COLUMN fee INTEGER DEFAULT 7'],
  ]);
  expect(await storage.database.query('SELECT id, fee FROM inspections')).toEqual([{ id, fee: 7 }]);
  expect(await storage.database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('rolls back a version that would orphan records', async () => {
  const storage = await testStorage();
  await startWith(storage);
  await expect(
    migrate(storage.database, [...MIGRATIONS, ['DELETE FROM inspections']]),
  ).rejects.toThrow('without a parent');
  expect(await storage.database.query('SELECT id FROM inspections')).toHaveLength(1);
  expect(await storage.database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('refuses data from a newer release', async () => {
  const { database } = await testStorage();
  await database.query('PRAGMA user_version = 99');
  await expect(migrate(database)).rejects.toThrow('newer release');
});

async function withOrphan(storage) {
  await storage.database.query('PRAGMA foreign_keys = OFF');
  await storage.database.query("INSERT INTO entries VALUES ('nobody', 'details', '{}')");
  return relaunch(storage);
}

it.each([
  ['an unreadable page', (storage) => zeroLeaf(storage, 'entries')],
  ['an unreadable index', (storage) => zeroLeaf(storage, 'sqlite_autoindex_entries_1')],
  ['a row without its inspection', withOrphan],
])('upgrades a release-1 database that has %s', async (_what, damage) => {
  const old = await upgradedPhone('format-1');
  await old.database.query('DROP TABLE chains');
  await old.database.query('PRAGMA user_version = 1');
  const { query } = (await damage(old)).database;
  expect(await query('SELECT * FROM chains')).toEqual([]);
  expect(await listInspections(query, '', 0)).toHaveLength(RELEASED_IDS.length);
});

it('loses nothing when the upgrade finds no room, and opens once there is some', async () => {
  const old = await upgradedPhone('format-1');
  const { services } = old;
  const before = await everythingIn(old);
  for (const sql of ['DROP TABLE chains', 'PRAGMA user_version = 1', 'VACUUM'])
    await old.database.query(sql);
  const [{ page_count: pages }] = (await old.database.query('PRAGMA page_count')) as any;
  await old.close();

  // SQLite itself runs out: at once, and then between the upgrade's statements.
  for (const spare of [0, 2]) {
    const open = async (folder) => {
      const connection = await services.databases.open(folder);
      await connection.query(`PRAGMA max_page_count = ${pages + spare}`);
      return connection;
    };
    const cramped = { ...services, databases: { ...services.databases, open } };
    expect(await testStorage(cramped).then(() => 'opened', failureKind)).toBe('fullDisk');
  }
  expect(await everythingIn(await testStorage(services))).toEqual(before);
});
