import { NewerRecordError, readRecord, type SignedRecord } from '../domain/record/signedRecord';
import type { InspectionSource } from '../storage/inspections/readDraft';

type StoredRecord =
  | { state: 'sound'; record: SignedRecord }
  | { state: 'none' | 'newer' | 'recordAltered' | 'recordUnreadable' };

/** Only a sound record can vouch for its inspection's other rows, or rebuild them. */
export async function storedRecord(
  { database: { query }, services: { hashes } }: InspectionSource,
  id: string,
): Promise<StoredRecord> {
  const [row] = await query<{ record: string; fingerprint: string }>(
    'SELECT record, fingerprint FROM signed_records WHERE inspection_id = ?',
    [id],
  );
  if (!row) return { state: 'none' };
  const matches = (await hashes.sha256(new TextEncoder().encode(row.record))) === row.fingerprint;
  try {
    const record = readRecord(row.record);
    const sound = matches && record.report.inspectionId === id;
    return sound ? { state: 'sound', record } : { state: 'recordAltered' };
  } catch (error) {
    return { state: matches && error instanceof NewerRecordError ? 'newer' : 'recordUnreadable' };
  }
}
