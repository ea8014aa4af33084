import type { Query } from '../../services/database';
import { ifDamaged } from '../damagedRows';

/** For a WHERE over `inspections`: true of a report once a correction of it has been signed. */
export const IS_REPLACED = `EXISTS (SELECT 1 FROM chains
  WHERE chains.inspection_id = inspections.id AND chains.replaced_at NOT NULL)`;

export interface Link {
  id: string;
  replacesId: string;
}

/** Puts a correction after its original. A row that either already has stays as it is. */
export async function joinChain(query: Query, { id, replacesId }: Link): Promise<void> {
  await query(
    `INSERT OR IGNORE INTO chains (inspection_id, chain_id, place)
     SELECT id, coalesce(chain_id, id), coalesce(place - 1, 0)
     FROM inspections LEFT JOIN chains ON inspection_id = ? WHERE id = ?`,
    [id, replacesId],
  );
  await query(
    `INSERT OR IGNORE INTO chains (inspection_id, chain_id, place)
     SELECT ?, chain_id, place + 1 FROM chains WHERE inspection_id = ?`,
    [id, replacesId],
  );
}

export async function leaveChain(query: Query, id: string): Promise<void> {
  await query('DELETE FROM chains WHERE inspection_id = ?', [id]);
}

/** The first correction to be signed sets the time. */
export async function markReplaced(query: Query, id: string, at: string): Promise<void> {
  await query('UPDATE chains SET replaced_at = coalesce(replaced_at, ?) WHERE inspection_id = ?', [
    at,
    id,
  ]);
}

export async function readReplacedAt(query: Query, id: string): Promise<string | null> {
  const [row] = await query<{ at: string | null }>(
    'SELECT replaced_at AS at FROM chains WHERE inspection_id = ?',
    [id],
  ).catch(ifDamaged(() => []));
  return row?.at ?? null;
}

export interface Successor {
  id: string;
  signedAt: string | null;
}

/** The corrections that follow a report and are still on the phone, newest first. */
export function readSuccessors(query: Query, id: string): Promise<Successor[]> {
  return query(
    `SELECT id, signed_at AS signedAt FROM chains own
     JOIN chains later ON later.chain_id = own.chain_id AND later.place > own.place
     JOIN inspections ON id = later.inspection_id
     WHERE own.inspection_id = ? ORDER BY later.place DESC`,
    [id],
  );
}

export type Side = 'earlier' | 'later';

/** On which sides of a report others of its chain are still on the phone. */
export async function readSides(query: Query, id: string): Promise<Side[]> {
  const rows = await query<{ side: Side }>(
    `SELECT DISTINCT iif(other.place < own.place, 'earlier', 'later') AS side FROM chains own
     JOIN chains other ON other.chain_id = own.chain_id AND other.place != own.place
     WHERE own.inspection_id = ? ORDER BY side`,
    [id],
  );
  return rows.map(({ side }) => side);
}

export interface ChainPlace {
  corrects: boolean;
  replaced: boolean;
  /** The reports that a signed correction replaces, newest first. */
  earlier: { id: string; signedAt: string }[];
}

export const UNCHAINED: ChainPlace = { corrects: false, replaced: false, earlier: [] };

interface Member extends Successor {
  chain: string;
  place: number;
  replacedAt: string | null;
}

/** Where these inspections stand in their chains, by id. Most have none. */
export async function readPlaces(query: Query, ids: string[]): Promise<Map<string, ChainPlace>> {
  const members = await query<Member>(
    `SELECT id, signed_at AS signedAt, chain_id AS chain, place, replaced_at AS replacedAt
     FROM chains JOIN inspections ON id = inspection_id
     WHERE chain_id IN (SELECT chain_id FROM chains WHERE inspection_id IN (${ids.map(() => '?')}))
     ORDER BY place DESC`,
    ids,
  ).catch(ifDamaged(() => []));
  const placeOf = (own: Member): ChainPlace => ({
    corrects: own.id !== own.chain,
    replaced: !!own.replacedAt,
    earlier: members.flatMap(({ id, signedAt, chain, place }) =>
      own.signedAt && signedAt && chain === own.chain && place < own.place ? { id, signedAt } : [],
    ),
  });
  return new Map(members.map((member) => [member.id, placeOf(member)]));
}
