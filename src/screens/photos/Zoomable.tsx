import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { layout } from '../../theme/layout';

const MOST_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const place = (scale: number, x: number, y: number): void => {
    'worklet';
    const slackX = (size.get().width * (scale - 1)) / 2;
    const slackY = (size.get().height * (scale - 1)) / 2;
    view.set({ scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
  };
  /** Keeps the spot under the fingers where it is. */
  const zoomAt = (wanted: number, atX: number, atY: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(wanted, 1, MOST_ZOOM);
    const fromCenterX = atX - size.get().width / 2;
    const fromCenterY = atY - size.get().height / 2;
    place(
      next,
      fromCenterX + ((x - fromCenterX) * next) / scale,
      fromCenterY + ((y - fromCenterY) * next) / scale,
    );
  };

  const pinch = Gesture.Pinch().onChange((event) =>
    zoomAt(view.get().scale * event.scaleChange, event.focalX, event.focalY),
  );
  const drag = Gesture.Pan().onChange((event) =>
    place(view.get().scale, view.get().x + event.changeX, view.get().y + event.changeY),
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((event) => zoomAt(view.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM, event.x, event.y));
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={layout.fill}
        onLayout={({ nativeEvent }) =>
          size.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
        }
      >
        <Animated.View style={[layout.fill, zoomed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
