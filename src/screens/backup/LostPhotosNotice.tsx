import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/Notice';
import { t } from '../../i18n';

interface Props {
  count: number;
  children?: ReactNode;
}

export function LostPhotosNotice({ count, children }: Props): ReactNode {
  if (count === 0) return null;
  return (
    <Notice
      tone="advisory"
      icon="image-off-outline"
      title={t('backup.lost', { count })}
      detail={t('backup.lostDetail')}
    >
      {children}
    </Notice>
  );
}
