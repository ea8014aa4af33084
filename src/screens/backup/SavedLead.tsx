import type { ReactNode } from 'react';
import { formatBytes } from '../../domain/basics/text/bytes';
import { dotted } from '../../domain/basics/text/phrases';
import type { SavedBackup } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { Lead } from './Lead';

export function SavedLead({ name, bytes }: SavedBackup): ReactNode {
  return (
    <Lead
      icon="check-bold"
      tone="pass"
      title={t('backup.saved')}
      detail={dotted(name, formatBytes(bytes))}
    />
  );
}
