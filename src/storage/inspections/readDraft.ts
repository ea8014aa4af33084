import { readJson } from '../../domain/basics/storedJson';
import { idOf, kindOf } from '../../domain/basics/subject';
import type { Draft } from '../../domain/inspection/draft';
import { applyChanges, type Change } from '../../domain/inspection/edits';
import { type EntryKey, parseEntry } from '../../domain/inspection/entries';
import { noteLoss } from '../../domain/inspection/losses';
import { rebuildTemplate, subjectsOfTemplate } from '../../domain/templates/rebuildTemplate';
import { startingTemplates } from '../../domain/templates/starting';
import { type Template, templateSchema } from '../../domain/templates/template';
import type { StorageServices } from '../../services';
import { ifDamaged, readOwnRows } from '../damagedRows';
import type { Database } from '../database';
import type { PhotoFiles } from '../photos/photoFiles';
import { readPhotos } from '../photos/readPhotos';
import type { Preferences } from '../preferences';
import { readTemplates } from '../templates';

/** The parts of Storage that an inspection is read from. */
export interface InspectionSource {
  services: StorageServices;
  database: Database;
  photoFiles: PhotoFiles;
  preferences: Preferences;
}

type EntryRow = { key: EntryKey; entry: string };
type TemplateRow = Record<'inspection_id' | 'template', string>;

function readEntry(key: EntryKey, text = ''): Change {
  try {
    return { kind: 'entry', key, entry: parseEntry(key, JSON.parse(text)) };
  } catch {
    return noteLoss(String(key), 'unreadable', String(text));
  }
}

async function readTemplate(
  source: InspectionSource,
  id: string,
  keys: string[],
): Promise<[Template, losses: Change[]]> {
  const { query } = source.database;
  const key = 'inspection_id';
  const [row] = await readOwnRows<TemplateRow, typeof key>(query, 'frozen_templates', key, id);
  const text = String(row?.template ?? '');
  const frozen = readJson(templateSchema, text);
  if (frozen) return [frozen, []];

  const own = await readTemplates(source).catch(ifDamaged(() => ({ templates: [] })));
  const { units } = source.preferences.getState().settings;
  const template = rebuildTemplate(text, keys, [...startingTemplates, ...own.templates], units);
  const asked = subjectsOfTemplate(template);
  const homeless = keys.filter(
    (one) => kindOf(one) === 'item' && !asked.includes(one) && !keys.includes(`added:${idOf(one)}`),
  );
  const losses = homeless.map((one) => noteLoss(one, 'unreadable'));
  return [template, [noteLoss('template', 'rebuilt', text), ...losses]];
}

/** A row that cannot be read costs only itself, and is noted in the draft as a loss. */
export async function readDraft(
  source: InspectionSource,
  id: string,
  createdAt: string,
): Promise<Draft> {
  const rows = await readOwnRows<EntryRow, 'key'>(source.database.query, 'entries', 'key', id);
  const keys = rows.map(({ key }) => String(key));
  const [template, templateLosses] = await readTemplate(source, id, keys);
  const [photos, photoLosses] = await readPhotos(source, id, createdAt);
  // Earlier losses go first, so that a row that is damaged again is named again.
  const earlierLosses = rows.filter(({ key }) => kindOf(String(key)) === 'lost');
  const others = rows.filter((row) => !earlierLosses.includes(row));
  return applyChanges({ status: 'draft', id, createdAt, template, entries: {}, photos }, [
    ...[...earlierLosses, ...others].map(({ key, entry }) => readEntry(key, entry)),
    ...templateLosses,
    ...photoLosses,
  ]);
}
