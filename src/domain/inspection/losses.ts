import { idOf, kindOf, type Subject, subjectSchema } from '../basics/subject';
import type { Draft } from './draft';
import type { Change, Edit } from './edits';
import { entriesOfKind, type Entry } from './entries';

/** A row of a draft that was set aside: an entry's key, `photo:<id>` or `template`. */
export interface Loss {
  row: string;
  cause: Entry<`lost:${string}`>['cause'];
  /** What it was about, where that is known. */
  subject: Subject | null;
}

/** Digits still on the number pad are no answer yet, and the app's own bookkeeping never is. */
export function holdsWork(row: string): boolean {
  return !['pending', 'lost', 'job'].includes(kindOf(row));
}

/** `text` is what the row held, which is kept for as long as the inspection. */
export function noteLoss(row: string, cause: Loss['cause'], text = ''): Change {
  return { kind: 'entry', key: `lost:${row}`, entry: { cause, text, checked: !holdsWork(row) } };
}

export function subjectOfRow({ photos }: Draft, row: string): Subject | null {
  if (kindOf(row) === 'photo') return photos.find(({ id }) => id === idOf(row))?.subject ?? null;
  return subjectSchema.safeParse(row.replace(/^added:/, 'item:')).data ?? null;
}

/** Answering again does not end one: a bulk Pass would hide a lost Fail. */
export function uncheckedLosses(draft: Draft): Loss[] {
  return entriesOfKind(draft.entries, 'lost')
    .filter(([, { checked }]) => !checked)
    .map(([row, { cause }]) => ({ row, cause, subject: subjectOfRow(draft, row) }));
}

export const acceptLosses: Edit = ({ entries }) =>
  entriesOfKind(entries, 'lost')
    .filter(([, { checked }]) => !checked)
    .map(([row, loss]) => ({
      kind: 'entry',
      key: `lost:${row}`,
      entry: { ...loss, checked: true },
    }));
