import type { ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useStageRestore, useStoredCounts } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { JobBar } from './JobBar';
import { Lead } from './Lead';
import { ReplaceQuestion } from './ReplaceQuestion';
import { StoredCountsTable } from './StoredCountsTable';
import { Working } from './Working';

const ICON = 'backup-restore';

export function RestoreScreen(): ReactNode {
  const job = useStageRestore();
  const { state } = job;
  const counts = useStoredCounts();
  if (state.status === 'done') return <ReplaceQuestion staged={state.result} onPhone={counts} />;
  return (
    <Screen
      title={t('backup.restore')}
      subtitle={t('backup.asksFirst')}
      footer={<JobBar job={job} label={t('backup.chooseBackup')} />}
    >
      <ScrollBody>
        {state.status === 'failed' && (
          <Notice
            tone="fail"
            icon="alert-circle"
            title={t('backup.notRestored')}
            detail={describeError(state.error)}
          >
            <Text variant="meta">{t('backup.untouched')}</Text>
          </Notice>
        )}
        {state.status === 'cancelled' && (
          <Notice
            icon="information"
            title={t('backup.restoreCancelled')}
            detail={t('backup.untouched')}
          />
        )}
        {state.status === 'running' ? (
          <Working icon={ICON} title={t('backup.checking')} fraction={state.fraction} />
        ) : (
          <Lead
            icon={ICON}
            title={t('backup.restorePitch')}
            detail={t('backup.restorePitchDetail')}
          />
        )}
        {counts && <StoredCountsTable onPhone={counts} />}
      </ScrollBody>
    </Screen>
  );
}
