import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { DrawingView } from '../../components/diagrams/DrawingView';
import { drawingOf } from '../../domain/drawings/drawings';
import { at } from '../../domain/drawings/paths';
import type { ViewGuide } from '../../domain/templates/views';
import { useReport } from '../../hooks/useInspection';
import { useColors } from '../../providers/theme';

/** Half the width of what the camera sees, over its distance. */
const SPREAD = 0.45;

function fieldOfView({ from, toward }: ViewGuide): string {
  const [x, y] = [(from.y - toward.y) * SPREAD, (toward.x - from.x) * SPREAD];
  return `M${at(from.x, from.y)}L${at(toward.x + x, toward.y + y)}L${at(toward.x - x, toward.y - y)}Z`;
}

/** The vehicle from above: where to stand, which way to look, and a tick at each view taken. */
export function StandMap({ guide, taken }: { guide: ViewGuide; taken: ViewGuide[] }): ReactNode {
  const colors = useColors();
  const plan = useReport((report) => drawingOf(report.drawings[0]).plan);
  if (!plan) return null;
  const { width, height } = plan;
  return (
    <View aria-hidden style={{ width, height }}>
      <DrawingView drawing={plan} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          {taken.map(({ from: { x, y } }, index) => (
            <G key={index}>
              <Circle cx={x} cy={y} r={5} fill={colors.pass} />
              <Path
                d={`M${at(x - 2.5, y)}l2 2l3 -4`}
                fill="none"
                stroke={colors.on}
                strokeWidth={1.5}
              />
            </G>
          ))}
          <Path d={fieldOfView(guide)} fill={colors.primary} opacity={0.35} />
          <Circle
            cx={guide.from.x}
            cy={guide.from.y}
            r={6}
            fill={colors.primary}
            stroke={colors.text}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </View>
  );
}
