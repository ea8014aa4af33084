import { idOf, kindOf } from '../../domain/basics/subject';
import type { Draft } from '../../domain/inspection/draft';
import type { EntryKey } from '../../domain/inspection/entries';
import { uncheckedLosses } from '../../domain/inspection/losses';
import type { Query } from '../../services/database';
import { freezeTemplate, saveChanges } from './writeChange';

/** Stores each damaged row's text in its loss, and only then puts the row as the draft has it. */
export async function writeLosses(query: Query, draft: Draft): Promise<void> {
  const writeEntry = (key: EntryKey): Promise<void> =>
    saveChanges(query, draft.id, [{ kind: 'entry', key, entry: draft.entries[key] ?? null }]);

  for (const { row } of uncheckedLosses(draft)) {
    await writeEntry(`lost:${row}`);
    if (row === 'template') {
      await freezeTemplate(query, draft.id, draft.template);
    } else if (kindOf(row) === 'photo') {
      const photo = draft.photos.find(({ id }) => id === idOf(row));
      if (photo) await saveChanges(query, draft.id, [{ kind: 'photo', photo }]);
    } else {
      await writeEntry(row as EntryKey);
    }
  }
}
