import { readJson } from '../../domain/basics/storedJson';
import type { Inspection, SignedInspection } from '../../domain/record/inspection';
import {
  DamagedRecordError,
  NewerRecordError,
  readRecord,
  type SignedRecord,
} from '../../domain/record/signedRecord';
import {
  addendumSchema,
  type NameChoice,
  nameChoiceOf,
  recallsSchema,
} from '../../domain/topics/recalls/recallsEntry';
import type { StorageServices } from '../../services';
import type { Query } from '../../services/database';
import { ifDamaged, readOwnRows } from '../damagedRows';
import { readReplacedAt } from './chains';
import { readListedRow } from './listing';
import { type InspectionSource, readDraft } from './readDraft';

const KEY = 'inspection_id';
type RecordRow = Record<'inspection_id' | 'record' | 'fingerprint', string>;
type AddendumRow = Record<'inspection_id' | 'addendum', string>;

function openRecord(json: string, altered: boolean): SignedRecord {
  try {
    return readRecord(json);
  } catch (error) {
    // Damage can change the format's number too, and no update would mend that.
    throw error instanceof NewerRecordError && !altered ? error : new DamagedRecordError();
  }
}

export function fingerprintOf({ hashes }: StorageServices, recordJson: string): Promise<string> {
  return hashes.sha256(new TextEncoder().encode(recordJson));
}

/** Checks a record against its fingerprint, without the cost of opening it. */
export async function checkRecord(
  { database: { query }, services }: InspectionSource,
  id: string,
): Promise<Pick<SignedInspection, 'recordJson' | 'fingerprint' | 'altered'> | null> {
  const [row] = await readOwnRows<RecordRow, typeof KEY>(query, 'signed_records', KEY, id);
  if (!row) return null;
  const { record: recordJson = '', fingerprint = '' } = row;
  const altered = (await fingerprintOf(services, recordJson)) !== fingerprint;
  return { recordJson, fingerprint, altered };
}

async function readNameChoice(query: Query, id: string): Promise<NameChoice> {
  const [row] = await query<{ entry: string }>(
    "SELECT entry FROM entries WHERE inspection_id = ? AND key = 'recalls'",
    [id],
  ).catch(ifDamaged(() => []));
  const recalls = row && readJson(recallsSchema, row.entry);
  return recalls ? nameChoiceOf(recalls) : {};
}

export async function readSigned(
  source: InspectionSource,
  id: string,
): Promise<SignedInspection | null> {
  const checked = await checkRecord(source, id);
  if (!checked) return null;
  const record = openRecord(checked.recordJson, checked.altered);
  const { query } = source.database;
  const [later] = await readOwnRows<AddendumRow, typeof KEY>(query, 'addenda', KEY, id);
  const addendum = later ? readJson(addendumSchema, later.addendum ?? '') : {};
  return {
    status: 'signed',
    id,
    record,
    ...checked,
    replacedAt: await readReplacedAt(query, id),
    addendum: addendum ?? {},
    addendumLost: !addendum,
    nameChoice: await readNameChoice(query, id),
  };
}

export async function readInspection(
  source: InspectionSource,
  id: string,
): Promise<Inspection | null> {
  const signed = await readSigned(source, id);
  if (signed) return signed;
  const listed = await readListedRow(source.database.query, id);
  if (listed?.signed) throw new DamagedRecordError();
  return listed ? readDraft(source, id, listed.createdAt) : null;
}
