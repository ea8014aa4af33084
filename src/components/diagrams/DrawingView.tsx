import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import type { Crop, Drawing, Shape } from '../../domain/drawings/drawing';
import { useColors } from '../../providers/theme';
import { darkColors } from '../../theme/colors';
import { darkDrawing, type DrawingPalette, lightDrawing } from '../../theme/drawing';
import { FONTS } from '../../theme/typography';

interface ShapeProps {
  shape: Shape;
  palette: DrawingPalette;
}

const ShapePath = memo(function ShapePath({ shape, palette }: ShapeProps): ReactNode {
  return (
    <Path
      d={shape.d}
      fill={shape.fill ? palette[shape.fill] : 'none'}
      stroke={shape.stroke ? palette[shape.stroke] : 'none'}
      strokeWidth={shape.strokeWidth}
      strokeDasharray={shape.dash}
    />
  );
});

interface Props {
  drawing: Drawing;
  /** The part to show; all of it by default. */
  crop?: Crop;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the drawing's proportions at the width or height it is given. The parent names it. */
export const DrawingView = memo(function DrawingView({ drawing, crop, style }: Props): ReactNode {
  const palette = useColors() === darkColors ? darkDrawing : lightDrawing;
  const { x, y, width, height } = crop ?? { x: 0, y: 0, ...drawing };
  return (
    <View aria-hidden style={[styles.untouchable, { aspectRatio: width / height }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
          <G strokeLinejoin="round" strokeLinecap="round">
            {drawing.shapes.map((shape, index) => (
              <ShapePath key={index} shape={shape} palette={palette} />
            ))}
          </G>
          {drawing.labels.map((label, index) => (
            <Text
              key={index}
              x={label.x}
              y={label.y}
              fill={palette[label.fill]}
              fontFamily={FONTS.semibold}
              fontSize={label.size}
              textAnchor={label.anchor}
            >
              {label.text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
