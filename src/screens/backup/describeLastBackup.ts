import { formatBytes } from '../../domain/basics/text/bytes';
import { formatDate } from '../../domain/basics/text/dates';
import { t } from '../../i18n';
import type { PreferenceValues } from '../../storage/preferences';

export function describeLastBackup(last: PreferenceValues['lastBackup']): string {
  if (!last) return t('backup.noBackupYet');
  return t('backup.lastBackup', { date: formatDate(last.at), size: formatBytes(last.bytes) });
}
