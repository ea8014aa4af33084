import { type Template, templateSchema } from '../domain/templates/template';
import { t } from '../i18n';
import type { Database } from './database';
import type { WriteQueue } from './writeQueue';

/** The user's own templates. The starting ones ship with the app and are never stored. */
export interface StoredTemplates {
  templates: Template[];
  /** Damaged rows, which stay until the user deletes them. */
  unreadableIds: string[];
}

export async function readTemplates({
  database,
}: {
  database: Database;
}): Promise<StoredTemplates> {
  const rows = await database.query<{ id: string; template: string }>(
    'SELECT id, template FROM templates',
  );
  const stored: StoredTemplates = { templates: [], unreadableIds: [] };
  for (const { id, template } of rows) {
    try {
      stored.templates.push(templateSchema.parse(JSON.parse(template)));
    } catch {
      stored.unreadableIds.push(id);
    }
  }
  return stored;
}

/** Null deletes it. Both share one place in the queue, so the later of them wins. */
export function writeTemplate(
  { queue }: { queue: WriteQueue },
  id: string,
  template: Template | null,
): void {
  const name = (): string =>
    template
      ? t('damage.rows.ownTemplate', { name: template.name })
      : t('damage.rows.deletedTemplate');
  queue.put(
    `template/${id}`,
    (query) =>
      template
        ? query(
            `INSERT INTO templates (id, template) VALUES (?, ?)
           ON CONFLICT DO UPDATE SET template = excluded.template`,
            [id, JSON.stringify(template)],
          )
        : query('DELETE FROM templates WHERE id = ?', [id]),
    { name },
  );
}
