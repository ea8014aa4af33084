import type { Query } from '../services/database';
import type { Files } from '../services/files';

/** How much a database holds. */
export interface StoredCounts {
  inspections: number;
  signed: number;
  photos: number;
  templates: number;
}

export async function countStored(query: Query): Promise<StoredCounts> {
  const [counts] = await query<StoredCounts>(
    `SELECT count(*) AS inspections, count(signed_at) AS signed,
       (SELECT count(*) FROM photos WHERE deleted = 0) AS photos,
       (SELECT count(*) FROM templates) AS templates
     FROM inspections`,
  );
  return counts as StoredCounts;
}

/** Counts the photos of inspections that damage took, too: they are all that is left of those. */
export async function countInFolder(
  query: Query,
  files: Files,
  folder: string,
): Promise<StoredCounts> {
  const counts = await countStored(query);
  const rows = await query<{ id: string }>('SELECT id FROM inspections');
  const listed = new Set(rows.map(({ id }) => id));
  for (const owner of await files.list(`${folder}/photos`)) {
    if (!listed.has(owner)) counts.photos += (await files.list(`${folder}/photos/${owner}`)).length;
  }
  return counts;
}
