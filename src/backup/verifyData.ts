import { idSchema } from '../domain/basics/id';
import { readRecord } from '../domain/record/signedRecord';
import { summarize, summarySchema } from '../domain/report/summary';
import type { Query } from '../services/database';
import type { Hashes } from '../services/system';
import type { Database } from '../storage/database';
import { migrate, NewerDataError } from '../storage/migrate';
import { originalPath } from '../storage/photos/paths';
import type { Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import { isOriginalPhoto, type Manifest, RefusedBackupError } from './format';
import { type StoredPhoto, storedPhotos } from './storedPhotos';

// Anyone can write a manifest that matches, so the data has to stand up by itself as well.

interface InspectionRow {
  id: string;
  signedAt: string | null;
  summary: string | null;
}

/** The SHA-256 that each photo had when it was taken, by its name in a backup. */
type PhotoHashes = Map<string, string>;

function hashesByName(photos: StoredPhoto[]): PhotoHashes {
  return new Map(
    photos.map(({ inspectionId, id, sha256 }) => [
      originalPath(inspectionId, idSchema.parse(id)),
      sha256,
    ]),
  );
}

async function schemaOf(query: Query): Promise<string> {
  return JSON.stringify(await query('SELECT name, sql FROM sqlite_master ORDER BY name'));
}

async function verifyStructure(restored: Database, live: Database): Promise<void> {
  const [result] = await restored.query<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') throw new RefusedBackupError('damagedDatabase');
  await migrate(restored).catch((error: unknown) => {
    throw error instanceof NewerDataError ? new RefusedBackupError('newer') : error;
  });
  // The triggers that lock signed inspections are part of the schema.
  if ((await schemaOf(restored.query)) !== (await schemaOf(live.query))) {
    throw new RefusedBackupError('unlocked');
  }
  const orphans = await restored.query('PRAGMA foreign_key_check');
  if (orphans.length > 0) throw new RefusedBackupError('damagedDatabase');
}

function verifyPhotos(recorded: PhotoHashes, { files, alreadyLost }: Manifest): void {
  const lost = new Set(alreadyLost.map(({ name }) => name));
  const unpacked = new Map(files.map(({ name, sha256 }) => [name, sha256]));
  for (const [name, sha256] of recorded) {
    if (lost.has(name) || unpacked.get(name) === sha256) continue;
    throw new RefusedBackupError(unpacked.has(name) ? 'altered' : 'missingFile');
  }
  if (files.some(({ name }) => isOriginalPhoto(name) && !recorded.has(name))) {
    throw new RefusedBackupError('foreignFile');
  }
}

async function verifySigning(
  query: Query,
  hashes: Hashes,
  { id, signedAt, summary }: InspectionRow,
  photos: PhotoHashes,
): Promise<void> {
  const [signed] = await query<{ record: string; fingerprint: string }>(
    'SELECT record, fingerprint FROM signed_records WHERE inspection_id = ?',
    [id],
  );
  if (!signed && signedAt === null && summary === null) return;
  if (!signed) throw new RefusedBackupError('signedChanged');
  if (signedAt === null) throw new RefusedBackupError('unlocked');
  if ((await hashes.sha256(new TextEncoder().encode(signed.record))) !== signed.fingerprint) {
    throw new RefusedBackupError('signedChanged');
  }

  const { report, ...record } = readRecord(signed.record);
  const inOrder = (card: unknown): string => JSON.stringify(summarySchema.parse(card));
  const agrees =
    report.inspectionId === id &&
    record.signedAt === signedAt &&
    inOrder(JSON.parse(summary ?? 'null')) === inOrder(summarize(report)) &&
    report.photos.every((photo) => photos.get(originalPath(id, photo.id)) === photo.sha256);
  if (!agrees) throw new RefusedBackupError('signedChanged');
}

/**
 * Migrates a restored database and checks it. Drafts are checked as the app opens them, so that
 * one unreadable draft does not cost the inspector a whole backup.
 */
export async function verifyData(
  restored: Database,
  manifest: Manifest,
  { database: live, services }: Storage,
  progress: Progress,
): Promise<void> {
  await verifyStructure(restored, live);
  const photos = hashesByName(await storedPhotos(restored.query));
  verifyPhotos(photos, manifest);
  const inspections = await restored.query<InspectionRow>(
    'SELECT id, signed_at AS signedAt, summary FROM inspections',
  );
  for (const [index, inspection] of inspections.entries()) {
    idSchema.parse(inspection.id);
    await verifySigning(restored.query, services.hashes, inspection, photos);
    await progress((index + 1) / inspections.length);
  }
}
