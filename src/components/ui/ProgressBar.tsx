import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

interface Props {
  done: number;
  total: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the count beside it says the same. Blue, because complete is not passed. */
export function ProgressBar({ done, total, color = 'primary', style }: Props): ReactNode {
  const progress = total === 0 ? 1 : Math.min(1, done / total);
  return (
    <View aria-hidden style={[styles.bar, style]}>
      <PaperProgressBar progress={progress} color={useColors()[color]} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
