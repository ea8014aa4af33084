import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { subjectSchema } from '../domain/basics/subject';
import { settingsSchema } from '../domain/settings/settings';
import type { Database } from './database';
import type { WriteQueue } from './writeQueue';

const preferencesSchema = z.object({
  settings: settingsSchema.prefault({}),
  lastBackup: z.object({ at: z.string(), bytes: z.number() }).nullable().default(null),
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

export async function openPreferences(database: Database, queue: WriteQueue): Promise<Preferences> {
  const rows = await database.query<{ name: string; value: string }>(
    'SELECT name, value FROM preferences',
  );
  const stored = Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  const preferences = createStore(() => preferencesSchema.parse(stored));

  preferences.subscribe((values, before) => {
    for (const name of preferencesSchema.keyof().options) {
      if (values[name] === before[name]) continue;
      queue.put(`preference/${name}`, (query) =>
        query(
          `INSERT INTO preferences (name, value) VALUES (?, ?)
           ON CONFLICT DO UPDATE SET value = excluded.value`,
          [name, JSON.stringify(values[name])],
        ),
      );
    }
  });
  return preferences;
}
