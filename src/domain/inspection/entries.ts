import { z } from 'zod';
import { type FlaggedEntry, flaggedEntrySchema } from '../basics/flags';
import type { Remarks } from '../basics/remarks';
import { remembered } from '../basics/remembered';
import { idOf, type KindOf, kindOf, type Subject, type SubjectKind } from '../basics/subject';
import { brakeEntrySchema } from '../topics/brakes/brakeEntry';
import { scanSchema } from '../topics/codes/scan';
import { addedItemSchema, itemEntrySchema } from '../topics/items/itemEntry';
import { panelEntrySchema } from '../topics/paint/panelEntry';
import { pinEntrySchema } from '../topics/pins/pinEntry';
import { questionEntrySchema } from '../topics/questions/questionEntry';
import { recallsSchema } from '../topics/recalls/recallsEntry';
import { signoffSchema } from '../topics/signoff/signoff';
import { tireEntrySchema } from '../topics/tires/tireEntry';
import { decodeSchema } from '../topics/vehicle/decodeEntry';
import { chosenFactsSchema, detailsSchema, identitySchema } from '../topics/vehicle/vehicleEntries';
import { baselineSchema } from './baseline';
import { correctionEntrySchema } from './correctionEntry';

const SUBJECT_ENTRIES = {
  question: questionEntrySchema,
  item: itemEntrySchema,
  tire: tireEntrySchema,
  brake: brakeEntrySchema,
  panel: panelEntrySchema,
  pin: pinEntrySchema,
  scan: scanSchema,
  code: flaggedEntrySchema,
  // A view has only its photos.
} satisfies Record<Exclude<SubjectKind, 'view'>, z.ZodType>;

const ENTRY_SCHEMAS = {
  ...SUBJECT_ENTRIES,
  identity: identitySchema,
  details: detailsSchema,
  facts: chosenFactsSchema,
  decode: decodeSchema,
  recalls: recallsSchema,
  signoff: signoffSchema,
  correction: correctionEntrySchema,
  /** Large, so it has a row that no edit rewrites. */
  baseline: baselineSchema,
  added: addedItemSchema,
  /** Digits on the number pad that do not count yet. */
  pending: z.object({ text: z.string().default('') }),
  /** A row that was set aside, under that row's key. */
  lost: z.object({
    cause: z.enum(['unreadable', 'unsaved', 'rebuilt']).default('unreadable'),
    text: z.string().default(''),
    checked: z.boolean().default(false),
  }),
};
type EntryKind = keyof typeof ENTRY_SCHEMAS;
type EntryOfKind<Kind> = Kind extends EntryKind ? z.infer<(typeof ENTRY_SCHEMAS)[Kind]> : never;

type KindWith<Fields> = {
  [Kind in keyof typeof SUBJECT_ENTRIES]: EntryOfKind<Kind> extends Fields ? Kind : never;
}[keyof typeof SUBJECT_ENTRIES];
/** A subject that takes a note and an estimate and can become a finding. */
export type FindingSubject = Subject<KindWith<Remarks>>;
export type FlaggedSubject = Subject<KindWith<FlaggedEntry>>;

/** An entry is the unit of saving: one key, one row, one write. */
export type EntryKey =
  | Subject<keyof typeof SUBJECT_ENTRIES>
  | `${'added' | 'pending' | 'lost'}:${string}`
  | 'identity'
  | 'details'
  | 'facts'
  | 'decode'
  | 'recalls'
  | 'signoff'
  | 'correction'
  | 'baseline';
export type Entry<Key extends EntryKey = EntryKey> = EntryOfKind<KindOf<Key>>;
export type Entries = Readonly<Partial<Record<string, Entry>>>;

export function parseEntry(key: string, value: unknown): Entry {
  return ENTRY_SCHEMAS[kindOf(key) as EntryKind].parse(value);
}

/** Into a bare table, which a long checklist fills four times as fast as a spread's object. */
export function copyOf(entries: Entries): Partial<Record<string, Entry>> {
  const copy: Partial<Record<string, Entry>> = Object.create(null);
  for (const key in entries) copy[key] = entries[key];
  return copy;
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

/** Nearly every entry is an item's answer, so the others are picked out once. */
export const keysBesideAnswers = remembered((entries: Entries) =>
  Object.keys(entries).filter((key) => !key.startsWith('item:')),
);

/** Every entry of one kind, as [id, entry]. */
export function entriesOfKind<Kind extends Exclude<EntryKind, 'item'>>(
  entries: Entries,
  kind: Kind,
): [string, EntryOfKind<Kind>][] {
  const prefix = `${kind}:`;
  return keysBesideAnswers(entries)
    .filter((key) => key.startsWith(prefix))
    .map((key) => [idOf(key), entries[key] as EntryOfKind<Kind>]);
}
