import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Touch } from '../../components/ui/Touch';
import type { Point, Size } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { PIN_HALO } from '../../theme/drawing';
import { layout, TARGET } from '../../theme/layout';
import { PinDisc } from './PinDisc';

/** The pin under a finger, and the fraction of the drawing that it has been carried to. */
export interface Held extends Point {
  id: string;
}

interface Props {
  pin: ReportPin;
  /** Of the drawing that it lies on. */
  size: Size;
  selected: boolean;
  held: SharedValue<Held | null>;
  drag: PanGesture;
  onPress: () => void;
}

export const PIN_REACH = TARGET.least / 2;
/** A held pin's halo grows until it shows around the finger. */
const HELD_SCALE = 1.7;

export function DraggablePin({ pin, size, selected, held, drag, onPress }: Props): ReactNode {
  const { id, x, y } = pin;
  const { width, height } = size;
  const borderColor = useColors().primary;
  const placed = useAnimatedStyle(() => {
    const carried = held.get();
    const at = carried?.id === id ? carried : { x, y };
    return { transform: [{ translateX: at.x * width }, { translateY: at.y * height }] };
  });
  const halo = useAnimatedStyle(() => {
    const isHeld = held.get()?.id === id;
    return { opacity: selected || isHeld ? 1 : 0, transform: [{ scale: isHeld ? HELD_SCALE : 1 }] };
  });
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.target, placed]}>
        <Touch
          aria-label={t('diagram.pinSpoken', { number: pin.finding.number, title: pin.title })}
          style={layout.centered}
          onPress={onPress}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.halo, { borderColor }, halo]} />
          <PinDisc finding={pin.finding} />
        </Touch>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', left: -PIN_REACH, top: -PIN_REACH },
  halo: { borderWidth: 2, borderRadius: PIN_REACH, backgroundColor: PIN_HALO },
});
