import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { TARGET } from '../../theme/layout';

interface Props extends Omit<PressableProps, 'style'> {
  ground?: ColorName;
  edge?: ColorName;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: big enough for a glove, and dimmed while pressed. */
export function Touch({ ground, edge, style, ...rest }: Props): ReactNode {
  const colors = useColors();
  const paint = { backgroundColor: ground && colors[ground], borderColor: edge && colors[edge] };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        edge && styles.edged,
        paint,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, minWidth: TARGET.least },
  edged: { borderWidth: 1 },
  pressed: { opacity: 0.65 },
});
