import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveFailure, useSetAside } from '../../hooks/useSaveFailure';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { layout, SPACE } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Says that saving is stuck, or else names the writes that were set aside, one at a time. */
export function UnsavedNotice(): ReactNode {
  const failure = useSaveFailure();
  const { name, dismiss } = useSetAside();
  if (!failure && !name) return null;
  return (
    <View style={[layout.page, styles.frame]}>
      {failure ? (
        <Notice
          tone="fail"
          icon="content-save-alert"
          title={t('common.unsavedTitle')}
          detail={describeError(failure)}
        >
          <Text variant="meta">{t('common.unsavedDetail')}</Text>
        </Notice>
      ) : (
        <Notice
          tone="fail"
          icon="content-save-alert"
          title={t('damage.causes.unsaved', { name })}
          detail={t('damage.setAsideDetail')}
        >
          <Button
            compact
            look="plain"
            tone="fail"
            label={t('common.dismiss')}
            style={styles.dismiss}
            onPress={dismiss}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: SPACE.tight },
  dismiss: { alignSelf: 'flex-end' },
});
