import { t } from '.';
import { failureKind } from '../domain/basics/failures';
import { UserError } from '../domain/basics/userError';

/** The cause of a failure, in words for the inspector. A library's own text is never shown. */
export function describeError(error: unknown): string {
  const kind = failureKind(error);
  if (kind === 'fullDisk') return t('common.diskFull');
  return error instanceof UserError ? error.message : t(`common.failures.${kind ?? 'unknown'}`);
}
