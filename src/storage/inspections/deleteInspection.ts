import { exportFolder } from '../exportFolders';
import { photoFolders } from '../photos/paths';
import type { Storage } from '../storage';
import { emptyTrash, moveToTrash } from '../trash';

export async function deleteInspection(storage: Storage, id: string): Promise<void> {
  await storage.inspections.replace(id, async () => {
    await storage.queue.drain();
    await storage.services.files.remove(exportFolder(id));
    await storage.database.transaction(async (query) => {
      await query('DELETE FROM inspections WHERE id = ?', [id]);
      await moveToTrash(query, photoFolders(id));
    });
    storage.queue.forget(`${id}/`);
    return null;
  });
  await emptyTrash(storage);
  // Deleting is how people make room on a full disk, so whatever was stuck may fit now.
  await storage.queue.drain();
}
