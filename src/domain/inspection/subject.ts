import { z } from 'zod';

export type ItemSubject = `item:${string}`;
export type FlaggedSubject = `${'tire' | 'brake' | 'panel'}:${string}`;
/** A subject that takes a note and an estimate and can become a finding. */
export type FindingSubject = ItemSubject | FlaggedSubject | `pin:${string}`;
/** The key of anything that can be answered or photographed. */
export type Subject = FindingSubject | `view:${string}` | 'scan';

export const subjectSchema = z.custom<Subject>(
  (key) => typeof key === 'string' && /^((item|tire|brake|panel|pin|view):.+|scan)$/.test(key),
);

export type KindOf<Key extends string> = Key extends `${infer Kind}:${string}` ? Kind : Key;

export function kindOf<Key extends string>(key: Key): KindOf<Key> {
  const colon = key.indexOf(':');
  return (colon < 0 ? key : key.slice(0, colon)) as KindOf<Key>;
}

export function idOf(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}
