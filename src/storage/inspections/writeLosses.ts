import { idOf, kindOf } from '../../domain/basics/subject';
import type { Draft } from '../../domain/inspection/draft';
import type { Change } from '../../domain/inspection/edits';
import type { EntryKey } from '../../domain/inspection/entries';
import { uncheckedLosses } from '../../domain/inspection/losses';
import type { Query } from '../../services/database';
import { writeChange } from './writeChange';

/** Stores each damaged row's text in its loss, and only then puts the row as the draft has it. */
export async function writeLosses(query: Query, draft: Draft): Promise<void> {
  const write = (change: Change): Promise<unknown> => writeChange(draft.id, change)[1](query);
  const writeEntry = (key: EntryKey): Promise<unknown> =>
    write({ kind: 'entry', key, entry: draft.entries[key] ?? null });

  for (const { row } of uncheckedLosses(draft)) {
    await writeEntry(`lost:${row}`);
    if (row === 'template') {
      await query(
        `INSERT INTO frozen_templates (inspection_id, template) VALUES (?, ?)
         ON CONFLICT DO UPDATE SET template = excluded.template`,
        [draft.id, JSON.stringify(draft.template)],
      );
    } else if (kindOf(row) === 'photo') {
      const photo = draft.photos.find(({ id }) => id === idOf(row));
      if (photo) await write({ kind: 'photo', photo });
    } else {
      await writeEntry(row as EntryKey);
    }
  }
}
