import { formatBytes } from '../../domain/text/bytes';
import { formatDate } from '../../domain/text/dates';
import { t } from '../../i18n';
import type { PreferenceValues } from '../../storage/preferences';

export function describeLastBackup(last: PreferenceValues['lastBackup']): string {
  if (!last) return t('backup.noBackupYet');
  return t('backup.lastBackup', { date: formatDate(last.at), size: formatBytes(last.bytes) });
}
