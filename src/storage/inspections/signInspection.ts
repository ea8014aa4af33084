import { timestamp } from '../../domain/basics/text/dates';
import { UserError } from '../../domain/basics/userError';
import { entryOrBlank } from '../../domain/inspection/entries';
import { uncheckedLosses } from '../../domain/inspection/losses';
import { readRecord, writeRecord } from '../../domain/record/signedRecord';
import { buildReport } from '../../domain/report/buildReport';
import { signingNeed } from '../../domain/report/readiness';
import { listLineOf } from '../../domain/report/listLine';
import type { Settings } from '../../domain/settings/settings';
import { nameChoiceOf } from '../../domain/topics/recalls/recallsEntry';
import type { DamagedPhoto } from '../photos/photoFiles';
import type { Storage } from '../storage';
import { emptyTrash, trashDeletedPhotos } from '../trash';
import { leaveChain, markReplaced } from './chains';
import { fingerprintOf } from './readInspection';

export class DamagedPhotosError extends UserError {
  constructor(readonly damaged: DamagedPhoto[]) {
    super('A photo is missing or altered.');
  }
}

export async function signInspection(
  storage: Storage,
  id: string,
  settings: Settings,
): Promise<void> {
  const { services, database, queue, photoFiles } = storage;
  await photoFiles.saved();
  await storage.inspections.replace(id, async () => {
    await queue.flush();
    // Read after the flush, which may have set a write aside.
    const draft = await storage.inspections.open(id);
    if (draft?.status !== 'draft') throw new UserError('Only a draft can be signed.');
    if (uncheckedLosses(draft).length > 0) {
      throw new UserError('Part of this draft could not be read or saved. Check it first.');
    }
    const report = buildReport(draft, settings);
    const need = signingNeed(report);
    if (need) throw new UserError(`The inspection is not ready to sign: it has no ${need}.`);

    const damaged: DamagedPhoto[] = [];
    for (const photo of report.photos) {
      const { damage } = await photoFiles.readOriginal(id, photo);
      if (damage) damaged.push({ photo, damage });
    }
    if (damaged.length > 0) throw new DamagedPhotosError(damaged);

    const signedAt = timestamp(services.clock.now());
    const recordJson = writeRecord(report, signedAt);
    // Reading it back proves that the record will open again, before it becomes the only truth.
    const record = readRecord(recordJson);
    const fingerprint = await fingerprintOf(services, recordJson);
    const replacesId = report.correction?.replacesId;
    await database.transaction(async (query) => {
      await trashDeletedPhotos(query, id);
      await query(
        'INSERT INTO signed_records (inspection_id, fingerprint, record) VALUES (?, ?, ?)',
        [id, fingerprint, recordJson],
      );
      await query('UPDATE inspections SET signed_at = ?, summary = ? WHERE id = ?', [
        signedAt,
        JSON.stringify(listLineOf(report)),
        id,
      ]);
      // A correction that has lost the name of its original replaces nothing.
      await (replacesId ? markReplaced(query, replacesId, signedAt) : leaveChain(query, id));
    });
    if (replacesId) storage.inspections.noteReplaced(replacesId, signedAt);
    // The record holds whatever was set aside.
    queue.forget(`${id}/`);
    const intact = { altered: false, replacedAt: null, addendum: {}, addendumLost: false };
    const nameChoice = nameChoiceOf(entryOrBlank(draft.entries, 'recalls'));
    return { status: 'signed', id, record, recordJson, fingerprint, nameChoice, ...intact };
  });
  await emptyTrash(storage);
}
