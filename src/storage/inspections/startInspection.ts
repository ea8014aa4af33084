import { timestamp } from '../../domain/basics/text/dates';
import { type Draft, startDraft } from '../../domain/inspection/draft';
import type { Change } from '../../domain/inspection/edits';
import type { EntryKey } from '../../domain/inspection/entries';
import { forSameClient } from '../../domain/inspection/otherVin';
import type { Settings } from '../../domain/settings/settings';
import type { Template } from '../../domain/templates/template';
import type { Identity } from '../../domain/topics/vehicle/vehicleEntries';
import type { Query } from '../../services/database';
import type { Storage } from '../storage';
import { freezeTemplate, saveChanges } from './writeChange';

/** Writes every row of a draft that has none yet. */
export async function insertDraft(
  query: Query,
  draft: Draft,
  createdMs = Date.parse(draft.createdAt),
): Promise<void> {
  const { id, createdAt, template, entries, photos } = draft;
  await query('INSERT INTO inspections (id, created_at, created_ms) VALUES (?, ?, ?)', [
    id,
    createdAt,
    createdMs,
  ]);
  await freezeTemplate(query, id, template);
  const rows = [
    ...(Object.keys(entries) as EntryKey[]).map((key): Change => ({
      kind: 'entry',
      key,
      entry: entries[key] ?? null,
    })),
    ...photos.map((photo): Change => ({ kind: 'photo', photo })),
  ];
  await saveChanges(query, id, rows);
}

/** Returns the new draft's id. */
export async function startInspection(
  { services, database, inspections }: Storage,
  template: Template,
  settings: Settings,
): Promise<string> {
  const id = services.hashes.newId();
  const now = services.clock.now();
  const draft = startDraft(id, timestamp(now), template, settings);
  await inspections.replace(id, async () => {
    await database.transaction((query) => insertDraft(query, draft, now.getTime()));
    return draft;
  });
  return id;
}

export interface AnotherVehicle {
  beside: Draft;
  identity: Identity;
}

/** A new draft for the same client, on the same list. Returns its id. */
export async function startAnotherVehicle(
  storage: Storage,
  { beside, identity }: AnotherVehicle,
  settings: Settings,
): Promise<string> {
  const id = await startInspection(storage, beside.template, settings);
  storage.inspections.edit(id, forSameClient(beside, identity));
  return id;
}
