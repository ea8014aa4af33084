import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Lead } from './Lead';

interface Props {
  icon: IconName;
  title: string;
  fraction: number;
}

export function Working({ icon, title, fraction }: Props): ReactNode {
  // iOS suspends the app when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percent = Math.floor(fraction * 100);
  return (
    <Lead icon={icon} title={title} detail={t('backup.keepOpen')}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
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
    </Lead>
  );
}

const styles = StyleSheet.create({ percent: { minWidth: 48, textAlign: 'right' } });
