import { type ReactNode, type Ref, useId, useLayoutEffect } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { usePaints } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { TARGET } from '../../theme/layout';
import { noteKeyGone, type Repeats, takePress } from './secondTouch';

interface Props extends Omit<PressableProps, 'style'> {
  ground?: ColorName;
  edge?: ColorName;
  /** For a key that is pressed twice on purpose. */
  repeats?: Repeats;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: big enough for a glove, deaf to its bounce, dimmed while pressed. */
export function Touch({ ground, edge, repeats, style, onPress, ...rest }: Props): ReactNode {
  const paints = usePaints();
  const key = useId();
  useLayoutEffect(() => repeats && (() => noteKeyGone(key)), [key, repeats]);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        edge && styles.edged,
        edge && paints.edge[edge],
        ground && paints.ground[ground],
        style,
        pressed && styles.pressed,
      ]}
      onPress={(event) => takePress(event, { key, repeats }) && onPress?.(event)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, minWidth: TARGET.least },
  edged: { borderWidth: 1 },
  pressed: { opacity: 0.65 },
});
