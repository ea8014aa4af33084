import { timestamp } from '../domain/basics/text/dates';
import { t } from '../i18n';
import { UserError } from '../domain/basics/userError';
import type { StorageServices } from '../services';
import type { BackupTarget } from '../services/backupPickers';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import { originalPath } from '../storage/photos/paths';
import type { Progress } from '../storage/progress';
import {
  BACKUP_FORMAT,
  type Header,
  HEADER_NAME,
  type Manifest,
  MANIFEST_NAME,
  photoLosses,
  PIECE_BYTES,
  pieceName,
} from './format';
import { type Loss, nameLosses } from './losses';
import type { SoundData } from './salvage/salvageData';
import { storedPhotos, strayLosses, strayPhotos } from './storedPhotos';
import { writeTar } from './writeTar';

export interface WrittenBackup {
  createdAt: string;
  bytes: number;
  losses: Loss[];
}

/** Data whose database has been copied to SNAPSHOT_PATH. */
export interface Snapshot extends SoundData {
  folder: string;
  /** The SHA-256 that each photo had when it was taken, by name. Null when it has no row. */
  photos: Map<string, string | null>;
}

function json(value: Header | Manifest): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value, null, 1));
}

export async function takeSnapshot(
  { files }: StorageServices,
  folder: string,
  data: SoundData,
  progress: Progress,
): Promise<Snapshot> {
  const { query, snapshot } = data.source.database;
  await files.remove(SNAPSHOT_PATH);
  // Asked for together, so that no write can come between them.
  const [rows] = await Promise.all([storedPhotos(query), snapshot(SNAPSHOT_PATH)]);
  const photos: Snapshot['photos'] = new Map(
    rows.map(({ inspectionId, id, sha256 }) => [originalPath(inspectionId, id), sha256]),
  );
  for (const name of await strayPhotos(query, files, folder, progress)) photos.set(name, null);
  return { ...data, folder, photos };
}

export async function writeArchive(
  { files, hashes, clock }: StorageServices,
  { folder, photos, source, losses }: Snapshot,
  target: BackupTarget,
  progress: Progress,
): Promise<WrittenBackup> {
  const now = clock.now();
  const createdAt = timestamp(now);
  const databaseBytes = await files.size(SNAPSHOT_PATH);
  if (!databaseBytes) throw new UserError(t('backup.noSnapshot'));
  let total = databaseBytes;
  for (const name of photos.keys()) {
    total += (await files.size(`${folder}/${name}`)) ?? 0;
    await progress(0);
  }

  let bytes = 0;
  const write = async (chunk: Uint8Array): Promise<void> => {
    await target.append(chunk);
    bytes += chunk.length;
    await progress(Math.min(1, bytes / total));
  };

  const manifest: Required<Manifest> = { files: [], alreadyLost: [], strays: [], losses: [] };
  await writeTar(write, now, async (addFile) => {
    const add = async (name: string, content: Uint8Array): Promise<string> => {
      const sha256 = await hashes.sha256(content);
      manifest.files.push({ name, bytes: content.length, sha256 });
      await addFile(name, content);
      return sha256;
    };

    await add(HEADER_NAME, json({ format: BACKUP_FORMAT, createdAt, bytes: total }));
    for (let piece = 0; piece * PIECE_BYTES < databaseBytes; piece++) {
      const content = await files.readPart(SNAPSHOT_PATH, piece * PIECE_BYTES, PIECE_BYTES);
      await add(pieceName(piece), content);
    }
    for (const [name, recorded] of photos) {
      const content = await files.read(`${folder}/${name}`).catch(() => null);
      // What is left of an altered photo is kept: it may still be worth looking at.
      const found = content && (await add(name, content));
      if (recorded === null) manifest.strays.push(name);
      else if (found !== recorded) {
        manifest.alreadyLost.push({ name, damage: found ? 'altered' : 'missing' });
      }
    }
    manifest.losses = await nameLosses(source, [
      ...losses,
      ...photoLosses(manifest),
      ...strayLosses(manifest.strays),
    ]);
    await addFile(MANIFEST_NAME, json(manifest));
  });
  if ((await target.finish()) !== bytes) throw new UserError(t('backup.shortFile'));
  return { createdAt, bytes, losses: manifest.losses };
}
