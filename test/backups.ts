import Sqlite from 'better-sqlite3';
import { packTar, unpackTar } from 'modern-tar';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MANIFEST_NAME, pieceName } from '../src/backup/format';
import { stageRestore } from '../src/backup/stageRestore';
import { storedPhotos } from '../src/backup/storedPhotos';
import { writeBackup } from '../src/backup/writeBackup';
import { patchEntry } from '../src/domain/inspection/edits';
import type { BackupSource } from '../src/services/backupPickers';
import { signInspection } from '../src/storage/inspections/signInspection';
import type { Progress } from '../src/storage/progress';
import type { Storage } from '../src/storage/storage';
import { readyToSign, settings } from './drafts';
import { startWith, takePhoto, testServices, testStorage } from './testStorage';

export const unwatched: Progress = async () => undefined;

/** A signed inspection and a draft, with a photo each, and an inspector's name. */
export async function phoneInUse(clientName = 'Sample client') {
  const storage = await testStorage();
  storage.preferences.setState({ settings });
  const signed = await startWith(storage, [readyToSign, patchEntry('details', { clientName })]);
  const signedPhoto = await takePhoto(storage, signed, 'item:gasket');
  await signInspection(storage, signed, settings);
  const draft = await startWith(storage);
  const draftPhoto = await takePhoto(storage, draft, 'item:doors');
  await storage.photoFiles.copy(draft, draftPhoto, 800);
  await storage.queue.flush();
  return { storage, signed, signedPhoto, draft, draftPhoto };
}

/** Every record, the settings and the state of every photo file. */
export async function everythingIn({ database, photoFiles, preferences }: Storage) {
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'preferences'",
  );
  const photos = await storedPhotos(database.query);
  return {
    rows: await Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM ${name}`))),
    damage: await Promise.all(
      photos.map(
        async (photo) => (await photoFiles.readOriginal(photo.inspectionId, photo)).damage,
      ),
    ),
    settings: preferences.getState().settings,
  };
}

export function memoryTarget(beforeWrite: (what: string) => unknown = () => undefined) {
  const chunks: Uint8Array[] = [];
  const content = () => Buffer.concat(chunks);
  return {
    content,
    async append(bytes: Uint8Array) {
      await beforeWrite('backup');
      chunks.push(bytes);
    },
    finish: async () => content().length,
    discard: async () => void chunks.splice(0),
  };
}

export function memorySource(content: Uint8Array): BackupSource {
  return {
    size: content.length,
    read: async (offset, length) => content.subarray(offset, offset + length),
    release: async () => undefined,
  };
}

export async function backUp(storage: Storage) {
  const target = memoryTarget();
  await writeBackup(storage, target, unwatched);
  return target.content();
}

/** Replaces the data as the app does, and returns the reopened storage. */
export async function restore(
  storage: Awaited<ReturnType<typeof testStorage>>,
  backup: Uint8Array,
) {
  const staged = await stageRestore(storage, memorySource(backup), unwatched);
  await staged.replace();
  await storage.close();
  return testStorage(storage.services);
}

type Contents = Map<string, Buffer>;

export async function contentsOf(backup: Uint8Array): Promise<Contents> {
  const entries = await unpackTar(new Uint8Array(backup));
  return new Map(entries.map(({ header, data }) => [header.name, Buffer.from(data!)]));
}

export function tarOf(contents: Contents) {
  return packTar(
    [...contents].map(([name, body]) => ({
      header: { name, size: body.length },
      body: new Uint8Array(body),
    })),
  );
}

/** Changes the files in a backup and leaves its manifest as it was. */
export async function edited(backup: Uint8Array, change: (contents: Contents) => unknown) {
  const contents = await contentsOf(backup);
  change(contents);
  return tarOf(contents);
}

/** Changes the files in a backup and writes a manifest that matches them. */
export function forged(backup: Uint8Array, change: (contents: Contents) => unknown) {
  return edited(backup, (contents) => {
    contents.delete(MANIFEST_NAME);
    change(contents);
    const files = [...contents].map(([name, content]) => ({
      name,
      bytes: content.length,
      sha256: createHash('sha256').update(content).digest('hex'),
    }));
    contents.set(
      MANIFEST_NAME,
      Buffer.from(JSON.stringify({ files, alreadyLost: [], losses: [] })),
    );
  });
}

/** Release 1's manifest named no damage but that of photos. */
export function asRelease1(backup: Uint8Array) {
  return edited(backup, (contents) => {
    const { files, alreadyLost } = JSON.parse(String(contents.get(MANIFEST_NAME)));
    contents.set(MANIFEST_NAME, Buffer.from(JSON.stringify({ files, alreadyLost })));
  });
}

/** Runs SQL on a database file with its locks lifted, and puts back those that `keep` passes. */
export function runUnlocked(path: string, sql: string, keep = (_trigger: string) => true) {
  const database = new Sqlite(path);
  const triggers = database
    .prepare("SELECT name, sql FROM sqlite_master WHERE type = 'trigger'")
    .all() as { name: string; sql: string }[];
  triggers.forEach(({ name }) => database.exec(`DROP TRIGGER ${name}`));
  database.exec(`PRAGMA foreign_keys = OFF; ${sql}`);
  triggers.filter(({ name }) => keep(name)).forEach((trigger) => database.exec(trigger.sql));
  database.close();
}

/** The same, on a backup's database. */
export function withSql(backup: Uint8Array, sql: string, keep?: (trigger: string) => boolean) {
  return forged(backup, (contents) => {
    const path = join(testServices().root, `${randomUUID()}.db`);
    writeFileSync(path, contents.get(pieceName(0))!);
    runUnlocked(path, sql, keep);
    contents.set(pieceName(0), readFileSync(path));
  });
}

/** A disk on which one write fails, or which is full from that write on. Counts from 0. */
export function diskFailingAt(step: number, kind: 'failed write' | 'full disk') {
  let writes = 0;
  const disk = {
    struck: false,
    beforeWrite() {
      const write = writes++;
      if (kind === 'full disk' ? write < step : write !== step) return;
      disk.struck = true;
      throw new Error(kind === 'full disk' ? 'database or disk is full' : 'disk I/O error');
    },
  };
  return disk;
}
