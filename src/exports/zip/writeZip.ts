import JSZip from 'jszip';
import type { FileWriter } from '../../services/files';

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

/**
 * Holds one entry in memory at a time. jszip wants all entries before it starts, so each goes in
 * as a pending promise, and is fed only when its turn comes.
 */
export async function writeZip(writer: FileWriter, entries: ZipEntry[]): Promise<void> {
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
  let waiting: { resolve(): void; reject(error: Error): void } | undefined;
  const ended = new Promise<void>((resolve) => stream.on('end', resolve));
  stream.on('error', (error) => waiting?.reject(error));
  // jszip hands over an entry's chunks together, once it has their checksum.
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    waiting?.resolve();
  });
  stream.resume();

  for (const entry of entries) {
    const bytes = await entry.read();
    await new Promise<void>((resolve, reject) => {
      waiting = { resolve, reject };
      feeds.shift()?.(bytes);
    });
    await writer.write(joined(chunks.splice(0)));
  }
  await ended;
  if (chunks.length > 0) await writer.write(joined(chunks));
}
