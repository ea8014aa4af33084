import { UserError } from '../../domain/basics/userError';
import { isChecklistBegun, onTemplate } from '../../domain/inspection/otherTemplate';
import type { Settings } from '../../domain/settings/settings';
import type { Template } from '../../domain/templates/template';
import type { Storage } from '../storage';
import { freezeTemplate, saveChanges } from './writeChange';

/** Keeps the VIN, lookups, details, facts, code scan and photos. */
export async function switchTemplate(
  { database, inspections, photoFiles, queue }: Storage,
  id: string,
  template: Template,
  settings: Settings,
): Promise<void> {
  await photoFiles.saved();
  await inspections.replace(id, async () => {
    await queue.flush();
    const draft = await inspections.open(id);
    if (draft?.status !== 'draft' || isChecklistBegun(draft)) {
      throw new UserError('The checklist is begun, so it stays as it is.');
    }
    const { moved, changes } = onTemplate(draft, template, settings);
    await database.transaction(async (query) => {
      await freezeTemplate(query, id, moved.template);
      await saveChanges(query, id, changes);
    });
    return moved;
  });
}
