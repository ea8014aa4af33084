import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnTemplates, useTemplateShelf } from '../../hooks/useTemplates';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

/** Says that damaged templates are missing from the list, if any are. */
export function UnreadableTemplates(): ReactNode {
  const ids = useOwnTemplates().data?.unreadableIds ?? [];
  const shelf = useTemplateShelf();
  const [asking, setAsking] = useState(false);
  const count = ids.length;
  if (count === 0) return null;
  return (
    <Notice
      tone="fail"
      icon="alert-circle"
      title={t('templates.unreadable', { count })}
      detail={t('templates.unreadableDetail')}
    >
      <Button
        compact
        look="plain"
        tone="fail"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      {asking && (
        <Dialog
          title={t('templates.deleteUnreadable', { count })}
          detail={t('templates.deleteUnreadableDetail')}
          onDismiss={() => setAsking(false)}
          action={{
            label: t('common.delete'),
            tone: 'fail',
            onPress: () => ids.forEach(shelf.remove),
          }}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
