import { t } from '.';

// SQLite, iOS and Android each have their own words for it.
const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

/** The cause of a failure, in words for the inspector. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const cause = error instanceof Error ? String(error.cause) : '';
  return FULL_DISK.test(`${message} ${cause}`) ? t('common.diskFull') : message;
}
