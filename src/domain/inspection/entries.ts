import { z } from 'zod';
import { brakeEntrySchema } from '../brakes/brakeEntry';
import { scanSchema } from '../codes/scan';
import { addedItemSchema, itemEntrySchema } from '../items/itemEntry';
import { decodeSchema, recallsSchema } from '../lookups/lookupEntries';
import { panelEntrySchema } from '../paint/panels';
import { pinEntrySchema } from '../pins/pinEntry';
import { signoffSchema } from '../signing/signoff';
import { tireEntrySchema } from '../tires/tireEntry';
import { detailsSchema, identitySchema } from '../vehicle/vehicleEntries';
import { type FindingSubject, idOf, type KindOf, kindOf } from './subject';

const ENTRY_SCHEMAS = {
  identity: identitySchema,
  details: detailsSchema,
  decode: decodeSchema,
  recalls: recallsSchema,
  scan: scanSchema,
  signoff: signoffSchema,
  item: itemEntrySchema,
  added: addedItemSchema,
  tire: tireEntrySchema,
  brake: brakeEntrySchema,
  panel: panelEntrySchema,
  pin: pinEntrySchema,
  /** Digits on the number pad that do not count yet. */
  pending: z.object({ text: z.string().default('') }),
};
type EntryKind = keyof typeof ENTRY_SCHEMAS;
type EntryOfKind<Kind> = Kind extends EntryKind ? z.infer<(typeof ENTRY_SCHEMAS)[Kind]> : never;

/** An entry is the unit of saving: one key, one row, one write. */
export type EntryKey =
  | FindingSubject
  | `${'added' | 'pending'}:${string}`
  | 'identity'
  | 'details'
  | 'decode'
  | 'recalls'
  | 'scan'
  | 'signoff';
export type Entry<Key extends EntryKey = EntryKey> = EntryOfKind<KindOf<Key>>;
export type Entries = Readonly<Partial<Record<string, Entry>>>;

export function parseEntry(key: string, value: unknown): Entry {
  return ENTRY_SCHEMAS[kindOf(key) as EntryKind].parse(value);
}

export function findEntry<Key extends EntryKey>(
  entries: Entries,
  key: Key,
): Entry<Key> | undefined {
  return entries[key] as Entry<Key> | undefined;
}

const blanks: Partial<Record<string, Entry>> = {};

export function entryOrBlank<Key extends EntryKey>(entries: Entries, key: Key): Entry<Key> {
  return (entries[key] ?? (blanks[kindOf(key)] ??= parseEntry(key, {}))) as Entry<Key>;
}

/** Every entry of one kind, as [id, entry]. */
export function entriesOfKind<Kind extends EntryKind>(
  entries: Entries,
  kind: Kind,
): [string, EntryOfKind<Kind>][] {
  const prefix = `${kind}:`;
  const found: [string, EntryOfKind<Kind>][] = [];
  for (const key in entries) {
    if (key.startsWith(prefix)) found.push([idOf(key), entries[key] as EntryOfKind<Kind>]);
  }
  return found;
}
