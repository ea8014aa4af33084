import type { ReactNode } from 'react';
import type { StagedRestore } from '../../backup/stageRestore';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useReplaceData } from '../../hooks/useBackup';
import { t } from '../../i18n';
import type { StoredCounts } from '../../storage/storedCounts';
import { BackupContents } from '../backup/BackupContents';
import { RescueFrame } from './RescueFrame';

interface Props {
  staged: StagedRestore;
  survives?: StoredCounts;
  onCancel: () => void;
}

/** Asks whether a verified backup should take the damaged data's place. */
export function RescueReplace({ staged, survives, onCancel }: Props): ReactNode {
  const { isPending, mutate } = useReplaceData(staged);
  return (
    <RescueFrame
      buttons={
        <>
          <Button
            look="tint"
            grow={1}
            label={t('common.cancel')}
            disabled={isPending}
            onPress={onCancel}
          />
          <Button grow={2} label={t('backup.replace')} busy={isPending} onPress={mutate} />
        </>
      }
    >
      <BackupContents staged={staged} survives={survives} />
      <Notice
        icon="information"
        title={t('backup.rescue.replaceWarning')}
        detail={t('backup.rescue.kept')}
      />
    </RescueFrame>
  );
}
