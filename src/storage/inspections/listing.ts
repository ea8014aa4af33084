import { foldForSearch, searchWords } from '../../domain/basics/text/search';
import { type Draft, vehicleOf } from '../../domain/inspection/draft';
import type { Change } from '../../domain/inspection/edits';
import { type Summary, summarySchema } from '../../domain/report/summary';
import type { Query } from '../../services/database';
import type { Write } from '../writeQueue';

export interface Listed {
  id: string;
  createdAt: string;
  /** Null for a draft, whose card runs the Report. */
  summary: Summary | null;
}

export const PAGE_SIZE = 20;
const MOST_SEARCH_WORDS = 20;
/** One signed with no signal has its model only in the addendum. */
const HOLDS_WORD = " AND instr(concat_ws(' ', inspections.search_text, addenda.search_text), ?)";

export async function listInspections(
  query: Query,
  search: string,
  page: number,
): Promise<Listed[]> {
  const words = searchWords(search).slice(0, MOST_SEARCH_WORDS);
  const rows = await query<{ id: string; createdAt: string; summary: string | null }>(
    `SELECT id, created_at AS createdAt, summary FROM inspections
     LEFT JOIN addenda ON inspection_id = id
     WHERE true ${HOLDS_WORD.repeat(words.length)}
     ORDER BY created_ms DESC, inspections.rowid DESC LIMIT ${PAGE_SIZE} OFFSET ?`,
    [...words, page * PAGE_SIZE],
  );
  return rows.map(({ summary, ...row }) => ({
    ...row,
    summary: summary ? summarySchema.parse(JSON.parse(summary)) : null,
  }));
}

export function affectsSearch(change: Change): boolean {
  return change.kind === 'entry' && ['identity', 'details', 'decode'].includes(change.key);
}

export function writeSearchText(draft: Draft): Write {
  return (query) => {
    const { vin, title, clientName, location } = vehicleOf(draft);
    const text = foldForSearch([vin, title, clientName, location].join(' '));
    return query('UPDATE inspections SET search_text = ? WHERE id = ?', [text, draft.id]);
  };
}
