import { noteLoss } from '../../domain/inspection/losses';
import { reportOf } from '../../domain/record/inspection';
import { findSubject } from '../../domain/report/subjects';
import { STRAY_SUBJECT } from '../../domain/topics/photos/photo';
import type { Storage } from '../storage';
import { recordPhoto } from './addPhoto';
import { originalPath } from './paths';
import type { PhotoNote } from './photoNotes';

/** Whether the photo has a row, or had one that was purged. */
async function wasRecorded(
  { database }: Storage,
  { inspectionId, id }: PhotoNote,
): Promise<boolean> {
  const found = await database.query(
    `SELECT 1 FROM photos WHERE inspection_id = ? AND id = ?
     UNION ALL SELECT 1 FROM trash WHERE path = ?`,
    [inspectionId, id, originalPath(inspectionId, id)],
  );
  return found.length > 0;
}

async function recover(storage: Storage, note: PhotoNote): Promise<void> {
  const { services, inspections, photoFiles, preferences } = storage;
  const { inspectionId, id } = note;
  photoFiles.notes.watch(note);
  const stranded =
    !!(await services.files.size(photoFiles.original(inspectionId, id))) &&
    !(await wasRecorded(storage, note));
  const draft = stranded ? await inspections.open(inspectionId) : null;
  if (draft?.status !== 'draft') return photoFiles.notes.drop(id);

  const report = reportOf(draft, preferences.getState().settings);
  if (note.deleted || findSubject(report, note.subject)) return recordPhoto(storage, note);
  // Its pin or one-off item was never saved either.
  await recordPhoto(storage, { ...note, subject: STRAY_SUBJECT });
  inspections.edit(inspectionId, () => [noteLoss(`photo:${id}`, 'rebuilt')]);
}

/** Gives a row to each photo that a kill, or failing writes, left without one. */
export async function recoverPhotos(storage: Storage): Promise<void> {
  const notes = await storage.photoFiles.notes.left();
  notes.sort((a, b) => a.sequence - b.sequence);
  // One that fails keeps its note for the next launch.
  for (const note of notes) await recover(storage, note).catch(() => undefined);
  await storage.queue.drain();
}
