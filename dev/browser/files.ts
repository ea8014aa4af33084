import type { Files, FileWriter } from '../../src/services/files';
import { beforeWrite, disk } from './disk';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('files', { create: true });
  for (const name of names.filter(Boolean))
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names.at(-1) ?? ''];
}

async function blobAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

export async function partOf(blob: Blob, offset: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

function ifAbsent<Fallback>(fallback: Fallback): (error: DOMException) => Fallback {
  return (error) => {
    if (error.name === 'NotFoundError') return fallback;
    throw error;
  };
}

async function openWriter(path: string): Promise<FileWriter> {
  await beforeWrite();
  const [folder, name] = await locate(path, true);
  const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
  return {
    write: (bytes) => beforeWrite().then(() => stream.write(bytes as Uint8Array<ArrayBuffer>)),
    close: () => stream.close(),
  };
}

async function write(path: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(path);
  await writer.write(bytes).finally(writer.close);
}

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The origin's private file system, which survives a reload as a phone's files do. */
export const browserFiles: Files = {
  uri: async (path) => URL.createObjectURL(await blobAt(path)),
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  readPart: async (path, offset, length) => partOf(await blobAt(path), offset, length),
  readBase64: async (path) => base64Of(await blobAt(path)),
  write,
  openWriter,
  async adopt(sourceUri, path) {
    await write(path, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()));
    URL.revokeObjectURL(sourceUri);
  },
  size: (path) => blobAt(path).then((file) => file.size, ifAbsent(null)),
  list: (path) =>
    folderAt(path.split('/')).then((folder) => Array.fromAsync(folder.keys()), ifAbsent([])),
  remove: (path) =>
    locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ifAbsent(undefined)),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return disk.get() === 'full' ? 0 : quota - usage;
  },
};
