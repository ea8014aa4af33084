import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Touch } from '../../components/ui/Touch';
import type { Point, Size } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { PIN_HALO } from '../../theme/drawing';
import { layout, TARGET } from '../../theme/layout';
import { type Hand, PIN_REACH } from './hand';
import { PinDisc } from './PinDisc';

/** A held pin's halo grows until it shows around the finger. */
const HELD_SCALE = 1.7;

function Halo({ scale = 1 }: { scale?: number }): ReactNode {
  const look = { borderColor: useColors().primary, transform: [{ scale }] };
  return <View style={[StyleSheet.absoluteFill, styles.halo, look]} />;
}

interface Props {
  pin: ReportPin;
  selected: boolean;
  hand: Hand;
}

/** Placed in percent, so it follows a drawing that shrinks without being redrawn. */
export const DraggablePin = memo(function DraggablePin({ pin, selected, hand }: Props): ReactNode {
  const held = useStore(hand.held, (state) => state.pin?.id === pin.id);
  return (
    <GestureDetector gesture={hand.dragFrom(pin)}>
      <View
        collapsable={false}
        style={[styles.target, { left: `${pin.x * 100}%`, top: `${pin.y * 100}%` }]}
      >
        <Touch
          aria-label={t('diagram.pinSpoken', { number: pin.finding.number, title: pin.title })}
          style={[layout.centered, held && styles.leftBehind]}
          onPress={() => hand.press(pin)}
        >
          {selected && <Halo />}
          <PinDisc finding={pin.finding} />
        </Touch>
      </View>
    </GestureDetector>
  );
});

interface CarriedProps {
  hand: Hand;
  at: SharedValue<Point>;
  /** Of the drawing. */
  size: Size;
}

/** The copy of the held pin that follows the finger: one animated view, however many pins there are. */
export function CarriedPin({ hand, at, size: { width, height } }: CarriedProps): ReactNode {
  const { pin } = useStore(hand.held);
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: at.get().x * width }, { translateY: at.get().y * height }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.target, styles.carried, layout.centered, placed]}>
      {pin && <Halo scale={HELD_SCALE} />}
      {pin && <PinDisc finding={pin.finding} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET.least, height: TARGET.least, margin: -PIN_REACH },
  carried: { left: 0, top: 0, pointerEvents: 'none' },
  leftBehind: { opacity: 0.3 },
  halo: { borderWidth: 2, borderRadius: PIN_REACH, backgroundColor: PIN_HALO },
});
