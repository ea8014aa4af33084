import type { Query } from '../services/database';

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
