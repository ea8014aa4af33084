import { kindOf } from '../basics/subject';
import type { Settings } from '../settings/settings';
import type { Template } from '../templates/template';
import { traitsOf, type VehicleClass } from '../templates/vehicleClasses';
import { type Draft, startDraft } from './draft';
import { applyChanges, type Change, patchEntry } from './edits';
import { type EntryKey, entryOrBlank, findEntry } from './entries';

/** The kinds of entry and photo that belong to one checklist. The rest belong to the vehicle. */
const OF_THE_CHECKLIST = ['item', 'added', 'tire', 'brake', 'panel', 'pin'];

/** An answer that was taken back leaves a blank entry. */
export function isBlank(key: string, entry: unknown): boolean {
  if (['added', 'pin', 'correction', 'baseline'].includes(kindOf(key))) return false;
  return JSON.stringify(entry) === JSON.stringify(entryOrBlank({}, key as EntryKey));
}

export function isChecklistBegun({ entries, photos }: Draft): boolean {
  const ofTheChecklist = (key: string): boolean => OF_THE_CHECKLIST.includes(kindOf(key));
  return (
    Object.entries(entries).some(([key, entry]) => ofTheChecklist(key) && !isBlank(key, entry)) ||
    photos.some(({ subject, deleted }) => ofTheChecklist(subject) && !deleted)
  );
}

/** A classic or an import is one whatever its body and power. */
const CHOSEN_FOR_ITS_HISTORY: VehicleClass[] = ['classic', 'import'];

function fittingClass({ entries, template }: Draft): VehicleClass {
  const { kind, facts: lookup } = entryOrBlank(entries, 'decode');
  const { chosen } = entryOrBlank(entries, 'facts');
  const { vehicleClass: current } = template;
  if (kind === 'motorcycle' && !chosen.body) return 'motorcycle';
  const { body, power, drive } = {
    ...traitsOf(template).usual,
    ...(kind === 'pickup' && { body: kind }),
    ...lookup,
    ...chosen,
  };
  if (!body || CHOSEN_FOR_ITS_HISTORY.includes(current)) return current;
  const hasBed = body === 'pickup' || body === 'twoDoorPickup';
  const plugsIn = power === 'electric' || power === 'plugIn';
  // An electric pickup is at home on either list.
  if (plugsIn && (current === 'ev' || !hasBed)) return 'ev';
  // A minivan is built like a car, and a rear-drive van like a truck.
  if (hasBed || (body === 'van' && drive === 'rear')) return 'pickup';
  // Many are built on a truck's frame.
  return current === 'pickup' && (body === 'suv' || body === 'van') ? current : 'sedan';
}

/** The starting template to offer instead, while changing costs nothing. */
export function betterTemplate(draft: Draft, starting: Template[]): Template | null {
  const fitting = fittingClass(draft);
  const { builtIn, vehicleClass } = draft.template;
  if (findEntry(draft.entries, 'correction')) return null;
  if (!builtIn || fitting === vehicleClass || isChecklistBegun(draft)) return null;
  return starting.find((template) => template.vehicleClass === fitting) ?? null;
}

/** The same inspection on another template, and the rows that change with it. */
export function onTemplate(
  draft: Draft,
  template: Template,
  settings: Settings,
): { moved: Draft; changes: Change[] } {
  const fresh = startDraft(draft.id, draft.createdAt, template, settings);
  const { odometerUnit, treadUnit } = entryOrBlank(fresh.entries, 'details');
  const changes = patchEntry('details', ({ odometer }) => ({
    treadUnit,
    ...(odometer === null && { odometerUnit }),
  }))(draft);
  return { moved: { ...applyChanges(draft, changes), template: fresh.template }, changes };
}
