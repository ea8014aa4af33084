import { TREAD_POINTS } from '../basics/tread';
import { traitsOf } from '../templates/vehicleClasses';
import type { Draft } from './draft';
import { type Edit, patchEntry, removeSubject, together } from './edits';
import { entryOrBlank } from './entries';

const INNER_TIRES = ['tire:lr-inner', 'tire:rr-inner'] as const;

/** How much the inner rear tires hold. A DOT date counts as a reading. */
export type InnerTireRecords = Record<'readings' | 'notes' | 'photos', number>;

/** Null when nothing is recorded on either. */
export function innerTireRecords({ entries, photos }: Draft): InnerTireRecords | null {
  const records = { readings: 0, notes: 0, photos: 0 };
  for (const subject of INNER_TIRES) {
    const tire = entryOrBlank(entries, subject);
    records.readings += TREAD_POINTS.filter((point) => tire[point]).length + (tire.dot ? 1 : 0);
    records.notes += tire.note.trim() ? 1 : 0;
    records.photos += photos.filter((photo) => photo.subject === subject && !photo.deleted).length;
  }
  return records.readings + records.notes + records.photos > 0 ? records : null;
}

/** Inner tires that hold anything stay in the report, such as after Undo brings a photo back. */
export function hasDualRear(draft: Draft): boolean {
  return (
    !!traitsOf(draft.template).dualTires &&
    (entryOrBlank(draft.entries, 'details').dualRear || innerTireRecords(draft) !== null)
  );
}

/** Going back to single tires deletes what the inner ones hold, so ask first if they hold anything. */
export function setDualRear(dualRear: boolean): Edit {
  const removals = dualRear ? [] : INNER_TIRES.map(removeSubject);
  return together([patchEntry('details', { dualRear }), ...removals]);
}
