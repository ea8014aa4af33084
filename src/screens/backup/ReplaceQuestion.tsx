import { type ReactNode, useState } from 'react';
import type { StagedRestore } from '../../backup/stageRestore';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { useReplaceData } from '../../hooks/useBackup';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import type { StoredCounts } from '../../storage/storedCounts';
import { BackupContents } from './BackupContents';

interface Props {
  staged: StagedRestore;
  onPhone?: StoredCounts;
}

/** Says what a verified backup holds, and asks whether to replace or cancel. */
export function ReplaceQuestion({ staged, onPhone }: Props): ReactNode {
  const navigation = useStack();
  const replacing = useReplaceData(staged);
  const [confirming, setConfirming] = useState(false);
  const erasesWork = !onPhone || Object.values(onPhone).some((count) => count > 0);
  const replace = (): void => {
    setConfirming(false);
    replacing.mutate();
  };
  return (
    <Screen
      title={t('backup.restore')}
      subtitle={t('backup.asksFirst')}
      footer={
        <BottomBar>
          <Button
            look="tint"
            grow={1}
            label={t('common.cancel')}
            disabled={replacing.isPending}
            onPress={() => navigation.popTo('Tabs')}
          />
          <Button
            tone={erasesWork ? 'fail' : 'primary'}
            grow={2}
            label={t('backup.replace')}
            busy={replacing.isPending}
            onPress={erasesWork ? () => setConfirming(true) : replace}
          />
        </BottomBar>
      }
    >
      <ScrollBody>
        <BackupContents staged={staged} onPhone={onPhone} />
        {erasesWork && (
          <Notice
            tone="advisory"
            icon="alert"
            title={t('backup.replaceWarning')}
            detail={t('backup.replaceWarningDetail')}
          />
        )}
      </ScrollBody>
      {confirming && (
        <Dialog
          title={t('backup.confirmTitle')}
          detail={t('backup.confirmDetail')}
          onDismiss={() => setConfirming(false)}
          action={{ label: t('backup.replace'), tone: 'fail', onPress: replace }}
        />
      )}
    </Screen>
  );
}
