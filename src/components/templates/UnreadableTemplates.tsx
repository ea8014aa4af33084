import type { ReactNode } from 'react';
import { useOwnTemplates, useTemplateShelf } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { Notice } from '../ui/Notice';
import { NoticeDelete } from '../ui/NoticeDelete';

/** Says that damaged templates are missing from the list, if any are. */
export function UnreadableTemplates(): ReactNode {
  const ids = useOwnTemplates().data?.unreadableIds ?? [];
  const shelf = useTemplateShelf();
  const count = ids.length;
  if (count === 0) return null;
  return (
    <Notice
      tone="fail"
      icon="alert-circle"
      title={t('templates.unreadable', { count })}
      detail={t('templates.unreadableDetail')}
    >
      <NoticeDelete
        tone="fail"
        label={t('common.delete')}
        question={t('templates.deleteUnreadable', { count })}
        detail={t('templates.deleteUnreadableDetail')}
        onDelete={() => ids.forEach(shelf.remove)}
      />
    </Notice>
  );
}
