import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveFailure } from '../../hooks/useSaveFailure';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { layout, SPACE } from '../../theme/layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function UnsavedNotice(): ReactNode {
  const failure = useSaveFailure();
  if (!failure) return null;
  return (
    <View style={[layout.page, styles.frame]}>
      <Notice
        tone="fail"
        icon="content-save-alert"
        title={t('common.unsavedTitle')}
        detail={describeError(failure)}
      >
        <Text variant="meta">{t('common.unsavedDetail')}</Text>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingBottom: SPACE.tight } });
