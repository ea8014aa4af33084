import { idSchema } from '../../domain/basics/id';
import { noteLoss } from '../../domain/inspection/losses';
import type { SignedRecord } from '../../domain/record/signedRecord';
import { listLineOf } from '../../domain/report/listLine';
import type { Query } from '../../services/database';
import { searchTextOf, writeSearchText } from '../../storage/inspections/listing';
import type { InspectionSource } from '../../storage/inspections/readDraft';
import { readInspection } from '../../storage/inspections/readInspection';
import { saveChanges } from '../../storage/inspections/writeChange';
import { type Loss, nameLosses } from '../losses';
import { storedRecord } from '../storedRecord';
import type { LostRow } from './copyRows';

async function rebuildFromRecord(query: Query, { report, signedAt }: SignedRecord): Promise<void> {
  const { inspectionId: id, createdAt } = report;
  const summary = JSON.stringify(listLineOf(report));
  await query(
    `UPDATE inspections
     SET created_at = ?, created_ms = ?, search_text = ?, signed_at = ?, summary = ? WHERE id = ?`,
    [createdAt, Date.parse(createdAt), searchTextOf(report.vehicle), signedAt, summary, id],
  );
  for (const { number, subjectTitle: _, sectionTitle: __, ...file } of report.photos) {
    await query('DELETE FROM photos WHERE inspection_id = ? AND id = ?', [id, file.id]);
    await saveChanges(query, id, [
      { kind: 'photo', photo: { ...file, sequence: number, deleted: false } },
    ]);
  }
}

/** Gives a file a bare row. Opening the draft rebuilds the rest, and asks for it to be checked. */
async function reattachPhoto(
  { services: { files, hashes }, database, photoFiles }: InspectionSource,
  id: string,
  photoId: string,
): Promise<void> {
  const path = photoFiles.original(id, photoId);
  if (!idSchema.safeParse(photoId).success || !(await files.size(path))) return;
  const content = await files.read(path);
  await database.query(
    `INSERT INTO photos (inspection_id, id, subject, sha256, bytes, deleted, details)
     VALUES (?, ?, '', ?, ?, 0, '') ON CONFLICT DO NOTHING`,
    [id, photoId, await hashes.sha256(content), content.length],
  );
}

async function noteLostEntries(query: Query, id: string, lost: LostRow[]): Promise<void> {
  for (const { table, key } of lost) {
    if (table === 'entries') await saveChanges(query, id, [noteLoss(key[1] ?? '', 'unreadable')]);
  }
}

async function mendDraft(source: InspectionSource, id: string, lost: LostRow[]): Promise<Loss[]> {
  const { query } = source.database;
  const named = (kinds: Loss['kind'][]): Promise<Loss[]> =>
    nameLosses(
      source,
      kinds.map((kind) => ({ kind, inspectionId: id })),
    );
  const remains = await query(
    `SELECT 1 FROM entries WHERE inspection_id = ? UNION SELECT 1 FROM photos WHERE inspection_id = ?
     UNION SELECT 1 FROM frozen_templates WHERE inspection_id = ?`,
    [id, id, id],
  );
  if (remains.length === 0) {
    const losses = await named(['inspection']);
    await query('DELETE FROM inspections WHERE id = ?', [id]);
    return losses;
  }

  await noteLostEntries(query, id, lost);
  const signed = await query('SELECT 1 FROM inspections WHERE id = ? AND signed_at NOT NULL', [id]);
  const kinds = new Set<Loss['kind']>(signed.length > 0 ? ['recordLost'] : []);
  for (const {
    table,
    key: [, row = ''],
  } of lost) {
    if (table === 'photos') await reattachPhoto(source, id, row);
    if (table === 'signed_records') kinds.add('recordLost');
    if (table === 'inspections') kinds.add('date');
  }
  // Named while the list's summary still says which vehicle it was.
  const losses = await named([...kinds]);
  await query('UPDATE inspections SET signed_at = NULL, summary = NULL WHERE id = ?', [id]);
  await query('DELETE FROM addenda WHERE inspection_id = ?', [id]);
  const draft = await readInspection(source, id);
  if (draft?.status === 'draft') await writeSearchText(draft)(query);
  return losses;
}

/** Makes an inspection's surviving rows agree. A signed one needs no row but its record. */
export async function mendInspection(
  source: InspectionSource,
  id: string,
  lost: LostRow[],
): Promise<Loss[]> {
  const { query } = source.database;
  const lookups = lost
    .filter(({ table }) => table === 'addenda' || table === 'lookup_jobs')
    .map((): Loss => ({ kind: 'lookups', inspectionId: id }));
  const stored = await storedRecord(source, id);
  if (stored.state === 'none') return [...lookups, ...(await mendDraft(source, id, lost))];
  // A correction starts from these rows, and must know which of them are gone.
  await noteLostEntries(query, id, lost);
  if (stored.state === 'sound') await rebuildFromRecord(query, stored.signed.record);
  await query('UPDATE inspections SET signed_at = coalesce(signed_at, created_at) WHERE id = ?', [
    id,
  ]);
  return lookups;
}
