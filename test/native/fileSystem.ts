import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { fakeNativeHalf, nativeError } from './expoModules';

// The space is there to catch an address used as a path.
const root = fs.mkdtempSync(join(tmpdir(), 'treadmark phone-'));
const PROVIDER = 'content://documents/';

export const uriOf = (path: string) => pathToFileURL(join(root, path)).href;
export const pathOf = (uri: string) => fileURLToPath(uri.replace(PROVIDER, uriOf('outside/')));
/** An address that a system picker gives for something outside the app. */
export const outside = (name: string) =>
  Platform.OS === 'android' ? PROVIDER + name : uriOf(`outside/${name}`);

export function putFile(uri: string, content: Uint8Array | string): string {
  fs.mkdirSync(dirname(pathOf(uri)), { recursive: true });
  fs.writeFileSync(pathOf(uri), content);
  return uri;
}

export const putInCache = (content: Uint8Array | string) =>
  putFile(uriOf(`Caches/${randomUUID()}`), content);
export const contentOf = (uri: string) => fs.readFileSync(pathOf(uri));
export const namesIn = (folder: string) => fs.readdirSync(join(root, folder));

export const disk = { full: false, openHandles: 0, handlesToCollect: 0 };

beforeEach(() => {
  Object.assign(disk, { full: false, openHandles: 0, handlesToCollect: 0 });
  for (const folder of ['Documents', 'Caches', 'outside'])
    fs.mkdirSync(join(root, folder), { recursive: true });
});
afterEach(() => fs.rmSync(root, { recursive: true }));

class Handle {
  offset = 0;
  private descriptor: number;

  constructor(
    path: string,
    private mode: string,
  ) {
    this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
    if (mode === 'wt') fs.truncateSync(path);
    if (mode === 'wa') this.offset = fs.statSync(path).size;
    disk.openHandles++;
  }
  readBytes(length: number) {
    if (this.mode.startsWith('w')) throw new Error('File opened write-only');
    if (disk.handlesToCollect-- > 0) throw nativeError('ERR_UNABLE_TO_READ_HANDLE');
    const bytes = new Uint8Array(length);
    return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, length, this.offset));
  }
  writeBytes(bytes: Uint8Array) {
    if (disk.full) throw new Error('No space left on device');
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }
  close() {
    fs.closeSync(this.descriptor);
    disk.openHandles--;
  }
}

class Entry {
  constructor(public uri: string) {}
  get stats() {
    return fs.statSync(pathOf(this.uri).replace(/\/$/, ''), { throwIfNoEntry: false });
  }
  validatePath() {}
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? null;
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode = 'rw') {
    return new Handle(pathOf(this.uri), mode);
  }
  /** On a full disk iOS crashes, and Android can drop the bytes without a word. */
  write(bytes: Uint8Array, { append = false } = {}) {
    if (disk.full && Platform.OS === 'ios') throw new Error('The app crashed');
    if (!disk.full) fs.writeFileSync(pathOf(this.uri), bytes, { flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(contentOf(this.uri));
  }
  async base64() {
    return contentOf(this.uri).toString('base64');
  }
  async move(target: FileSystemFile, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS');
    fs.renameSync(pathOf(this.uri), pathOf(target.uri));
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw nativeError('ERR_UNABLE_TO_CREATE');
    fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }
  /** Given a name that is taken, Android's document providers choose another and iOS refuses. */
  createFile(name: string) {
    const named = (free: string) => new FileSystemFile(this.uri + encodeURIComponent(free));
    const file = named(Platform.OS === 'android' && named(name).exists ? `${name} (1)` : name);
    file.create();
    return file;
  }
  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}

export const fileSystem = fakeNativeHalf('FileSystem', {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: uriOf('Documents/'),
  cacheDirectory: uriOf('Caches/'),
  availableDiskSpace: Platform.OS === 'ios' ? 2.5e9 : 22e9,
  pickDirectoryAsync: jest.fn(async () => ({ uri: outside('') })),
});

// The preset replaces this part's JavaScript too.
jest.unmock('expo-file-system/legacy');
fakeNativeHalf('ExponentFileSystem', { getFreeDiskStorageAsync: async () => 22e9 });

export const documentPicker = fakeNativeHalf('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
