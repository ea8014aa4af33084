import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { StorageServices } from '../src/services';
import type { Files } from '../src/services/files';
import { nodeDatabases } from './nodeDatabases';

export interface NodeServices extends StorageServices {
  root: string;
  /** Runs before every write to the database or a file. Replace it to slow or fail them. */
  beforeWrite: (what: string) => unknown;
}

export async function readPart(file: string, offset: number, length: number) {
  const handle = await fs.open(file);
  const { buffer, bytesRead } = await handle
    .read(new Uint8Array(length), 0, length, offset)
    .finally(() => handle.close());
  return buffer.subarray(0, bytesRead);
}

/** Addresses are absolute paths. */
function nodeFiles(root: string, beforeWrite: (what: string) => unknown): Files {
  const at = (path: string) => join(root, path);
  const prepare = async (path: string) => {
    await beforeWrite(path);
    await fs.mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  };
  return {
    uri: async (path) => at(path),
    read: async (path) => {
      const { buffer, byteOffset, length } = await fs.readFile(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    readPart: (path, offset, length) => readPart(at(path), offset, length),
    readBase64: (path) => fs.readFile(at(path), 'base64'),
    write: async (path, bytes) => fs.writeFile(await prepare(path), bytes),
    async openWriter(path) {
      const handle = await fs.open(await prepare(path), 'w');
      return {
        async write(bytes) {
          await beforeWrite(path);
          await handle.writeFile(bytes);
        },
        close: () => handle.close(),
      };
    },
    adopt: async (source, path) => fs.rename(source, await prepare(path)),
    size: (path) =>
      fs.stat(at(path)).then(
        ({ size }) => size,
        () => null,
      ),
    list: (folder) => fs.readdir(at(folder)).catch(() => []),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
  };
}

/** Real SQLite, files and hashes under `root`. Pictures are copied, not decoded. */
export function nodeServices(root: string): NodeServices {
  const beforeWrite = (what: string) => services.beforeWrite(what);
  const files = nodeFiles(root, beforeWrite);
  const services: NodeServices = {
    root,
    beforeWrite: () => undefined,
    databases: nodeDatabases(root, files, beforeWrite),
    files,
    images: {
      capture: (shutter) => shutter.takePictureAsync({ quality: 1 }),
      async encode(uri, { longEdge = 4000 }) {
        const copy = join(root, `${randomUUID()}.jpg`);
        await fs.copyFile(uri, copy);
        return { uri: copy, width: longEdge, height: longEdge * 0.75 };
      },
    },
    hashes: {
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      newId: () => randomUUID(),
    },
    clock: { now: () => new Date(2025, 5, 15, 10, 30) },
  };
  return services;
}
