import { createContext, type ReactNode, useId, useLayoutEffect, useState } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  TouchableWithoutFeedback,
  type TouchableWithoutFeedbackProps,
  View,
  type ViewProps,
} from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import { usePaints } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { TARGET } from '../../theme/layout';
import { noteKeyGone, type Repeats, takePress } from './secondTouch';

interface Props extends ViewProps {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  ground?: ColorName;
  edge?: ColorName;
  /** For a key that is pressed twice on purpose. */
  repeats?: Repeats;
  /** Its press neither moves it nor opens a screen or sheet over it. */
  stays?: boolean;
}

/** Tells the options and chips within it that they stay. */
export const ChoicesStay = createContext(false);

const PRESSED_OPACITY = 0.65;

/** Dims the view itself. `Pressable` keeps that in state, which costs a tap two more drawings. */
function createDimmer(): Pick<TouchableWithoutFeedbackProps, 'onPressIn' | 'onPressOut'> {
  let pressed: GestureResponderEvent['currentTarget'] | undefined;
  return {
    onPressIn({ currentTarget }) {
      pressed = currentTarget;
      pressed.setNativeProps({ style: { opacity: PRESSED_OPACITY } });
    },
    onPressOut: () => pressed?.setNativeProps({ style: { opacity: 1 } }),
  };
}

/** Anything that can be tapped: big enough for a glove, deaf to its bounce, dimmed while pressed. */
export function Touch({
  ground,
  edge,
  repeats,
  stays,
  style,
  onPress,
  disabled,
  ...rest
}: Props): ReactNode {
  const paints = usePaints();
  const [dimmer] = useState(createDimmer);
  const key = useId();
  useLayoutEffect(() => repeats && (() => noteKeyGone(key)), [key, repeats]);
  const press = useHandler(
    (event: GestureResponderEvent) => takePress(event, { key, repeats, stays }) && onPress?.(event),
  );
  return (
    <TouchableWithoutFeedback {...dimmer} delayPressIn={0} disabled={disabled} onPress={press}>
      <View
        role="button"
        style={[
          styles.target,
          edge && styles.edged,
          edge && paints.edge[edge],
          ground && paints.ground[ground],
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
