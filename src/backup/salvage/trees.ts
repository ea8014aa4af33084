import type { SqlValue } from '../../services/database';
import { CancelledError } from '../../storage/progress';
import type { Pages } from './pages';

export type Row = SqlValue[];
type TreeKind = 'table' | 'index';

/** One page of a table or an index. */
interface TreePage {
  rows: Row[];
  children: number[];
  /** False when a row on it could not be read. */
  whole: boolean;
}

const PAGE_TYPES = { table: { branch: 5, leaf: 13 }, index: { branch: 2, leaf: 10 } };
const FILE_HEADER_BYTES = 100;
/** By serial type: null, six sizes of integer, a float, and the constants 0 and 1. */
const NUMBER_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const FLOAT = 7;
const FIRST_TEXT = 12;

// Reading past the end of a view throws, which is how most nonsense is caught.

function varint(view: DataView, start: number): [value: number, next: number] {
  let value = 0;
  for (let at = start; ; at++) {
    const byte = view.getUint8(at);
    value = value * 128 + (byte % 128);
    if (byte < 128) return [value, at + 1];
  }
}

function readValue(view: DataView, type: number, at: number, size: number): SqlValue {
  if (type >= FIRST_TEXT) return new TextDecoder().decode(new Uint8Array(view.buffer, at, size));
  if (type === 0) return null;
  if (type === FLOAT) return view.getFloat64(at);
  if (type > FLOAT) return type - FLOAT - 1;
  let value = view.getInt8(at);
  for (let byte = 1; byte < size; byte++) value = value * 256 + view.getUint8(at + byte);
  return value;
}

function decodeRow(view: DataView): Row {
  const [headerEnd, firstType] = varint(view, 0);
  const row: Row = [];
  let at = headerEnd;
  for (let typeAt = firstType; typeAt < headerEnd;) {
    const [type, next] = varint(view, typeAt);
    const size = NUMBER_BYTES[type] ?? Math.floor((type - FIRST_TEXT) / 2);
    row.push(readValue(view, type, at, size));
    at += size;
    typeAt = next;
  }
  if (at !== view.byteLength) throw new RangeError('The values do not fill the row.');
  return row;
}

/** How much of a row lies on its own page. The rest is in a chain of further pages. */
function localBytes(total: number, pageBytes: number, kind: TreeKind): number {
  const share = (of255: number): number => Math.floor(((pageBytes - 12) * of255) / 255) - 23;
  const most = kind === 'table' ? pageBytes - 35 : share(64);
  if (total <= most) return total;
  const fitted = share(32) + ((total - share(32)) % (pageBytes - 4));
  return fitted <= most ? fitted : share(32);
}

async function readRow(pages: Pages, view: DataView, cell: number, kind: TreeKind): Promise<Row> {
  const [total, afterSize] = varint(view, cell);
  if (total > pages.count * view.byteLength) throw new RangeError('The row outgrows the file.');
  const start = kind === 'table' ? varint(view, afterSize)[1] : afterSize;
  const content = new Uint8Array(total);
  let filled = localBytes(total, view.byteLength, kind);
  content.set(new Uint8Array(view.buffer, start, filled));
  let next = filled < total ? view.getUint32(start + filled) : 0;
  while (filled < total) {
    const further = await pages.read(next);
    const part = new Uint8Array(further.buffer, 4).subarray(0, total - filled);
    if (part.every((byte) => byte === 0)) throw new RangeError('Part of the row is gone.');
    content.set(part, filled);
    filled += part.length;
    next = further.getUint32(0);
  }
  return decodeRow(new DataView(content.buffer));
}

/** Null when the page is not of that kind. */
export async function readTreePage(
  pages: Pages,
  number: number,
  kind: TreeKind,
): Promise<TreePage | null> {
  const view = await pages.read(number);
  const start = number === 1 ? FILE_HEADER_BYTES : 0;
  const isBranch = view.getUint8(start) === PAGE_TYPES[kind].branch;
  if (!isBranch && view.getUint8(start) !== PAGE_TYPES[kind].leaf) return null;

  const page: TreePage = { rows: [], children: [], whole: true };
  const first = start + (isBranch ? 12 : 8);
  const end = Math.min(first + 2 * view.getUint16(start + 3), view.byteLength);
  for (let pointer = first; pointer < end; pointer += 2) {
    try {
      const cell = view.getUint16(pointer);
      if (isBranch) page.children.push(view.getUint32(cell));
      if (isBranch && kind === 'table') continue;
      page.rows.push(await readRow(pages, view, isBranch ? cell + 4 : cell, kind));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      page.whole = false;
    }
  }
  if (isBranch) page.children.push(view.getUint32(start + 8));
  return page;
}

interface Tree {
  kind: TreeKind;
  root: number;
  /** The pages taken so far, by this tree or another. */
  taken: Set<number>;
  /** Whether these rows can be the tree's own. A damaged pointer can lead into another. */
  owns?(rows: Row[]): boolean;
}

/** Hands over the rows that can be reached from the root. False when some could not. */
export async function walkTree(
  pages: Pages,
  tree: Tree,
  take: (rows: Row[]) => unknown,
): Promise<boolean> {
  const page = tree.taken.has(tree.root) ? null : await readTreePage(pages, tree.root, tree.kind);
  if (!page || tree.owns?.(page.rows) === false) return false;
  tree.taken.add(tree.root);
  await take(page.rows);
  let { whole } = page;
  for (const root of page.children) {
    if (!(await walkTree(pages, { ...tree, root }, take))) whole = false;
  }
  return whole;
}
