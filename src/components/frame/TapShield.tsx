import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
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

function OverSpot({ children }: { children: ReactNode }): ReactNode {
  const { left = 0, top = 0, right = 0, bottom = 0 } = useStore(shieldedSpot) ?? {};
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={swallow}
      style={[styles.shield, { left, top, width: right - left, height: bottom - top }]}
    >
      {children}
    </View>
  );
}

/**
 * Tells the rule in `secondTouch` of every touch, and covers the spot just tapped, so that text
 * fields and gestures, which never ask that rule, miss the second touch too.
 */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  // Android's gestures pass through a clear view that has none of its own.
  const [gesture] = useState(() => Gesture.Tap());
  return (
    <View style={layout.fill} onStartShouldSetResponderCapture={watch}>
      {children}
      <OverSpot>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={layout.fill} />
        </GestureDetector>
      </OverSpot>
    </View>
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute' } });
