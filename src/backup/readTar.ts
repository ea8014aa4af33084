import { createTarDecoder } from 'modern-tar';
import type { BackupSource } from '../services/backupPickers';
import { RefusedBackupError } from './format';

const CHUNK_BYTES = 1024 * 1024;
/** Well above any photo or manifest, and low enough that a false size cannot exhaust memory. */
const LARGEST_FILE_BYTES = 200_000_000;

export interface TarEntry {
  name: string;
  read(): Promise<Uint8Array>;
}

export interface TarReader {
  /** Null after the last. Read each entry before asking for the next. */
  next(): Promise<TarEntry | null>;
  close(): Promise<void>;
}

async function collect(body: ReadableStream<Uint8Array>, size: number): Promise<Uint8Array> {
  const content = new Uint8Array(size);
  const reader = body.getReader();
  let filled = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    content.set(part.value, filled);
    filled += part.value.length;
  }
  return content;
}

/** Reads a tar file one entry at a time, holding no more than that entry in memory. */
export function readTar(source: BackupSource): TarReader {
  let offset = 0;
  let readFailure: unknown;
  const chunks = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const chunk = await source.read(offset, CHUNK_BYTES).catch((error: unknown) => {
        readFailure = error;
        throw error;
      });
      offset += chunk.length;
      if (chunk.length > 0) controller.enqueue(chunk);
      if (chunk.length === 0 || offset >= source.size) controller.close();
    },
  });
  const entries = chunks.pipeThrough(createTarDecoder({ strict: true })).getReader();

  const refuse = (error: unknown): never => {
    // A drive that was pulled out is no fault of the backup.
    if (error === readFailure) throw error;
    throw new RefusedBackupError(/truncated/.test(String(error)) ? 'truncated' : 'altered', error);
  };

  return {
    async next() {
      const { value } = await entries.read().catch(refuse);
      if (!value) return null;
      const { name, type, size } = value.header;
      return {
        name,
        async read() {
          if (type !== 'file' || size > LARGEST_FILE_BYTES) {
            throw new RefusedBackupError('foreignFile');
          }
          return collect(value.body, size).catch(refuse);
        },
      };
    },
    close: () => entries.cancel().catch(() => undefined),
  };
}
