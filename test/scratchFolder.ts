import { existsSync, mkdtempSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MEMORY = '/dev/shm';
const ROOM_NEEDED = 2e9;

function memoryHasRoom(): boolean {
  if (!existsSync(MEMORY)) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > ROOM_NEEDED;
}

/** A new empty folder, in memory where there is room, so that a commit waits for no disk. */
export function scratchFolder(): string {
  return mkdtempSync(join(memoryHasRoom() ? MEMORY : tmpdir(), 'treadmark-'));
}
