import type { Query } from '../services/database';

/** How much a database holds. */
export interface Holdings {
  inspections: number;
  signed: number;
  photos: number;
  templates: number;
}

export async function countHoldings(query: Query): Promise<Holdings> {
  const [holdings] = await query<Holdings>(
    `SELECT count(*) AS inspections, count(signed_at) AS signed,
       (SELECT count(*) FROM photos WHERE deleted = 0) AS photos,
       (SELECT count(*) FROM templates) AS templates
     FROM inspections`,
  );
  return holdings as Holdings;
}
