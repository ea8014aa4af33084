import { timestamp } from '../../domain/basics/text/dates';
import { type Draft, startDraft } from '../../domain/inspection/draft';
import { entryOrBlank } from '../../domain/inspection/entries';
import { forSameClient } from '../../domain/inspection/otherVin';
import type { Settings } from '../../domain/settings/settings';
import type { Template } from '../../domain/templates/template';
import type { Identity } from '../../domain/topics/vehicle/vehicleEntries';
import type { Storage } from '../storage';
import { writeChange } from './writeChange';

/** Returns the new draft's id. */
export async function startInspection(
  { services, database, inspections }: Storage,
  template: Template,
  settings: Settings,
): Promise<string> {
  const now = services.clock.now();
  const id = services.hashes.newId();
  const draft = startDraft(id, timestamp(now), template, settings);
  const entry = entryOrBlank(draft.entries, 'details');
  const [, writeDetails] = writeChange(id, { kind: 'entry', key: 'details', entry });

  await inspections.replace(id, () =>
    database.transaction(async (query) => {
      await query('INSERT INTO inspections (id, created_at, created_ms) VALUES (?, ?, ?)', [
        id,
        draft.createdAt,
        now.getTime(),
      ]);
      await query('INSERT INTO frozen_templates (inspection_id, template) VALUES (?, ?)', [
        id,
        JSON.stringify(draft.template),
      ]);
      await writeDetails(query);
      return draft;
    }),
  );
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
