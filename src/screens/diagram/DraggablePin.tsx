import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TAP_SLOP } from '../../components/diagrams/TappableDrawing';
import { Touch } from '../../components/ui/Touch';
import type { Point, Size } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { PIN_HALO } from '../../theme/drawing';
import { layout, TARGET } from '../../theme/layout';
import { PinDisc } from './PinDisc';

interface Props {
  pin: ReportPin;
  /** Of the drawing that it lies on. */
  size: Size;
  selected: boolean;
  onOpen: () => void;
  /** Also called for a signed pin, which stays put, so that the refusal can be shown. */
  onDrop: (fraction: Point) => void;
}

const RADIUS = TARGET.least / 2;
/** Less than a scroll view waits for, so that a drag which starts on a pin never scrolls. */
const CLAIM_DISTANCE = 2;
/** A held pin's halo grows until it shows around the finger. */
const HELD_SCALE = 1.7;

export function DraggablePin({ pin, size, selected, onOpen, onDrop }: Props): ReactNode {
  const { x, y } = pin;
  const { width, height } = size;
  const { locked } = useOpenInspection();
  const borderColor = useColors().primary;
  const position = useSharedValue({ x, y });
  const grip = useSharedValue({ x: 0, y: 0 });
  const held = useSharedValue(false);
  const dragged = useSharedValue(false);
  useEffect(() => position.set({ x, y }), [position, x, y]);

  // A pan's own translation leaves out the travel before it began, so measure from the touch.
  const under = (finger: { absoluteX: number; absoluteY: number }): Point => {
    'worklet';
    return {
      x: clamp(x + (finger.absoluteX - grip.get().x) / width, 0, 1),
      y: clamp(y + (finger.absoluteY - grip.get().y) / height, 0, 1),
    };
  };
  const drag = Gesture.Pan()
    .minDistance(CLAIM_DISTANCE)
    .maxPointers(1)
    .onBegin((event) => {
      grip.set({ x: event.absoluteX, y: event.absoluteY });
      held.set(!locked);
      dragged.set(false);
    })
    .onStart(() => dragged.set(true))
    .onUpdate((event) => {
      if (!locked) position.set(under(event));
    })
    .onEnd((event, released) => {
      const to = under(event);
      // A gloved tap wobbles, and must not shift the pin.
      const moved = Math.hypot((to.x - x) * width, (to.y - y) * height) >= TAP_SLOP;
      position.set(released && moved && !locked ? to : { x, y });
      if (released && moved) scheduleOnRN(onDrop, to);
      else if (released) scheduleOnRN(onOpen);
    })
    .onFinalize(() => held.set(false));
  const press = (): void => {
    // The end of a drag can arrive as a press too.
    if (!dragged.get()) onOpen();
    dragged.set(false);
  };

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x * width },
      { translateY: position.get().y * height },
    ],
  }));
  const halo = useAnimatedStyle(() => ({
    opacity: selected || held.get() ? 1 : 0,
    transform: [{ scale: held.get() ? HELD_SCALE : 1 }],
  }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.target, placed]}>
        <Touch
          aria-label={t('diagram.pinSpoken', { number: pin.finding.number, title: pin.title })}
          style={layout.centered}
          onPress={press}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.halo, { borderColor }, halo]} />
          <PinDisc finding={pin.finding} />
        </Touch>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: -RADIUS, top: -RADIUS },
  halo: { borderWidth: 2, borderRadius: RADIUS, backgroundColor: PIN_HALO },
});
