import JSZip from 'jszip';
import type { FileWriter } from '../../services/files';
import type { Progress } from '../../storage/progress';

export interface ZipEntry {
  /** Unique within the archive. */
  name: string;
  /** A timestamp. ZIP has no time zones, so the file shows the time on the clock. */
  modifiedAt: string;
  /** Called in order, once the entry before it is on disk. */
  read(): Promise<Uint8Array>;
}

/** One write for a photo, in place of two hundred small ones. */
function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/** jszip checksums 16 KB at each turn of setImmediate. */
const TURNS_IN_A_SPELL = 6;

/**
 * Lets jszip work for a few milliseconds. On a phone its turns are microtasks, so left running it
 * would keep every tap and frame waiting until the photo's end.
 */
async function workASpell(stream: JSZip.JSZipStreamHelper<Uint8Array>): Promise<void> {
  stream.resume();
  for (let turn = 0; turn < TURNS_IN_A_SPELL; turn++) {
    await new Promise<void>((resolve) => setImmediate(resolve));
  }
  stream.pause();
}

/**
 * Holds one entry in memory at a time. jszip wants all entries before it starts, so each goes in
 * as a pending promise, and is fed only when its turn comes.
 */
export async function writeZip(
  writer: FileWriter,
  entries: ZipEntry[],
  progress: Progress,
): Promise<void> {
  const zip = new JSZip();
  const feeds: ((bytes: Uint8Array) => void)[] = [];
  for (const { name, modifiedAt } of entries) {
    zip.file(name, new Promise<Uint8Array>((feed) => feeds.push(feed)), {
      date: new Date(`${modifiedAt.slice(0, 19)}Z`),
      createFolders: false,
    });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // The stream has what it needs. Left in the archive object, every photo would stay in memory.
  for (const { name } of entries) zip.remove(name);

  const chunks: Uint8Array[] = [];
  let ended = false;
  let failure: Error | undefined;
  stream.on('data', (chunk) => chunks.push(chunk));
  stream.on('end', () => (ended = true));
  stream.on('error', (error) => (failure = error));

  async function writeOnce(isReady: () => boolean, fraction: number): Promise<void> {
    while (!isReady()) {
      await workASpell(stream);
      if (failure) throw failure;
      await progress(fraction);
    }
    if (chunks.length > 0) await writer.write(joined(chunks.splice(0)));
  }

  for (const [index, entry] of entries.entries()) {
    feeds.shift()?.(await entry.read());
    // jszip hands over an entry's chunks together, once it has their checksum.
    await writeOnce(() => chunks.length > 0, index / entries.length);
  }
  await writeOnce(() => ended, 1);
}
