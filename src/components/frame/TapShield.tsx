import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout, TARGET } from '../../theme/layout';
import { noteTouch, shieldedSpot } from '../ui/secondTouch';

function watch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch(nativeEvent);
  return false;
}

function swallow(event: GestureResponderEvent): void {
  event.preventDefault();
  noteTouch(null);
}

/** Off the screen by a transform, which needs no layout. */
const LOWERED = { transform: [{ translateX: -2 * TARGET.least }] };

function shieldStyle(): ViewStyle {
  const spot = shieldedSpot.getState();
  if (!spot) return LOWERED;
  const { left, top, right, bottom } = spot;
  const transform = [{ translateX: left }, { translateY: top }];
  return { transform, width: right - left, height: bottom - top };
}

/**
 * Tells the rule in `secondTouch` of every touch, and covers the spot just tapped, so that text
 * fields and gestures, which never ask that rule, miss the second touch too.
 */
export function TapShield({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  // Android's gestures pass through a clear view that has none of its own.
  const [gesture] = useState(() => Gesture.Tap());
  const shield = useRef<View>(null);
  // Moved directly, so that raising and lowering it draws nothing anew.
  useLayoutEffect(() => {
    const place = (): void => shield.current?.setNativeProps({ style: shieldStyle() });
    place();
    return shieldedSpot.subscribe(place);
  }, []);
  return (
    <View style={[layout.fill, style]} onStartShouldSetResponderCapture={watch}>
      {children}
      <View
        ref={shield}
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={swallow}
        style={styles.shield}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layout.fill} />
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
});
