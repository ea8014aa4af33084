import { readJson } from '../../domain/basics/storedJson';
import { uncheckedLosses } from '../../domain/inspection/losses';
import { reportOf } from '../../domain/record/inspection';
import { type ListLine, listLineOf, listLineSchema } from '../../domain/report/listLine';
import { type Addendum, addendumSchema } from '../../domain/topics/recalls/recallsEntry';
import { ifDamaged } from '../damagedRows';
import type { InspectionSource } from './readDraft';
import { checkRecord, readInspection } from './readInspection';

export type ReadLine = { line: ListLine; addendum: Addendum } & (
  { status: 'signed'; altered: boolean } | { status: 'draft'; partlyLost: boolean }
);

async function storedLine(source: InspectionSource, id: string): Promise<ReadLine | null> {
  const [row] = await source.database.query<Record<'summary' | 'addendum', string | null>>(
    'SELECT summary, addendum FROM inspections LEFT JOIN addenda ON inspection_id = id WHERE id = ?',
    [id],
  );
  const line = row?.summary && readJson(listLineSchema, row.summary);
  if (!line || (await checkRecord(source, id))?.altered !== false) return null;
  const addendum = (row.addendum && readJson(addendumSchema, row.addendum)) || {};
  return { status: 'signed', altered: false, line, addendum };
}

/**
 * Opens the inspection only if signing stored no line, or the record fails its fingerprint. It
 * passes the cache by, so that thousands can be read in the memory of one.
 */
export async function readListLine(source: InspectionSource, id: string): Promise<ReadLine | null> {
  const stored = await storedLine(source, id).catch(ifDamaged(() => null));
  if (stored) return stored;
  const opened = await readInspection(source, id);
  if (!opened) return null;
  const line = listLineOf(reportOf(opened, source.preferences.getState().settings));
  return opened.status === 'signed'
    ? { status: 'signed', altered: opened.altered, line, addendum: opened.addendum }
    : { status: 'draft', partlyLost: uncheckedLosses(opened).length > 0, line, addendum: {} };
}
