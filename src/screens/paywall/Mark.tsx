import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';

/** The picture is also Android's adaptive icon, so the mark fills only this much of it. */
const FILLED = 0.58;

/** Treadmark's mark, in white. */
export function Mark({ size }: { size: number }): ReactNode {
  const whole = size / FILLED;
  return (
    <View aria-hidden style={[layout.centered, styles.crop, { width: size, height: size }]}>
      <Image source={require('../../../assets/mark.png')} style={{ width: whole, height: whole }} />
    </View>
  );
}

const styles = StyleSheet.create({ crop: { overflow: 'hidden' } });
