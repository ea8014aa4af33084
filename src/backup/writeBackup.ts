import dayjs from 'dayjs';
import { timestamp } from '../domain/basics/text/dates';
import { UserError } from '../domain/basics/userError';
import { t } from '../i18n';
import type { BackupTarget } from '../services/backupPickers';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import { originalPath } from '../storage/photos/paths';
import type { FileDamage } from '../storage/photos/photoFiles';
import type { Progress } from '../storage/progress';
import type { Storage } from '../storage/storage';
import {
  BACKUP_FORMAT,
  type Header,
  HEADER_NAME,
  type Manifest,
  MANIFEST_NAME,
  PIECE_BYTES,
  pieceName,
} from './format';
import { type StoredPhoto, storedPhotos } from './storedPhotos';
import { writeTar } from './writeTar';

export interface LostPhoto extends StoredPhoto {
  damage: FileDamage;
}

interface WrittenBackup {
  bytes: number;
  lost: LostPhoto[];
}

export function backupName(now: Date): string {
  return `Treadmark-backup-${dayjs(now).format('YYYY-MM-DD-HHmmss')}.tar`;
}

function json(value: Header | Manifest): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value, null, 1));
}

/** Copies the database to SNAPSHOT_PATH, and returns the photos that the copy refers to. */
async function takeSnapshot({ services, database, queue }: Storage): Promise<StoredPhoto[]> {
  await queue.flush();
  await services.files.remove(SNAPSHOT_PATH);
  // Asked for together, so that no write can come between them.
  const [photos] = await Promise.all([
    storedPhotos(database.query),
    database.snapshot(SNAPSHOT_PATH),
  ]);
  return photos;
}

async function writeArchive(
  storage: Storage,
  target: BackupTarget,
  now: Date,
  progress: Progress,
): Promise<WrittenBackup> {
  const { photoFiles } = storage;
  const { files, hashes } = storage.services;
  await progress(0);
  const photos = await takeSnapshot(storage);
  const databaseBytes = await files.size(SNAPSHOT_PATH);
  if (!databaseBytes) throw new UserError(t('backup.noSnapshot'));
  let total = databaseBytes;
  for (const { inspectionId, id } of photos) {
    total += (await files.size(photoFiles.original(inspectionId, id))) ?? 0;
  }

  let bytes = 0;
  const write = async (chunk: Uint8Array): Promise<void> => {
    await target.append(chunk);
    bytes += chunk.length;
    await progress(Math.min(1, bytes / total));
  };

  const lost: LostPhoto[] = [];
  await writeTar(write, now, async (addFile) => {
    const manifest: Manifest = { files: [], alreadyLost: [] };
    const add = async (name: string, content: Uint8Array, knownHash?: string): Promise<void> => {
      const sha256 = knownHash ?? (await hashes.sha256(content));
      manifest.files.push({ name, bytes: content.length, sha256 });
      await addFile(name, content);
    };

    await add(
      HEADER_NAME,
      json({ format: BACKUP_FORMAT, createdAt: timestamp(now), bytes: total }),
    );
    for (let piece = 0; piece * PIECE_BYTES < databaseBytes; piece++) {
      const content = await files.readPart(SNAPSHOT_PATH, piece * PIECE_BYTES, PIECE_BYTES);
      await add(pieceName(piece), content);
    }
    for (const photo of photos) {
      const name = originalPath(photo.inspectionId, photo.id);
      const { bytes: content, damage } = await photoFiles.readOriginal(photo.inspectionId, photo);
      // What is left of an altered photo is kept: it may still be worth looking at.
      if (content) await add(name, content, damage ? undefined : photo.sha256);
      if (damage) {
        manifest.alreadyLost.push({ name, damage });
        lost.push({ ...photo, damage });
      }
    }
    await addFile(MANIFEST_NAME, json(manifest));
  });
  return { bytes, lost };
}

/** Backs up everything to the target. One that fails or is cancelled leaves no file behind. */
export async function writeBackup(
  storage: Storage,
  target: BackupTarget,
  progress: Progress,
): Promise<WrittenBackup> {
  const { files, clock } = storage.services;
  const now = clock.now();
  await storage.photoFiles.saved();
  // Deleting and signing wait for this task, so no photo goes while it is being copied.
  return storage.inspections.enqueue(async () => {
    try {
      const written = await writeArchive(storage, target, now, progress);
      if ((await target.finish()) !== written.bytes) throw new UserError(t('backup.shortFile'));
      storage.preferences.setState({ lastBackup: { at: timestamp(now), bytes: written.bytes } });
      return written;
    } catch (error) {
      await target.discard().catch(() => undefined);
      throw error;
    } finally {
      await files.remove(SNAPSHOT_PATH).catch(() => undefined);
    }
  });
}
