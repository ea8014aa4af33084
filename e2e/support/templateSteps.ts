import { fitTemplate } from '../../src/domain/templates/fitTemplate';
import { section, startingTemplate } from '../../src/domain/templates/starting/assemble';
import { sedan } from '../../src/domain/templates/starting/sedan';
import type { Template } from '../../src/domain/templates/template';
import { type Inspector, startsWith } from './inspector';

export function openTab(app: Inspector, name: string) {
  return app.page.getByRole('tab', { name }).click();
}

/** Opens a template, a section, an item or a group of fields, then the next inside it. */
export async function openRows(app: Inspector, ...titles: string[]) {
  for (const title of titles) await app.tap(startsWith(title));
}

export async function storedTemplates(app: Inspector): Promise<Template[]> {
  const rows = await app.sql('SELECT template FROM templates');
  return rows.map(({ template }) => JSON.parse(template));
}

export async function storedSection(app: Inspector, title: string) {
  const [template] = await storedTemplates(app);
  return template!.sections.find((section) => section.title === title)!;
}

export async function fillFields(app: Inspector, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
}

/** Writes the row behind the app's back, then relaunches. */
export async function storeTemplateRow(app: Inspector, id: string, json: string) {
  await app.page.evaluate(
    (row) => treadmark.storage.database.query('INSERT INTO templates VALUES (?, ?)', row),
    [id, json],
  );
  await app.relaunch();
  await app.heading('Inspections').waitFor();
}

/** Stores "Long list", whose one section, "Everything", holds "Item 1" and so on. */
export function storeLongList(app: Inspector, length: number) {
  const models = fitTemplate(sedan).sections.flatMap(({ items }) => items);
  const items = Array.from({ length }, (_, index) => ({
    ...models[index % models.length]!,
    id: `item-${index}`,
    label: `Item ${index + 1}`,
  }));
  const template = startingTemplate('sedan', 'Long list', [
    section('Everything', 'list', 1, items),
  ]);
  return storeTemplateRow(app, 'long', JSON.stringify({ ...template, id: 'long', builtIn: false }));
}
