import type { Query } from '../services/database';
import { isPhotoPath, photoPaths } from './photos/paths';
import type { Storage } from './storage';

/** Files go on this list in the transaction that drops their rows, so a crash strands none. */
export async function moveToTrash(query: Query, paths: string[]): Promise<void> {
  for (const path of paths) {
    await query('INSERT INTO trash (path) VALUES (?) ON CONFLICT DO NOTHING', [path]);
  }
}

/** Purges the photos marked as deleted, in one inspection or in all. */
export async function trashDeletedPhotos(query: Query, inspectionId: string | null): Promise<void> {
  const purged = await query<{ inspection_id: string; id: string }>(
    `DELETE FROM photos WHERE deleted = 1 AND inspection_id = coalesce(?, inspection_id)
     RETURNING inspection_id, id`,
    [inspectionId],
  );
  await moveToTrash(
    query,
    purged.flatMap((photo) => photoPaths(photo.inspection_id, photo.id)),
  );
}

export async function emptyTrash({ database, inspections, photoFiles }: Storage): Promise<void> {
  try {
    // Queued, because a correction's folder is listed for as long as it is being filled.
    const listed = await inspections.enqueue(() =>
      database.query<{ path: string }>('SELECT path FROM trash'),
    );
    for (const { path } of listed) {
      // The list can come from a restored backup, which anyone could have written.
      if (isPhotoPath(path)) await photoFiles.remove(path);
      await database.query('DELETE FROM trash WHERE path = ?', [path]);
    }
  } catch {
    // The rest stays listed, and the next launch tries again.
  }
}
