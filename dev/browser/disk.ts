import { knob, pause } from './knobs';

export const disk = knob<'sound' | 'slow' | 'failing' | 'full'>('disk', 'sound');

const SLOW_WRITE_MS = 700;

/** Runs before each write to the database or a file, and acts as the chosen disk would. */
export async function beforeWrite(): Promise<void> {
  const state = disk.get();
  if (state === 'full') throw new Error('database or disk is full');
  if (state === 'failing') throw new Error('disk I/O error');
  if (state === 'slow') await pause(SLOW_WRITE_MS);
}
