import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJson, soundFields } from '../domain/basics/storedJson';
import { subjectSchema } from '../domain/basics/subject';
import { settingsSchema } from '../domain/settings/settings';
import { t } from '../i18n';
import { ifDamaged } from './damagedRows';
import type { Database } from './database';
import type { WriteQueue } from './writeQueue';

const preferencesSchema = z.object({
  settings: settingsSchema.prefault({}),
  lastBackup: z.object({ at: z.string(), bytes: z.number() }).nullable().catch(null),
  /** The screens that were open, so that the app reopens where the inspector stopped. */
  openScreens: z
    .array(z.object({ name: z.string(), params: z.looseObject({ inspectionId: z.string() }) }))
    .catch([]),
  /** Android may kill the app while its photo picker is up, and return the photos at launch. */
  pickingFor: z.object({ inspectionId: z.string(), subject: subjectSchema }).nullable().catch(null),
});
export type PreferenceValues = z.infer<typeof preferencesSchema>;

/** Small values that are read at launch and held in memory. Setting one saves it. */
export type Preferences = StoreApi<PreferenceValues>;

/** A damaged value gives way to its default. Its row stays until the value is next set. */
async function readPreferences({ query }: Database): Promise<PreferenceValues> {
  const rows = await query<{ name: string; value: string }>(
    'SELECT name, value FROM preferences',
  ).catch(ifDamaged(() => []));
  const stored = rows.map(({ name, value }) => [
    name,
    name === 'settings' ? soundFields(settingsSchema, value) : readJson(z.unknown(), value),
  ]);
  return preferencesSchema.parse(Object.fromEntries(stored));
}

export async function openPreferences(database: Database, queue: WriteQueue): Promise<Preferences> {
  const stored = await readPreferences(database);
  const preferences = createStore(() => stored);

  const names = preferencesSchema.keyof().options;
  preferences.subscribe((values, before) => {
    for (const name of names) {
      if (values[name] === before[name]) continue;
      queue.put(
        `preference/${name}`,
        (query) =>
          query(
            `INSERT INTO preferences (name, value) VALUES (?, ?)
           ON CONFLICT DO UPDATE SET value = excluded.value`,
            [name, JSON.stringify(values[name])],
          ),
        name === 'settings' ? { name: () => t('damage.rows.settings') } : {},
      );
    }
  });
  return preferences;
}
