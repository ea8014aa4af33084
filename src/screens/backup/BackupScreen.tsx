import type { ReactNode } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../domain/basics/text/bytes';
import { dotted } from '../../domain/basics/text/phrases';
import { type SavedBackup, useBackUp, useLastBackup, useStoredCounts } from '../../hooks/useBackup';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { describeLastBackup } from './describeLastBackup';
import { JobBar } from './JobBar';
import { Lead } from './Lead';
import { LostPhotosNotice } from './LostPhotosNotice';
import { StoredCountsTable } from './StoredCountsTable';
import { Working } from './Working';

const ICON = 'folder-upload-outline';

function Saved({ name, bytes, lostCount, lostPhotos }: SavedBackup): ReactNode {
  const unnamed = lostCount - lostPhotos.length;
  return (
    <>
      <Lead
        icon="check-bold"
        tone="pass"
        title={t('backup.saved')}
        detail={dotted(name, formatBytes(bytes))}
      />
      <LostPhotosNotice count={lostCount}>
        <Text variant="metaStrong">{lostPhotos.join('\n')}</Text>
        {unnamed > 0 && <Text variant="meta">{t('backup.moreLost', { count: unnamed })}</Text>}
      </LostPhotosNotice>
    </>
  );
}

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
        {state.status === 'failed' && (
          <Notice
            tone="fail"
            icon="alert-circle"
            title={t('backup.notSaved')}
            detail={describeError(state.error)}
          />
        )}
        {state.status === 'cancelled' && (
          <Notice
            icon="information"
            title={t('backup.backupCancelled')}
            detail={t('backup.noFileLeft')}
          />
        )}
        {state.status === 'done' ? (
          <Saved {...state.result} />
        ) : state.status === 'running' ? (
          <Working icon={ICON} title={t('backup.backingUp')} fraction={state.fraction} />
        ) : (
          <Lead icon={ICON} title={t('backup.pitch')} detail={t('backup.pitchDetail')} />
        )}
        {counts && <StoredCountsTable onPhone={counts} />}
      </ScrollBody>
    </Screen>
  );
}
