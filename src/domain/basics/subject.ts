import { z } from 'zod';

/** In report order. The compiler names every table that a new kind must join. */
export const SUBJECT_KINDS = [
  'view',
  'question',
  'item',
  'tire',
  'brake',
  'panel',
  'pin',
  'scan',
  'code',
] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

/** The key of anything that can be answered or photographed. There is only one scan. */
export type Subject<Kind extends SubjectKind = SubjectKind> = Kind extends 'scan'
  ? Kind
  : `${Kind}:${string}`;

export const subjectSchema = z.custom<Subject>(
  (key) => typeof key === 'string' && SUBJECT_KINDS.some((kind) => kind === kindOf(key)),
);

export type KindOf<Key extends string> = Key extends `${infer Kind}:${string}` ? Kind : Key;

export function kindOf<Key extends string>(key: Key): KindOf<Key> {
  const colon = key.indexOf(':');
  return (colon < 0 ? key : key.slice(0, colon)) as KindOf<Key>;
}

export function idOf(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}
