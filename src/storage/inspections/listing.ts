import { readJson } from '../../domain/basics/storedJson';
import { timestamp } from '../../domain/basics/text/dates';
import { foldForSearch, searchWords } from '../../domain/basics/text/search';
import { type Draft, vehicleOf } from '../../domain/inspection/draft';
import type { Change } from '../../domain/inspection/edits';
import { type Summary, summarySchema } from '../../domain/report/summary';
import { type ResendReason, resendReason } from '../../domain/topics/recalls/lateWarnings';
import { addendumSchema } from '../../domain/topics/recalls/recallsEntry';
import type { Vehicle } from '../../domain/topics/vehicle/describeVehicle';
import type { Query } from '../../services/database';
import { ifDamaged } from '../damagedRows';
import type { Write } from '../writeQueue';
import { type ChainPlace, IS_REPLACED, readPlaces, readReplacedAt, UNCHAINED } from './chains';

export interface Listed extends ChainPlace {
  id: string;
  createdAt: string;
  signed: boolean;
  /** Null for a draft, and when it is damaged: the card then opens the inspection for its Report. */
  summary: Summary | null;
  resend: ResendReason | null;
}

export const PAGE_SIZE = 20;
const MOST_SEARCH_WORDS = 20;
/** One signed with no signal has its model only in the addendum. */
const HOLDS_WORD = " AND instr(concat_ws(' ', inspections.search_text, addenda.search_text), ?)";

/** The newest signed report of its chain, whose card stands for a replaced one, or else itself. */
const CARD_ID = `coalesce((
  SELECT newer.id FROM chains own
  JOIN chains later ON later.chain_id = own.chain_id AND later.place > own.place
  JOIN inspections newer ON newer.id = later.inspection_id AND newer.signed_at NOT NULL
  WHERE own.inspection_id = inspections.id ORDER BY later.place DESC
), inspections.id)`;
const SEARCHED = 'inspections LEFT JOIN addenda ON inspection_id = id';

const COLUMNS = `id, created_at AS createdAt, signed_at AS signedAt, summary,
  inspections.search_text AS searchText`;
const NEWEST_FIRST = 'ORDER BY created_ms DESC, inspections.rowid DESC';

interface Row {
  id: string;
  createdAt: string;
  signedAt?: string | null;
  summary?: string | null;
  searchText?: string;
  addendum?: string | null;
}

function listed({ id, createdAt, signedAt, summary, addendum }: Row, place = UNCHAINED): Listed {
  const card = summary ? readJson(summarySchema, summary) : null;
  const later = addendum ? readJson(addendumSchema, addendum) : null;
  const resend = place.replaced ? null : resendReason(later ?? {});
  return { id, createdAt, signed: !!signedAt, resend, summary: card ?? null, ...place };
}

/** All that the two indexes know of each inspection, for when the table has an unreadable page. */
async function indexedRows(query: Query): Promise<Row[]> {
  const ids = await query<{ place: number; id: string }>(
    'SELECT rowid AS place, id FROM inspections ORDER BY id',
  );
  const dates = await query<{ place: number; ms: number }>(
    `SELECT rowid AS place, created_ms AS ms FROM inspections ${NEWEST_FIRST}`,
  );
  const idAt = new Map(ids.map(({ place, id }) => [place, id]));
  return dates.flatMap(({ place, ms }) => {
    const id = idAt.get(place);
    return id ? { id, createdAt: timestamp(new Date(ms)) } : [];
  });
}

function rowsWithId(query: Query, id: string, hint = ''): Promise<Row[]> {
  return query(`SELECT ${COLUMNS} FROM inspections ${hint} WHERE id = ?`, [id]);
}

/** Every inspection, without the indexes if one of them is damaged, and else row by row. */
function survivingRows(query: Query): Promise<Row[]> {
  return query<Row>(`SELECT ${COLUMNS} FROM inspections NOT INDEXED ${NEWEST_FIRST}`).catch(
    ifDamaged(async () => {
      const rows = (await indexedRows(query)).map((bare) =>
        rowsWithId(query, bare.id).catch(ifDamaged(() => [bare])),
      );
      return (await Promise.all(rows)).flat();
    }),
  );
}

export async function readListedRow(query: Query, id: string): Promise<Listed | null> {
  const rows = await rowsWithId(query, id)
    .catch(ifDamaged(() => rowsWithId(query, id, 'NOT INDEXED')))
    .catch(ifDamaged(() => indexedRows(query)));
  const row = rows.find((one) => one.id === id);
  return row ? listed(row) : null;
}

function wordsOf(search: string): string[] {
  return searchWords(search).slice(0, MOST_SEARCH_WORDS);
}

/** For a WHERE, which takes the words as its parameters. */
function isShown(words: string[]): string {
  return words.length > 0
    ? `id IN (SELECT ${CARD_ID} FROM ${SEARCHED} WHERE true ${HOLDS_WORD.repeat(words.length)})`
    : `id = ${CARD_ID}`;
}

async function survivingMatches(query: Query, words: string[]): Promise<Row[]> {
  const rows = await survivingRows(query);
  return rows.filter(({ searchText = '' }) => words.every((word) => searchText.includes(word)));
}

export async function listInspections(
  query: Query,
  search: string,
  page: number,
): Promise<Listed[]> {
  const words = wordsOf(search);
  const first = page * PAGE_SIZE;
  const rows = await query<Row>(
    `SELECT ${COLUMNS}, addendum FROM ${SEARCHED}
     WHERE ${isShown(words)} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...words, first],
  ).catch(
    ifDamaged(async () => (await survivingMatches(query, words)).slice(first, first + PAGE_SIZE)),
  );
  const places = await readPlaces(
    query,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => listed(row, places.get(row.id)));
}

export type Dated = Pick<Listed, 'id' | 'createdAt'>;

/** All of the list at once, each vehicle once: a report stands until its correction is signed. */
export function listStanding(query: Query, search: string): Promise<Dated[]> {
  const words = wordsOf(search);
  return query<Dated>(
    `SELECT id, created_at AS createdAt, min(place)
     FROM inspections LEFT JOIN chains ON inspection_id = id
     WHERE ${isShown(words)} AND NOT ${IS_REPLACED}
     GROUP BY coalesce(chain_id, id) ${NEWEST_FIRST}`,
    words,
  ).catch(
    ifDamaged(async () => {
      const rows = await survivingMatches(query, words);
      const replaced = await Promise.all(rows.map(({ id }) => readReplacedAt(query, id)));
      return rows.filter((_, index) => !replaced[index]);
    }),
  );
}

export function affectsSearch(change: Change): boolean {
  return change.kind === 'entry' && ['identity', 'details', 'decode'].includes(change.key);
}

export function searchTextOf({ vin, title, clientName, location, stockNumber }: Vehicle): string {
  return foldForSearch([vin, title, clientName, location, stockNumber].join(' '));
}

export function writeSearchText(draft: Draft): Write {
  return (query) => {
    const text = searchTextOf(vehicleOf(draft));
    return query('UPDATE inspections SET search_text = ? WHERE id = ?', [text, draft.id]);
  };
}
