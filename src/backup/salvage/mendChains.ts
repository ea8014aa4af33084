import type { Query } from '../../services/database';
import { IS_REPLACED, joinChain, type Link, markReplaced } from '../../storage/inspections/chains';
import type { Loss } from '../losses';
import type { LostRow } from './copyRows';

/** Every correction names its original, so the chains can be laid again, oldest link first. */
export async function mendChains(query: Query, lostRows: LostRow[]): Promise<Loss[]> {
  const links = await query<Link & { signedAt: string | null }>(
    `SELECT id, signed_at AS signedAt, link ->> 'replacesId' AS replacesId FROM (
       SELECT id, signed_at, CASE
         WHEN json_valid(record) THEN record -> '$.report.correction'
         WHEN json_valid(entry) THEN entry
       END AS link
       FROM inspections
       LEFT JOIN signed_records ON signed_records.inspection_id = id
       LEFT JOIN entries ON entries.inspection_id = id AND key = 'correction'
     )
     WHERE replacesId NOT NULL ORDER BY unixepoch(link ->> 'replacesSignedAt')`,
  );
  for (const { signedAt, ...link } of links) {
    await joinChain(query, link);
    if (signedAt) await markReplaced(query, link.replacesId, signedAt);
  }
  // Only its own row knew of a correction that was signed and then deleted.
  const inDoubt = await query<{ id: string }>(
    `SELECT id FROM inspections WHERE signed_at NOT NULL AND NOT ${IS_REPLACED}`,
  );
  const lost = new Set(lostRows.filter(({ table }) => table === 'chains').map(({ key }) => key[0]));
  return inDoubt
    .filter(({ id }) => lost.has(id))
    .map(({ id }) => ({ kind: 'chain', inspectionId: id }));
}
