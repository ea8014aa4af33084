import { SIZE_LIMITS } from '../basics/sizeLimits';
import { copyItems, mendRules } from './mendRules';
import { inOrder, type Template, type TemplateItem, type TemplateSection } from './template';

export type TemplateEdit = (template: Template) => Template;

interface Listed {
  id: string;
}

export function editSections(
  change: (sections: TemplateSection[]) => TemplateSection[],
): TemplateEdit {
  return (template) =>
    mendRules(template, { ...template, sections: inOrder(change(template.sections)) });
}

function editItems(
  sectionId: string,
  change: (items: TemplateItem[]) => TemplateItem[],
): TemplateEdit {
  return editSections((sections) =>
    sections.map((section) =>
      section.id === sectionId ? { ...section, items: inOrder(change(section.items)) } : section,
    ),
  );
}

/** At the end, when there is no entry to follow. */
function inserted<Entry extends Listed>(
  list: Entry[],
  entry: Entry,
  afterId: string | null,
): Entry[] {
  const at = list.findIndex(({ id }) => id === afterId) + 1 || list.length;
  return [...list.slice(0, at), entry, ...list.slice(at)];
}

function moved<Entry extends Listed>(list: Entry[], movedId: string, by: 1 | -1): Entry[] {
  const from = list.findIndex(({ id }) => id === movedId);
  const [entry, neighbour] = [list[from], list[from + by]];
  if (!entry || !neighbour) return list;
  return list.map((other) => (other === entry ? neighbour : other === neighbour ? entry : other));
}

/** "Tires (copy)", then "Tires (copy 2)", cut to fit the limit on a label. */
export function copyName(name: string, taken: string[]): string {
  const stem = name.replace(/ \(copy( \d+)?\)$/, '');
  const used = new Set(taken);
  for (let number = 1; ; number++) {
    const ending = number === 1 ? ' (copy)' : ` (copy ${number})`;
    const copy = stem.slice(0, SIZE_LIMITS.labelCharacters - ending.length) + ending;
    if (!used.has(copy)) return copy;
  }
}

export function addSection(id: string, title: string): TemplateEdit {
  return editSections((sections) => [
    ...sections,
    { id, title, weight: 1, order: 0, role: null, icon: 'list', caution: '', items: [] },
  ]);
}

export type SectionPatch = Partial<Pick<TemplateSection, 'title' | 'weight' | 'role' | 'caution'>>;

/** The user's own title holds for every vehicle. */
function titled(section: TemplateSection, title = section.title): TemplateSection {
  return title === section.title ? section : { ...section, title, titleIfElectric: undefined };
}

/** A role given to this section is taken from the one that held it. */
export function patchSection(sectionId: string, patch: SectionPatch): TemplateEdit {
  return editSections((sections) =>
    sections.map((section) => {
      if (section.id === sectionId) return { ...titled(section, patch.title), ...patch };
      return patch.role && section.role === patch.role ? { ...section, role: null } : section;
    }),
  );
}

export function moveSection(sectionId: string, by: 1 | -1): TemplateEdit {
  return editSections((sections) => moved(sections, sectionId, by));
}

/** Answers are filed by item id, so every item of the copy gets its own. The role stays behind. */
export function duplicateSection(section: TemplateSection, newId: () => string): TemplateEdit {
  return editSections((sections) => {
    const title = copyName(
      section.title,
      sections.map((other) => other.title),
    );
    const items = copyItems(section.items, newId);
    return inserted(
      sections,
      { ...titled(section, title), id: newId(), role: null, items },
      section.id,
    );
  });
}

export function addItem(
  sectionId: string,
  item: TemplateItem,
  afterId: string | null,
): TemplateEdit {
  return editItems(sectionId, (items) => inserted(items, item, afterId));
}

export type ItemPatch = Partial<Omit<TemplateItem, 'id' | 'order'>>;

export function patchItem(sectionId: string, itemId: string, patch: ItemPatch): TemplateEdit {
  // What was known of the old label says nothing of a new one.
  const patched = (item: TemplateItem): TemplateItem => ({
    ...item,
    ...patch,
    ...((patch.label ?? item.label) !== item.label && {
      namesThing: false,
      searchTerms: [],
      oftenAbsent: false,
      variantOf: null,
    }),
  });
  return editItems(sectionId, (items) =>
    items.map((item) => (item.id === itemId ? patched(item) : item)),
  );
}

export function moveItem(sectionId: string, itemId: string, by: 1 | -1): TemplateEdit {
  return editItems(sectionId, (items) => moved(items, itemId, by));
}

export function duplicateItem(sectionId: string, item: TemplateItem, id: string): TemplateEdit {
  return editItems(sectionId, (items) => {
    const label = copyName(
      item.label,
      items.map((other) => other.label),
    );
    return inserted(items, { ...item, id, label }, item.id);
  });
}
