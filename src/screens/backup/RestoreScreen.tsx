import type { ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { useStageRestore, useStoredCounts } from '../../hooks/useBackup';
import { t } from '../../i18n';
import { JobBar } from './JobBar';
import { RestoreNotice } from './JobNotices';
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
        <RestoreNotice job={job} />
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
