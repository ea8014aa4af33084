import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** How far a long job has come. */
export function JobProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  // iOS suspends the app when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.row}
    >
      <ProgressBar done={percent} total={100} style={layout.fill} />
      <Text variant="bodyStrong" tabular style={styles.percent}>
        {t('backup.percent', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 48, textAlign: 'right' } });
