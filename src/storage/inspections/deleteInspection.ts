import { failureKind } from '../../domain/basics/failures';
import { exportFolder, LIST_FOLDER } from '../exportFolders';
import { photoFolders } from '../photos/paths';
import type { Storage } from '../storage';
import { emptyTrash, moveToTrash } from '../trash';
import type { Write } from '../writeQueue';

// Dropping rows takes room too, so on a full disk the files go first. An empty file in this folder
// says that the inspection is deleted until the database can, and launch finishes the job.
const MARKS = 'deleting';

function dropRows(id: string): Write {
  return async (query) => {
    await query('DELETE FROM inspections WHERE id = ?', [id]);
    await moveToTrash(query, photoFolders(id));
  };
}

/** Frees no more than the mark needs, starting with the copies, which can be made again. */
async function markDeleted(storage: Storage, id: string): Promise<void> {
  const { services, folder, photoFiles } = storage;
  const mark = (): Promise<boolean> =>
    services.files.write(`${folder}/${MARKS}/${id}`, new Uint8Array()).then(
      () => true,
      () => false,
    );
  const [originals, copies] = photoFolders(id);
  const names = await services.files.list(`${folder}/${originals}`);
  for (const path of [copies, ...names.map((name) => `${originals}/${name}`)]) {
    await photoFiles.remove(path);
    if (await mark()) return;
  }
}

async function deleteFilesFirst(storage: Storage, id: string): Promise<null> {
  const { services, folder, photoFiles, queue } = storage;
  // What cannot be removed now is listed in the trash with the rows.
  for (const path of photoFolders(id)) await photoFiles.remove(path).catch(() => undefined);
  queue.put(`deletion/${id}`, dropRows(id), {
    onSaved: () => services.files.remove(`${folder}/${MARKS}/${id}`).catch(() => undefined),
  });
  return null;
}

export async function deleteInspection(storage: Storage, id: string): Promise<void> {
  await storage.inspections.replace(id, async () => {
    await storage.queue.drain();
    for (const path of [exportFolder(id), LIST_FOLDER]) await storage.services.files.remove(path);
    await storage.database.transaction(dropRows(id)).catch(async (error: unknown) => {
      if (failureKind(error) !== 'fullDisk') throw error;
      await markDeleted(storage, id);
      storage.queue.forget(`${id}/`);
      await deleteFilesFirst(storage, id);
    });
    storage.queue.forget(`${id}/`);
    return null;
  });
  await emptyTrash(storage);
  // Deleting is how people make room on a full disk, so whatever was stuck may fit now.
  await storage.queue.drain();
}

/** Finishes the deletions that a kill cut short on a full disk. */
export async function finishDeletions(storage: Storage): Promise<void> {
  for (const id of await storage.services.files.list(`${storage.folder}/${MARKS}`)) {
    await storage.inspections.replace(id, () => deleteFilesFirst(storage, id));
  }
  await storage.queue.drain();
}
