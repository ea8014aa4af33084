import type { Query } from '../services/database';
import type { Files } from '../services/files';
import { originalPath } from '../storage/photos/paths';
import type { Progress } from '../storage/progress';
import { isOriginalPhoto } from './format';
import type { Loss } from './losses';

export interface StoredPhoto {
  inspectionId: string;
  id: string;
  sha256: string;
}

/** The photos that belong in a backup. Those marked as deleted are purged at the next launch. */
export function storedPhotos(query: Query): Promise<StoredPhoto[]> {
  return query('SELECT inspection_id AS inspectionId, id, sha256 FROM photos WHERE deleted <> 1');
}

/** The names of the photo files that have no row, and that nobody deleted. */
export async function strayPhotos(
  query: Query,
  files: Files,
  folder: string,
  progress: Progress,
): Promise<string[]> {
  const rows = await query<StoredPhoto>('SELECT inspection_id AS inspectionId, id FROM photos');
  const trash = await query<{ path: string }>('SELECT path FROM trash');
  const known = new Set([
    ...rows.map(({ inspectionId, id }) => originalPath(inspectionId, id)),
    ...trash.map(({ path }) => path),
  ]);
  const strays: string[] = [];
  const owners = await files.list(`${folder}/photos`);
  for (const [index, inspectionId] of owners.entries()) {
    await progress(index / owners.length);
    const parent = `photos/${inspectionId}`;
    if (known.has(parent)) continue;
    const names = (await files.list(`${folder}/${parent}`)).map((name) => `${parent}/${name}`);
    strays.push(...names.filter((name) => isOriginalPhoto(name) && !known.has(name)));
  }
  return strays;
}

export function strayLosses(strays: string[]): Loss[] {
  return strays.length > 0 ? [{ kind: 'strayPhotos', count: strays.length }] : [];
}
