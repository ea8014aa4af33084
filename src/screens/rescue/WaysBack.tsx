import { type ReactNode, useState } from 'react';
import { RowCard } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { t } from '../../i18n';

interface Props {
  onCarryOn: () => void;
  onRestore: () => void;
  onRetry?: () => void;
}

export function WaysBack({ onCarryOn, onRestore, onRetry }: Props): ReactNode {
  const [confirming, setConfirming] = useState(false);
  const carryOn = (): void => {
    setConfirming(false);
    onCarryOn();
  };
  return (
    <>
      <Heading title={t('backup.rescue.next')} />
      <RowCard>
        <ListRow
          leading={<Icon name="wrench-outline" color="primary" />}
          title={t('backup.rescue.carryOnRow')}
          detail={t('backup.rescue.carryOnDetail')}
          onPress={() => setConfirming(true)}
        />
        <ListRow
          leading={<Icon name="backup-restore" color="primary" />}
          title={t('backup.restore')}
          detail={t('backup.rescue.restoreDetail')}
          onPress={onRestore}
        />
        {onRetry && (
          <ListRow
            leading={<Icon name="refresh" color="primary" />}
            title={t('common.retry')}
            detail={t('backup.rescue.retryDetail')}
            onPress={onRetry}
          />
        )}
      </RowCard>
      {confirming && (
        <Dialog
          title={t('backup.rescue.carryOnTitle')}
          detail={t('backup.rescue.kept')}
          onDismiss={() => setConfirming(false)}
          action={{ label: t('backup.rescue.carryOn'), onPress: carryOn }}
        />
      )}
    </>
  );
}
