import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { LongJob } from '../../hooks/useLongJob';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';

interface Props {
  job: LongJob<unknown>;
}

export function FailureNotice({
  job: { state },
  title,
  children,
}: Props & { title: string; children?: ReactNode }): ReactNode {
  return (
    state.status === 'failed' && (
      <Notice tone="fail" icon="alert-circle" title={title} detail={describeError(state.error)}>
        {children}
      </Notice>
    )
  );
}

/** Says that a backup failed or was cancelled. */
export function BackupNotice({ job }: Props): ReactNode {
  return job.state.status === 'cancelled' ? (
    <Notice
      icon="information"
      title={t('backup.backupCancelled')}
      detail={t('backup.noFileLeft')}
    />
  ) : (
    <FailureNotice job={job} title={t('backup.notSaved')} />
  );
}

/** Says that a restore was refused, failed or was cancelled. */
export function RestoreNotice({ job }: Props): ReactNode {
  return job.state.status === 'cancelled' ? (
    <Notice
      icon="information"
      title={t('backup.restoreCancelled')}
      detail={t('backup.untouched')}
    />
  ) : (
    <FailureNotice job={job} title={t('backup.notRestored')}>
      <Text variant="meta">{t('backup.untouched')}</Text>
    </FailureNotice>
  );
}
