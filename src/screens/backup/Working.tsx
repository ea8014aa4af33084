import type { ReactNode } from 'react';
import type { IconName } from '../../components/ui/Icon';
import { JobProgress } from '../../components/ui/JobProgress';
import { t } from '../../i18n';
import { Lead } from './Lead';

interface Props {
  icon: IconName;
  title: string;
  fraction: number;
}

export function Working({ icon, title, fraction }: Props): ReactNode {
  return (
    <Lead icon={icon} title={title} detail={t('backup.keepOpen')}>
      <JobProgress label={title} fraction={fraction} />
    </Lead>
  );
}
