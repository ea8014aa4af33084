import { z } from 'zod';
import { formatBytes } from '../domain/basics/text/bytes';
import { UserError } from '../domain/basics/userError';
import { t } from '../i18n';
import type { StorageServices } from '../services';
import type { BackupSource } from '../services/backupPickers';
import type { Files } from '../services/files';
import { SNAPSHOT_PATH } from '../storage/dataFolders';
import type { Progress } from '../storage/progress';
import {
  BACKUP_FORMAT,
  type Header,
  HEADER_NAME,
  headerSchema,
  isOriginalPhoto,
  type Manifest,
  MANIFEST_NAME,
  manifestSchema,
  pieceName,
  RefusedBackupError,
} from './format';
import { readTar, type TarEntry, type TarReader } from './readTar';

/** Room to work in afterwards, for the database's journal and the first thumbnails. */
const SPARE_BYTES = 20_000_000;

type Found = Map<string, { bytes: number; sha256: string }>;

function parse<Value>(schema: z.ZodType<Value>, content: Uint8Array): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(content)));
  } catch (error) {
    throw new RefusedBackupError('altered', error);
  }
}

async function firstEntry(tar: TarReader): Promise<TarEntry> {
  const entry = await tar.next().catch((error: unknown) => {
    if (error instanceof RefusedBackupError) return null;
    throw error;
  });
  if (entry?.name !== HEADER_NAME) throw new RefusedBackupError('notBackup');
  return entry;
}

async function nextEntry(tar: TarReader): Promise<TarEntry> {
  const entry = await tar.next();
  if (!entry) throw new RefusedBackupError('truncated');
  return entry;
}

function parseHeader(content: Uint8Array, source: BackupSource): Header {
  const { format } = parse(z.object({ format: z.number() }), content);
  if (format > BACKUP_FORMAT) throw new RefusedBackupError('newer');
  const header = parse(headerSchema, content);
  if (source.size < header.bytes) throw new RefusedBackupError('truncated');
  return header;
}

async function requireRoom(files: Files, source: BackupSource): Promise<void> {
  const short = source.size + SPARE_BYTES - (await files.freeBytes());
  if (short > 0) throw new UserError(t('backup.noRoom', { size: formatBytes(short) }));
}

function compareWithManifest(found: Found, { files }: Manifest): void {
  for (const { name, bytes, sha256 } of files) {
    const file = found.get(name);
    if (!file) throw new RefusedBackupError('missingFile');
    if (file.bytes !== bytes || file.sha256 !== sha256) throw new RefusedBackupError('altered');
  }
  const listed = new Set(files.map(({ name }) => name));
  if (found.size > listed.size) throw new RefusedBackupError('foreignFile');
}

/** Unpacks into a new data folder, taking only the names that a backup has, in their order. */
export async function unpackBackup(
  { files, hashes, databases }: StorageServices,
  source: BackupSource,
  folder: string,
  progress: Progress,
): Promise<{ header: Header; manifest: Manifest }> {
  const found: Found = new Map();
  let done = 0;
  const take = async ({ name, read }: TarEntry): Promise<Uint8Array> => {
    if (found.has(name)) throw new RefusedBackupError('foreignFile');
    const content = await read();
    found.set(name, { bytes: content.length, sha256: await hashes.sha256(content) });
    done += content.length;
    await progress(done / source.size);
    return content;
  };

  const tar = readTar(source);
  try {
    const header = parseHeader(await take(await firstEntry(tar)), source);
    await requireRoom(files, source);

    let entry = await nextEntry(tar);
    const snapshot = await files.openWriter(SNAPSHOT_PATH);
    try {
      for (let piece = 0; entry.name === pieceName(piece); piece++) {
        await snapshot.write(await take(entry));
        entry = await nextEntry(tar);
      }
    } finally {
      await snapshot.close();
    }
    for (; isOriginalPhoto(entry.name); entry = await nextEntry(tar)) {
      await files.write(`${folder}/${entry.name}`, await take(entry));
    }

    if (entry.name !== MANIFEST_NAME) throw new RefusedBackupError('foreignFile');
    const manifest = parse(manifestSchema, await entry.read());
    if (await tar.next()) throw new RefusedBackupError('foreignFile');
    compareWithManifest(found, manifest);
    if (!found.get(pieceName(0))?.bytes) throw new RefusedBackupError('damagedDatabase');

    await databases.adopt(SNAPSHOT_PATH, folder);
    return { header, manifest };
  } finally {
    await tar.close();
    await files.remove(SNAPSHOT_PATH).catch(() => undefined);
  }
}
