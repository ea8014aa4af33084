import type { StorageServices } from '../services';
import { CACHE_FOLDER, type Files } from '../services/files';

// A restore fills a new numbered folder and marks it last. That one write is the switch, so a
// restore that stops at any moment leaves all of the old data or all of the new.

/** Where a copy of the database waits on its way into or out of a backup. */
export const SNAPSHOT_PATH = `${CACHE_FOLDER}/snapshot.db`;

/** Holds a database for as long as one backup, restore or rescue needs it. */
export const SCRATCH_FOLDER = `${CACHE_FOLDER}/scratch`;

const PREFIX = 'data-';
const DAMAGED = 'damaged';

function numberOf(folder: string): number {
  return Number(folder.slice(PREFIX.length));
}

function markerOf(folder: string): string {
  return `${folder}/ready`;
}

async function newestFirst(files: Files): Promise<string[]> {
  const folders = (await files.list('')).filter((name) => /^data-\d+$/.test(name));
  return folders.sort((a, b) => numberOf(b) - numberOf(a));
}

async function isReady(files: Files, folder: string): Promise<boolean> {
  return (await files.size(markerOf(folder))) !== null;
}

/** The newest marked folder. With none marked it is the oldest, since restores fill newer ones. */
export async function currentFolder(files: Files): Promise<string> {
  const folders = await newestFirst(files);
  for (const folder of folders) if (await isReady(files, folder)) return folder;
  return folders.at(-1) ?? `${PREFIX}1`;
}

export async function markReady(files: Files, folder: string): Promise<void> {
  if (await isReady(files, folder)) return;
  await files.write(markerOf(folder), new Uint8Array(1)).catch(async (error: unknown) => {
    // A write can fail after creating the file, and then the switch has been made.
    if (!(await isReady(files, folder))) throw error;
  });
}

/** The name of an unused folder, which counts for nothing until it is marked. */
export async function nextFolder(files: Files, current: string): Promise<string> {
  await markReady(files, current);
  const [newest = current] = await newestFirst(files);
  return `${PREFIX}${numberOf(newest) + 1}`;
}

/** Where a rescued database waits, since replacing a file takes two steps and a kill can part them. */
export function rescuedPath(folder: string): string {
  return `${folder}/rescued.db`;
}

export async function finishRescue(
  { files, databases }: StorageServices,
  folder: string,
): Promise<void> {
  if (await files.size(rescuedPath(folder))) await databases.adopt(rescuedPath(folder), folder);
}

export async function removeFolder(services: StorageServices, folder: string): Promise<void> {
  await services.databases.remove(folder);
  await services.files.remove(folder);
}

/** A folder marked so outlives the restore that replaces it. */
export function markDamaged(files: Files, folder: string): Promise<void> {
  return files.write(`${folder}/${DAMAGED}`, new Uint8Array(1));
}

/** The data folders besides the current one that are marked as damaged, or that are not. */
export async function otherFolders(
  files: Files,
  current: string,
  kind: 'damaged' | 'leftover',
): Promise<string[]> {
  const found: string[] = [];
  for (const folder of await newestFirst(files)) {
    const marked = (await files.size(`${folder}/${DAMAGED}`)) !== null;
    if (folder !== current && marked === (kind === 'damaged')) found.push(folder);
  }
  return found;
}

/** Removes replaced data, the files exported from it, and what a killed backup or restore left. */
export async function removeLeftovers(services: StorageServices, current: string): Promise<void> {
  const { files } = services;
  const others = await otherFolders(files, current, 'leftover');
  await files.remove(others.length > 0 ? CACHE_FOLDER : SNAPSHOT_PATH);
  await files.remove(SCRATCH_FOLDER);
  for (const folder of others) await removeFolder(services, folder);
}
