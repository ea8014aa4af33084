import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { layout } from '../../theme/layout';

export type CameraProblem = 'denied' | 'broken' | 'unreadable';

/** One row, so that it fits above the keypad on a small phone. */
export function CameraProblemNotice({ problem }: { problem: CameraProblem }): ReactNode {
  const { systemSettings } = useServices();
  return (
    <View role="alert" style={layout.row}>
      <View style={layout.fill}>
        <Notice
          tone="advisory"
          icon="camera-off-outline"
          title={t(`vin.problems.${problem}`)}
          detail={t('vin.typeInstead')}
        />
      </View>
      {problem === 'denied' && (
        <Button
          compact
          look="tint"
          label={t('common.openSettings')}
          style={styles.settings}
          onPress={systemSettings.open}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ settings: { alignSelf: 'stretch', maxWidth: '30%' } });
