import { UserError } from './userError';

// SQLite, iOS and Android each have their own words, and no code that they share.
const WORDS = {
  fullDisk: /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i,
  damagedData: /malformed|SQLITE_CORRUPT|not a database|SQLITE_NOTADB/i,
  refusedWrite: /constraint|signed and locked|too ?big|datatype mismatch/i,
  failingDisk:
    /I\/O error|SQLITE_IOERR|\bEIO\b|unable to open database|readonly database|database is locked/i,
};
export type FailureKind = keyof typeof WORDS;

/** What a library's error, or one that it caused, says went wrong with storage. */
export function failureKind(error: unknown): FailureKind | null {
  const text = error instanceof UserError ? '' : String(error);
  const kind = (Object.keys(WORDS) as FailureKind[]).find((name) => WORDS[name].test(text));
  return kind ?? (error instanceof Error && error.cause ? failureKind(error.cause) : null);
}
