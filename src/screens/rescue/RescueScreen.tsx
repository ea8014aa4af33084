import type { ReactNode } from 'react';
import type { Loss } from '../../backup/losses';
import type { Rescue } from '../../backup/rescue';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { useRescue } from '../../hooks/useRescue';
import { t } from '../../i18n';
import { BackupNotice, FailureNotice, RestoreNotice } from '../backup/JobNotices';
import { Lead } from '../backup/Lead';
import { LossList } from '../backup/LossList';
import { SavedLead } from '../backup/SavedLead';
import { StoredCountsTable } from '../backup/StoredCountsTable';
import { Working } from '../backup/Working';
import { RescueFrame } from './RescueFrame';
import { RescueReplace } from './RescueReplace';
import { WaysBack } from './WaysBack';

const JOBS = [
  ['survey', 'database-search-outline', 'backup.rescue.reading'],
  ['save', 'folder-upload-outline', 'backup.rescue.saving'],
  ['carryOn', 'wrench-outline', 'backup.rescue.rebuilding'],
  ['restore', 'backup-restore', 'backup.checking'],
] as const;

function Cost({ losses }: { losses: Loss[] }): ReactNode {
  return losses.length > 0 ? (
    <LossList
      losses={losses}
      title={t('backup.rescue.lost')}
      detail={t('backup.rescue.lostDetail')}
    />
  ) : (
    <Notice
      tone="pass"
      icon="check-circle"
      title={t('backup.rescue.nothingLost')}
      detail={t('backup.rescue.nothingLostDetail')}
    />
  );
}

/** Takes the app's place when its data is too damaged to open, or the inspector asks. */
export function RescueScreen({ rescue }: { rescue: Rescue }): ReactNode {
  const jobs = useRescue(rescue);
  for (const [name, icon, title] of JOBS) {
    const { state, cancel } = jobs[name];
    if (state.status !== 'running') continue;
    return (
      <RescueFrame
        key={name}
        buttons={<Button look="tint" grow={1} label={t('common.cancel')} onPress={cancel} />}
      >
        <Working icon={icon} title={t(title)} fraction={state.fraction} />
      </RescueFrame>
    );
  }

  const { survey, save, carryOn, restore, retry } = jobs;
  const survivors = survey.state.status === 'done' ? survey.state.result : undefined;
  const saved = save.state.status === 'done' ? save.state.result : undefined;
  if (restore.state.status === 'done') {
    return (
      <RescueReplace
        staged={restore.state.result}
        survives={survivors?.counts}
        onCancel={restore.reset}
      />
    );
  }
  return (
    <RescueFrame
      // A refusal scrolls back to the top, where it is explained.
      key={String(restore.state.status === 'failed')}
      buttons={
        <Button
          grow={1}
          look={saved ? 'tint' : 'solid'}
          icon="folder-upload-outline"
          label={t(saved ? 'backup.rescue.saveAgain' : 'backup.rescue.save')}
          busy={save.state.status === 'picking'}
          onPress={save.start}
        />
      }
    >
      <BackupNotice job={save} />
      <FailureNotice job={carryOn} title={t('backup.rescue.notRebuilt')} />
      <RestoreNotice job={restore} />
      {saved ? (
        <SavedLead {...saved} />
      ) : (
        <Lead
          icon="database-alert-outline"
          tone="advisory"
          title={t('backup.rescue.pitch')}
          detail={t('backup.rescue.pitchDetail')}
        />
      )}
      <FailureNotice job={survey} title={t('backup.rescue.notRead')} />
      {survivors && <Cost losses={survivors.losses} />}
      <WaysBack onCarryOn={carryOn.start} onRestore={restore.start} onRetry={retry} />
      {survivors && (
        <>
          <Heading title={t('backup.onPhone')} />
          <StoredCountsTable survives={survivors.counts} />
        </>
      )}
    </RescueFrame>
  );
}
