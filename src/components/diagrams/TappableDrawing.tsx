import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Drawing } from '../../domain/diagrams/drawing';
import { fractionOf, type Point, type Size } from '../../domain/diagrams/paths';
import { DrawingView } from './DrawingView';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  drawing: Drawing;
  label: string;
  onTap: (fraction: Point) => void;
  /** What lies on top of the drawing and takes its own touches. */
  overlay?: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A finger that travels further is scrolling or dragging. */
export const TAP_SLOP = 10;
/** A gloved tap is a slow one. */
export const LONGEST_TAP_MS = 1500;

export function TappableDrawing({ drawing, label, onTap, overlay, style }: Props): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((event, tapped) => {
      if (tapped && size) onTap(fractionOf(event, size));
    });
  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={label} collapsable={false}>
          <DrawingView drawing={drawing} />
        </View>
      </GestureDetector>
      {size && overlay?.(size)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 560, alignSelf: 'center' } });
