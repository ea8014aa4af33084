import type { DatabaseFiles } from '../../services/database';
import type { Files } from '../../services/files';
import type { Progress } from '../../storage/progress';

// SQLite reads nothing once its first page or a table's root is gone, though every row is still
// there, and the phone's build has no recovery extension. So a damaged file is read directly, as
// https://sqlite.org/fileformat2.html lays it out. Nothing here writes to it.

export interface Pages {
  count: number;
  /** Counts from 1. What lies past the end of the file reads as zeros. */
  read(page: number): Promise<DataView>;
}

const USUAL_PAGE_BYTES = 4096;
const PAGE_SIZES = [1024, 2048, USUAL_PAGE_BYTES, 8192, 16384, 32768];
const HEADER = { pageSize: 16, firstFreeTrunk: 32, userVersion: 60 };
const LOG = { headerBytes: 32, salt: 16 };
const FRAME = { headerBytes: 24, pagesAtCommit: 4, salt: 8 };

async function viewOf(files: Files, path: string, at: number, length: number): Promise<DataView> {
  const bytes = new Uint8Array(length);
  bytes.set(await files.readPart(path, at, length));
  return new DataView(bytes.buffer);
}

/** Where the log holds the newest committed copy of each page. */
async function readLog(files: Files, log: string, size: number): Promise<Map<number, number>> {
  const committed = new Map<number, number>();
  const end = (await files.size(log)) ?? 0;
  if (end < LOG.headerBytes) return committed;
  const salt = (await viewOf(files, log, 0, LOG.headerBytes)).getUint32(LOG.salt);
  const pending: [page: number, at: number][] = [];
  const step = FRAME.headerBytes + size;
  for (let at = LOG.headerBytes; at + step <= end; at += step) {
    const frame = await viewOf(files, log, at, FRAME.headerBytes);
    if (frame.getUint32(FRAME.salt) !== salt) break;
    pending.push([frame.getUint32(0), at + FRAME.headerBytes]);
    const pageCount = frame.getUint32(FRAME.pagesAtCommit);
    if (pageCount === 0) continue;
    for (const [page, start] of pending.splice(0)) {
      if (page <= pageCount) committed.set(page, start);
    }
  }
  return committed;
}

export async function openPages(files: Files, { main, log }: DatabaseFiles): Promise<Pages> {
  const bytes = (await files.size(main)) ?? 0;
  const fromMain = async (at: number, length: number): Promise<DataView> =>
    at >= 0 && at < bytes ? viewOf(files, main, at, length) : new DataView(new ArrayBuffer(length));
  const stated = (await fromMain(HEADER.pageSize, 2)).getUint16(0);
  const size = PAGE_SIZES.includes(stated) ? stated : USUAL_PAGE_BYTES;
  const logged = await readLog(files, log, size);
  return {
    count: [...logged.keys()].reduce((a, b) => Math.max(a, b), Math.ceil(bytes / size)),
    read(page) {
      const at = logged.get(page);
      return at ? viewOf(files, log, at, size) : fromMain((page - 1) * size, size);
    },
  };
}

/** Counts each page that is read as progress. Damage has about half of them read twice. */
export function watched(pages: Pages, progress: Progress): Pages {
  const expected = pages.count * 1.5;
  let reads = 0;
  return {
    count: pages.count,
    read: (page) => progress(Math.min(1, ++reads / expected)).then(() => pages.read(page)),
  };
}

export async function schemaVersion(pages: Pages): Promise<number> {
  return (await pages.read(1)).getUint32(HEADER.userVersion);
}

/** These can still hold rows that the user deleted. */
export async function freePages(pages: Pages): Promise<Set<number>> {
  const free = new Set<number>();
  let trunk = (await pages.read(1)).getUint32(HEADER.firstFreeTrunk);
  while (trunk > 0 && !free.has(trunk)) {
    const view = await pages.read(trunk);
    const end = 8 + 4 * view.getUint32(4);
    if (end > view.byteLength) break;
    free.add(trunk);
    for (let at = 8; at < end; at += 4) free.add(view.getUint32(at));
    trunk = view.getUint32(0);
  }
  return free;
}
