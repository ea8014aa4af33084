import { UserError } from '../../domain/basics/userError';
import type { Draft } from '../../domain/inspection/draft';
import { unfinishedLookups } from '../../domain/inspection/lookupChanges';
import { correctionDraft } from '../../domain/record/correctionDraft';
import { t } from '../../i18n';
import { photoFolders } from '../photos/paths';
import type { Progress } from '../progress';
import type { Storage } from '../storage';
import { emptyTrash, moveToTrash } from '../trash';
import { joinChain, readSuccessors } from './chains';
import { writeSearchText } from './listing';
import { readDraft } from './readDraft';
import { insertDraft } from './startInspection';
import { saveChanges } from './writeChange';

export interface StartedCorrection {
  id: string;
  /** Photos whose files were already missing or altered. Signing will ask for them. */
  damagedPhotos: number;
}

/** Returns how many were damaged. Those keep their rows, so that none goes without a word. */
async function copyPhotos(
  { services, photoFiles }: Storage,
  fromId: string,
  { id, photos }: Draft,
  progress: Progress,
): Promise<number> {
  let damaged = 0;
  for (const [index, photo] of photos.entries()) {
    const { bytes, damage } = await photoFiles.readOriginal(fromId, photo);
    if (bytes) await services.files.write(photoFiles.original(id, photo.id), bytes);
    if (damage) damaged++;
    await progress((index + 1) / photos.length);
  }
  return damaged;
}

/** Copies a signed report into a new draft. One that already has a correction leads to that. */
export async function startCorrection(
  storage: Storage,
  replacesId: string,
  reason: string,
  progress: Progress,
): Promise<StartedCorrection> {
  const { services, database, inspections, queue } = storage;
  const id = services.hashes.newId();
  const [folder] = photoFolders(id);
  const started = { id, damagedPhotos: 0 };

  async function copy(): Promise<Draft | null> {
    await queue.flush();
    const [newest] = await readSuccessors(database.query, replacesId);
    if (newest) {
      started.id = newest.id;
      return null;
    }
    const original = await inspections.open(replacesId);
    if (original?.status !== 'signed') throw new UserError(t('corrections.notSigned'));
    if (original.altered) throw new UserError(t('corrections.altered'));
    const locked = await readDraft(storage, replacesId, original.record.report.createdAt);
    const draft = correctionDraft(original, locked, { id, reason });

    // The files count as trash until their rows exist, so the launch after a kill removes them.
    await moveToTrash(database.query, [folder]);
    started.damagedPhotos = await copyPhotos(storage, replacesId, draft, progress);
    await database.transaction(async (query) => {
      const [listed] = await query<{ ms: number }>(
        'SELECT created_ms AS ms FROM inspections WHERE id = ?',
        [replacesId],
      );
      await insertDraft(query, draft, listed?.ms);
      await writeSearchText(draft)(query);
      await saveChanges(query, id, unfinishedLookups(draft));
      await joinChain(query, { id, replacesId });
      await query('DELETE FROM trash WHERE path = ?', [folder]);
    });
    return draft;
  }

  await progress(0);
  await inspections.replace(id, copy).catch(async (error: unknown) => {
    await emptyTrash(storage);
    throw error;
  });
  // The jobs are saved already. This tells the running queue of them.
  inspections.edit(id, unfinishedLookups);
  return started;
}
