import { t } from '.';
import type { ImportOutcome } from '../domain/topics/photos/photo';
import { describeError } from './describeError';

/** How many picked files were left out, and why. Null if all were added. */
export function describeImport({
  added,
  unreadable,
  failures,
}: ImportOutcome): { title: string; detail: string } | null {
  const count = unreadable + failures.length;
  if (count === 0) return null;
  const notRead = t('photos.unreadable', { count: unreadable });
  const rest = t('photos.added', { count: added });
  if (failures.length === 0) return { title: notRead, detail: rest };
  const causes = [
    ...(unreadable > 0 ? [`${notRead}.`] : []),
    ...new Set(failures.map(describeError)),
  ];
  return { title: t('photos.notAdded', { count }), detail: [...causes, rest].join(' ') };
}
