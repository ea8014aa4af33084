import { type Template, templateSchema } from '../domain/templates/template';
import type { Storage } from './storage';

/** The user's own templates. The starting ones ship with the app and are never stored. */
export async function readTemplates({ database }: Storage): Promise<Template[]> {
  const rows = await database.query<{ template: string }>('SELECT template FROM templates');
  return rows.map(({ template }) => templateSchema.parse(JSON.parse(template)));
}

/** Null deletes it. Both share one place in the queue, so the later of them wins. */
export function writeTemplate({ queue }: Storage, id: string, template: Template | null): void {
  queue.put(`template/${id}`, (query) =>
    template
      ? query(
          `INSERT INTO templates (id, template) VALUES (?, ?)
           ON CONFLICT DO UPDATE SET template = excluded.template`,
          [id, JSON.stringify(template)],
        )
      : query('DELETE FROM templates WHERE id = ?', [id]),
  );
}
