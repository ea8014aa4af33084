import { readJson } from '../../domain/basics/storedJson';
import type { Inspection, SignedInspection } from '../../domain/record/inspection';
import {
  DamagedRecordError,
  NewerRecordError,
  readRecord,
  type SignedRecord,
} from '../../domain/record/signedRecord';
import { addendumSchema } from '../../domain/topics/recalls/recallsEntry';
import { readOwnRows } from '../damagedRows';
import { readListedRow } from './listing';
import { type InspectionSource, readDraft } from './readDraft';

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

async function readSigned(
  { database: { query }, services }: InspectionSource,
  id: string,
): Promise<SignedInspection | null> {
  const key = 'inspection_id';
  const [row] = await readOwnRows<RecordRow, typeof key>(query, 'signed_records', key, id);
  if (!row) return null;
  const { record: recordJson = '', fingerprint = '' } = row;
  const altered =
    (await services.hashes.sha256(new TextEncoder().encode(recordJson))) !== fingerprint;
  const record = openRecord(recordJson, altered);
  const [later] = await readOwnRows<AddendumRow, typeof key>(query, 'addenda', key, id);
  const addendum = later ? readJson(addendumSchema, later.addendum ?? '') : {};
  return {
    status: 'signed',
    id,
    record,
    recordJson,
    fingerprint,
    altered,
    addendum: addendum ?? {},
    addendumLost: !addendum,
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
