import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import {
  backUp,
  edited,
  everythingIn,
  forged,
  memorySource,
  phoneInUse,
  tarOf,
  unwatched,
  withSql,
} from '../../test/backups';
import { HEADER_NAME, MANIFEST_NAME, pieceName, RefusedBackupError } from './format';
import { stageRestore } from './stageRestore';

type Spoil = (backup: Buffer, photo: string) => Uint8Array | Promise<Uint8Array>;

const text = Buffer.from('Not a backup at all. '.repeat(100));
const DATABASE = pieceName(0);

const holding =
  (name: string): Spoil =>
  (backup) =>
    forged(backup, (files) => files.set(name, text));
const after =
  (sql: string): Spoil =>
  (backup) =>
    withSql(backup, sql);

const CASES: Record<RefusedBackupError['refusal'], Record<string, Spoil>> = {
  notBackup: {
    'an empty file': () => new Uint8Array(),
    'a text file': () => text,
    'another tar file': () => tarOf(new Map([['notes.txt', text]])),
  },
  truncated: {
    'half a backup': (backup) => backup.subarray(0, backup.length / 2),
    'one cut inside its manifest': (backup) => backup.subarray(0, -1800),
    'one with no manifest': (backup) => edited(backup, (files) => files.delete(MANIFEST_NAME)),
  },
  altered: {
    'a changed photo': (backup, photo) => edited(backup, (files) => (files.get(photo)![9] ^= 1)),
    'a changed database': (backup) => edited(backup, (files) => (files.get(DATABASE)![5000] ^= 1)),
    'a swapped photo with a matching manifest': (backup, photo) => holding(photo)(backup, photo),
    'an unreadable manifest': (backup) => edited(backup, (files) => files.set(MANIFEST_NAME, text)),
  },
  missingFile: {
    'a photo that the manifest promises': (backup, photo) =>
      edited(backup, (files) => files.delete(photo)),
    'a photo that a record promises': (backup, photo) =>
      forged(backup, (files) => files.delete(photo)),
  },
  newer: {
    'a newer format': (backup) =>
      forged(backup, (files) => files.set(HEADER_NAME, Buffer.from('{"format":2}'))),
    'a newer database': after('PRAGMA user_version = 999'),
  },
  foreignFile: {
    'a ../ name': holding('../outside.jpg'),
    'a ../ inside a photo’s name': holding('photos/../../outside.jpg'),
    'a name from the top': holding('/photos/a/b.jpg'),
    'a ready marker': holding('ready'),
    'a photo that no record has': holding('photos/a/b.jpg'),
    'a file after the manifest': (backup) =>
      edited(backup, (files) => files.set('photos/a/b.jpg', text)),
  },
  damagedDatabase: {
    'no database': (backup) =>
      forged(backup, (files) => {
        files.delete(DATABASE);
        const header = { ...JSON.parse(String(files.get(HEADER_NAME))), bytes: 0 };
        files.set(HEADER_NAME, Buffer.from(JSON.stringify(header)));
      }),
    'a file that is no database': (backup) =>
      forged(backup, (files) => files.get(DATABASE)!.fill(7)),
    'a wiped page': (backup) =>
      forged(backup, (files) => files.get(DATABASE)!.fill(0, 8192, 12288)),
    'one that will not migrate': after('PRAGMA user_version = 0'),
    'records with no inspection': after('DELETE FROM inspections WHERE signed_at IS NULL'),
    'an id that is a path': after(
      "INSERT INTO inspections (id, created_at, created_ms) VALUES ('../x', '', 0)",
    ),
  },
  signedChanged: {
    'a reworded record': after(
      "UPDATE signed_records SET record = replace(record, 'weak', 'fine')",
    ),
    'a better score in the list': after(
      "UPDATE inspections SET summary = json_set(summary, '$.score', 12) WHERE signed_at NOT NULL",
    ),
    'a signing with no record': after('DELETE FROM signed_records'),
  },
  unlocked: {
    'a lock removed': (backup) => withSql(backup, '', (name) => name !== 'lock_entries_update'),
    'a trigger added': after(
      'CREATE TRIGGER extra AFTER INSERT ON entries BEGIN DELETE FROM templates; END',
    ),
    'a signed inspection made a draft': after('UPDATE inspections SET signed_at = NULL'),
  },
};

describe.each(Object.entries(CASES))('refused as %s', (refusal, cases) => {
  test.each(Object.entries(cases))('%s', async (_name, spoil) => {
    const { storage, signed, signedPhoto } = await phoneInUse();
    const before = await everythingIn(storage);
    const spoiled = await spoil(await backUp(storage), `photos/${signed}/${signedPhoto}.jpg`);

    const staging = stageRestore(storage, memorySource(spoiled), unwatched);
    await expect(staging).rejects.toMatchObject({ refusal });
    expect(await everythingIn(storage)).toEqual(before);
    expect(readdirSync(storage.services.root).sort()).toEqual(['cache', 'data-1']);
  });
});

test('repacking alone spoils nothing', async () => {
  const { storage } = await phoneInUse();
  const repacked = memorySource(await withSql(await backUp(storage), ''));
  const { counts } = await stageRestore(storage, repacked, unwatched);
  expect(counts).toEqual({ inspections: 2, signed: 1, photos: 2, templates: 0 });
});

test('a backup cut at any length is refused', async () => {
  const { storage } = await phoneInUse();
  const backup = await backUp(storage);
  const lostBytes = fc.oneof(
    fc.integer({ min: 1, max: backup.length }),
    fc.integer({ min: 1, max: 16 }).map((blocks) => blocks * 512),
  );
  await fc.assert(
    fc.asyncProperty(lostBytes, (lost) =>
      expect(
        stageRestore(storage, memorySource(backup.subarray(0, -lost)), unwatched),
      ).rejects.toThrow(RefusedBackupError),
    ),
  );
});
