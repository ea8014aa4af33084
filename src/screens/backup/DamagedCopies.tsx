import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/Notice';
import { NoticeDelete } from '../../components/ui/NoticeDelete';
import { formatBytes } from '../../domain/basics/text/bytes';
import { useDamagedCopies } from '../../hooks/useDamagedCopies';
import { t } from '../../i18n';

/** Offers to free what rescues have set aside. Usually nothing. */
export function DamagedCopies(): ReactNode {
  const { bytes, deleting, remove } = useDamagedCopies();
  if (bytes === 0) return null;
  const size = formatBytes(bytes);
  return (
    <Notice
      icon="archive-outline"
      title={t('backup.copies.title', { size })}
      detail={t('backup.copies.detail')}
    >
      <NoticeDelete
        label={t('backup.copies.delete')}
        busy={deleting}
        question={t('backup.copies.confirmTitle')}
        detail={t('backup.copies.confirmDetail', { size })}
        onDelete={remove}
      />
    </Notice>
  );
}
