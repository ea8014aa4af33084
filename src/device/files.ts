import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { CACHE_FOLDER, type Files } from '../services/files';

function rootOf(path: string): Directory {
  return path.split('/')[0] === CACHE_FOLDER ? Paths.cache : Paths.document;
}

export function folderAt(path: string): Directory {
  return new Directory(rootOf(path), path);
}

export function fileAt(path: string): File {
  return new File(rootOf(path), path);
}

export function emptyFileAt(path: string): File {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Deletes a working copy that a library made. A `content:` address is the user's own file. */
export function discardCopy(uri: string): void {
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Hands a working copy to its one reader, then deletes it. */
export function consume<Result>(
  uri: string,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  return read(uri).finally(() => discardCopy(uri));
}

export function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export async function readPart(file: File, offset: number, length: number): Promise<Uint8Array> {
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

export const phoneFiles: Files = {
  uri: async (path) => fileAt(path).uri,
  read: async (path) => fileAt(path).bytes(),
  readPart: async (path, offset, length) => readPart(fileAt(path), offset, length),
  readBase64: async (path) => fileAt(path).base64(),
  // On Android `File.write` ignores a short write, as on a disk that fills. A handle throws.
  write: async (path, bytes) =>
    withHandle(emptyFileAt(path), FileMode.WriteOnly, (handle) => handle.writeBytes(bytes)),
  async openWriter(path) {
    const handle = emptyFileAt(path).open();
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async adopt(sourceUri, path) {
    const target = fileAt(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(target, { overwrite: true });
  },
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async remove(path) {
    [folderAt(path), fileAt(path)].find((entry) => entry.exists)?.delete();
  },
  // `Paths.availableDiskSpace` leaves out what iOS frees on demand, which can be most of it.
  freeBytes: getFreeDiskStorageAsync,
};
