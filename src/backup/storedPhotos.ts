import type { Query } from '../services/database';

export interface StoredPhoto {
  inspectionId: string;
  id: string;
  sha256: string;
}

/** The photos that belong in a backup. Those marked as deleted are purged at the next launch. */
export function storedPhotos(query: Query): Promise<StoredPhoto[]> {
  return query('SELECT inspection_id AS inspectionId, id, sha256 FROM photos WHERE deleted <> 1');
}
