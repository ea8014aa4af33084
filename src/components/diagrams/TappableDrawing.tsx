import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { Drawing } from '../../domain/drawings/drawing';
import { distance } from '../../domain/drawings/outlines';
import { fractionOf, type Point, type Size } from '../../domain/drawings/paths';
import { takeTap } from '../ui/secondTouch';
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

export function TappableDrawing({ drawing, label, onTap, overlay, style }: Props): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  // Only the start of a press says where on the drawing it is.
  const down = useRef<{ onDrawing: Point; onPage: Point }>(null);
  const begin = ({
    nativeEvent: { locationX, locationY, pageX, pageY },
  }: GestureResponderEvent): void => {
    down.current = { onDrawing: { x: locationX, y: locationY }, onPage: { x: pageX, y: pageY } };
  };
  const finish = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    if (!size || !down.current) return;
    const { onDrawing, onPage } = down.current;
    if (distance(onPage, { x: pageX, y: pageY }) < TAP_SLOP && takeTap())
      onTap(fractionOf(onDrawing, size));
  };
  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <Pressable role="img" aria-label={label} tabIndex={-1} onPressIn={begin} onPress={finish}>
        <DrawingView drawing={drawing} />
      </Pressable>
      {size && overlay?.(size)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 560, alignSelf: 'center' } });
