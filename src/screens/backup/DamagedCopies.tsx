import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { formatBytes } from '../../domain/basics/text/bytes';
import { useDamagedCopies } from '../../hooks/useDamagedCopies';
import { t } from '../../i18n';

/** Offers to free what rescues have set aside. Usually nothing. */
export function DamagedCopies(): ReactNode {
  const { bytes, deleting, remove } = useDamagedCopies();
  const [asking, setAsking] = useState(false);
  if (bytes === 0) return null;
  const size = formatBytes(bytes);
  const confirm = (): void => {
    setAsking(false);
    remove();
  };
  return (
    <Notice
      icon="archive-outline"
      title={t('backup.copies.title', { size })}
      detail={t('backup.copies.detail')}
    >
      <Button
        compact
        look="plain"
        icon="trash-can-outline"
        label={t('backup.copies.delete')}
        busy={deleting}
        style={styles.action}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t('backup.copies.confirmTitle')}
          detail={t('backup.copies.confirmDetail', { size })}
          onDismiss={() => setAsking(false)}
          action={{ label: t('common.delete'), tone: 'fail', onPress: confirm }}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-end' } });
