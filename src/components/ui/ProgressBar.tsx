import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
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
  const colors = useColors();
  const percent = total === 0 ? 100 : Math.min(100, (done * 100) / total);
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.line }, style]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
