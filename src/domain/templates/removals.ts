import { restoreRules } from './mendRules';
import { addSurveys } from './surveys';
import { inOrder, type Template } from './template';
import { editSections, type TemplateEdit } from './templateEdits';

export function removeSection(sectionId: string): TemplateEdit {
  return editSections((sections) => sections.filter(({ id }) => id !== sectionId));
}

export function removeItems(goes: (itemId: string) => boolean): TemplateEdit {
  return editSections((sections) =>
    sections.map((section) => {
      const items = section.items.filter(({ id }) => !goes(id));
      return items.length === section.items.length
        ? section
        : { ...section, items: inOrder(items) };
    }),
  );
}

/** Also drops the sections that it empties, except those whose role still gives a weight. */
export function trimTemplate(goes: (itemId: string) => boolean): TemplateEdit {
  const dropEmptied = editSections((sections) =>
    sections.filter(
      ({ role, items }) => role || items.length === 0 || items.some(({ id }) => !goes(id)),
    ),
  );
  return (template) => removeItems(goes)(dropEmptied(template));
}

function putBack<Entry extends { id: string }>(
  before: Entry[],
  after: Entry[],
  now: Entry[],
): Entry[] {
  const stayed = new Set(after.map(({ id }) => id));
  const list = [...now];
  before.forEach((entry, index) => {
    if (!stayed.has(entry.id)) list.splice(index, 0, entry);
  });
  return list;
}

/** Puts back what went between `before` and `after`, and keeps every edit made since. */
export function undoRemoval(before: Template, after: Template): TemplateEdit {
  const refill = editSections((sections) => {
    const refilled = sections.map((section) => {
      const [had, left] = [before, after].map((template) =>
        template.sections.find(({ id }) => id === section.id),
      );
      if (!had || !left) return section;
      return { ...section, items: inOrder(putBack(had.items, left.items, section.items)) };
    });
    const heldRoles = new Set(sections.map(({ role }) => role));
    const returning = before.sections.map((section) =>
      heldRoles.has(section.role) ? { ...section, role: null } : section,
    );
    return putBack(returning, after.sections, refilled);
  });
  const resume = addSurveys(before.surveys.filter((survey) => !after.surveys.includes(survey)));
  return (template) => resume(restoreRules(before, after, refill(template)));
}
