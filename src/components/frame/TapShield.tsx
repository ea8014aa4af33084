import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layout } from '../../theme/layout';
import { noteTouch, shieldedSpot } from '../ui/secondTouch';

function watch({ nativeEvent }: GestureResponderEvent): boolean {
  noteTouch(nativeEvent);
  return false;
}

function swallow(event: GestureResponderEvent): void {
  event.preventDefault();
  noteTouch(null);
}

/**
 * Tells the rule in `secondTouch` of every touch, and covers the spot just tapped, so that text
 * fields and gestures, which never ask that rule, miss the second touch too.
 */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  // Android's gestures pass through a clear view that has none of its own.
  const [gesture] = useState(() => Gesture.Tap());
  const shield = useRef<View>(null);
  // Moved directly, so that raising and lowering it draws nothing anew.
  useLayoutEffect(() => {
    const place = (): void => {
      const { left = 0, top = 0, right = 0, bottom = 0 } = shieldedSpot.getState() ?? {};
      const style = { left, top, width: right - left, height: bottom - top };
      shield.current?.setNativeProps({ style });
    };
    place();
    return shieldedSpot.subscribe(place);
  }, []);
  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={watch}>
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

const styles = StyleSheet.create({ shield: { position: 'absolute', width: 0, height: 0 } });
