import { createContext, type ReactNode, useId, useLayoutEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
  type ViewProps,
} from 'react-native';
import { usePaints } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { TARGET } from '../../theme/layout';
import { type Box, noteKeyGone, type Repeats, takePress } from './secondTouch';

interface Props extends ViewProps {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  ground?: ColorName;
  edge?: ColorName;
  /** At rest. Never in `style`, since lifting the finger restores this one. */
  opacity?: number;
  /** For a key that is pressed twice on purpose. */
  repeats?: Repeats;
  /** Its press neither moves it nor opens a screen or sheet over it. */
  stays?: boolean;
}

/** Tells the options and chips within it that they stay. */
export const ChoicesStay = createContext(false);

const PRESSED_OPACITY = 0.65;

/** Anything that can be tapped: big enough for a glove, deaf to its bounce, dimmed while pressed. */
export function Touch({
  ground,
  edge,
  opacity = 1,
  repeats,
  stays,
  style,
  onPress,
  disabled,
  ...rest
}: Props): ReactNode {
  const paints = usePaints();
  const key = useId();
  useLayoutEffect(() => repeats && (() => noteKeyGone(key)), [key, repeats]);
  // The view is dimmed directly. `Pressable` keeps that in state, which costs two more drawings.
  const pressed = useRef<GestureResponderEvent['currentTarget']>(null);
  const box = useRef<Box>(undefined);
  const fade = (to: number): void => pressed.current?.setNativeProps({ style: { opacity: to } });
  return (
    <TouchableWithoutFeedback
      delayPressIn={0}
      disabled={disabled}
      onPressIn={({ currentTarget }) => {
        pressed.current = currentTarget;
        box.current = currentTarget.getBoundingClientRect();
        fade(PRESSED_OPACITY * opacity);
      }}
      onPressOut={() => fade(opacity)}
      onPress={(event) =>
        takePress(event, { key, repeats, stays, control: box.current }) && onPress?.(event)
      }
    >
      <View
        role="button"
        style={[
          styles.target,
          edge && styles.edged,
          edge && paints.edge[edge],
          ground && paints.ground[ground],
          opacity < 1 && { opacity },
          style,
        ]}
        {...rest}
      />
    </TouchableWithoutFeedback>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET.least, minWidth: TARGET.least, cursor: 'pointer' },
  edged: { borderWidth: 1 },
});
