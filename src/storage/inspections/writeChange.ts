import { foldForSearch } from '../../domain/basics/text/search';
import type { Change } from '../../domain/inspection/edits';
import type { Entry, EntryKey } from '../../domain/inspection/entries';
import type { Template } from '../../domain/templates/template';
import type { Photo } from '../../domain/topics/photos/photo';
import type { Addendum } from '../../domain/topics/recalls/recallsEntry';
import type { Query } from '../../services/database';
import { writeLookupJob } from '../lookupJobs';
import type { Write } from '../writeQueue';

function writeEntry(inspectionId: string, key: EntryKey, entry: Entry | null): Write {
  return (query) =>
    entry
      ? query(
          `INSERT INTO entries (inspection_id, key, entry) VALUES (?, ?, ?)
           ON CONFLICT DO UPDATE SET entry = excluded.entry`,
          [inspectionId, key, JSON.stringify(entry)],
        )
      : query('DELETE FROM entries WHERE inspection_id = ? AND key = ?', [inspectionId, key]);
}

function writePhoto(inspectionId: string, photo: Photo): Write {
  const { id, subject, sha256, bytes, deleted, ...details } = photo;
  return (query) =>
    query(
      `INSERT INTO photos (inspection_id, id, subject, sha256, bytes, deleted, details)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE
       SET subject = excluded.subject, deleted = excluded.deleted, details = excluded.details`,
      [inspectionId, id, subject, sha256, bytes, Number(deleted), JSON.stringify(details)],
    );
}

function writeAddendum(inspectionId: string, addendum: Addendum): Write {
  const { year, make, model } = addendum.decode?.fields ?? {};
  const searchText = foldForSearch([year, make, model].join(' '));
  return (query) =>
    query(
      `INSERT INTO addenda (inspection_id, search_text, addendum) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET search_text = excluded.search_text, addendum = excluded.addendum`,
      [inspectionId, searchText, JSON.stringify(addendum)],
    );
}

/** The row that a change touches within its inspection, and the write that saves it. */
export function writeChange(inspectionId: string, change: Change): [row: string, write: Write] {
  switch (change.kind) {
    case 'entry':
      return [change.key, writeEntry(inspectionId, change.key, change.entry)];
    case 'photo':
      return [`photo:${change.photo.id}`, writePhoto(inspectionId, change.photo)];
    case 'addendum':
      return ['addendum', writeAddendum(inspectionId, change.addendum)];
    case 'job':
      return [`job:${change.type}`, writeLookupJob(inspectionId, change)];
  }
}

/** Past the queue, for work that has a transaction of its own. */
export async function saveChanges(query: Query, id: string, changes: Change[]): Promise<void> {
  for (const [, write] of changes.map((change) => writeChange(id, change))) await write(query);
}

export async function freezeTemplate(query: Query, id: string, template: Template): Promise<void> {
  await query(
    `INSERT INTO frozen_templates (inspection_id, template) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET template = excluded.template`,
    [id, JSON.stringify(template)],
  );
}
