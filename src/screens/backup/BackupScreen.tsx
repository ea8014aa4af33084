import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { useBackUp, useLastBackup, useStoredCounts } from '../../hooks/useBackup';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { DamagedCopies } from './DamagedCopies';
import { describeLastBackup } from './describeLastBackup';
import { JobBar } from './JobBar';
import { BackupNotice } from './JobNotices';
import { Lead } from './Lead';
import { LossList } from './LossList';
import { SavedLead } from './SavedLead';
import { StoredCountsTable } from './StoredCountsTable';
import { Working } from './Working';

const ICON = 'folder-upload-outline';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const job = useBackUp();
  const { state } = job;
  const counts = useStoredCounts();
  const lastBackup = useLastBackup();
  return (
    <Screen
      title={t('backup.backUp')}
      subtitle={describeLastBackup(lastBackup)}
      footer={
        state.status === 'done' ? (
          <BottomBar>
            <Button grow={1} label={t('common.done')} onPress={() => navigation.popTo('Tabs')} />
          </BottomBar>
        ) : (
          <JobBar job={job} label={t('backup.chooseFolder')} />
        )
      }
    >
      <ScrollBody>
        <BackupNotice job={job} />
        {state.status === 'done' ? (
          <>
            <SavedLead {...state.result} />
            <LossList losses={state.result.losses} />
          </>
        ) : state.status === 'running' ? (
          <Working icon={ICON} title={t('backup.backingUp')} fraction={state.fraction} />
        ) : (
          <Lead icon={ICON} title={t('backup.pitch')} detail={t('backup.pitchDetail')} />
        )}
        {counts && <StoredCountsTable onPhone={counts} />}
        {state.status !== 'running' && <DamagedCopies />}
      </ScrollBody>
    </Screen>
  );
}
