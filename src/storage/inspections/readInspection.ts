import type { Draft } from '../../domain/inspection/draft';
import { parseEntry } from '../../domain/inspection/entries';
import type { Inspection, SignedInspection } from '../../domain/record/inspection';
import { readRecord } from '../../domain/record/signedRecord';
import { templateSchema } from '../../domain/templates/template';
import { photoSchema } from '../../domain/topics/photos/photo';
import { addendumSchema } from '../../domain/topics/recalls/recallsEntry';
import type { Query } from '../../services/database';

async function readSigned(query: Query, id: string): Promise<SignedInspection | null> {
  const [row] = await query<{ record: string; fingerprint: string; addendum: string | null }>(
    `SELECT record, fingerprint, addendum FROM signed_records
     LEFT JOIN addenda USING (inspection_id) WHERE inspection_id = ?`,
    [id],
  );
  if (!row) return null;
  return {
    status: 'signed',
    id,
    record: readRecord(row.record),
    recordJson: row.record,
    fingerprint: row.fingerprint,
    addendum: addendumSchema.parse(JSON.parse(row.addendum ?? '{}')),
  };
}

async function readDraft(query: Query, id: string): Promise<Draft | null> {
  const [row] = await query<{ created_at: string; template: string }>(
    'SELECT created_at, template FROM inspections JOIN frozen_templates ON inspection_id = id WHERE id = ?',
    [id],
  );
  if (!row) return null;
  const entries = await query<{ key: string; entry: string }>(
    'SELECT key, entry FROM entries WHERE inspection_id = ?',
    [id],
  );
  const photos = await query<{ deleted: number; details: string }>(
    'SELECT id, subject, sha256, bytes, deleted, details FROM photos WHERE inspection_id = ?',
    [id],
  );
  return {
    status: 'draft',
    id,
    createdAt: row.created_at,
    template: templateSchema.parse(JSON.parse(row.template)),
    entries: Object.fromEntries(
      entries.map(({ key, entry }) => [key, parseEntry(key, JSON.parse(entry))]),
    ),
    photos: photos
      .map(({ details, deleted, ...columns }) =>
        photoSchema.parse({ ...JSON.parse(details), ...columns, deleted: deleted === 1 }),
      )
      .sort((a, b) => a.sequence - b.sequence),
  };
}

export async function readInspection(query: Query, id: string): Promise<Inspection | null> {
  return (await readSigned(query, id)) ?? readDraft(query, id);
}
