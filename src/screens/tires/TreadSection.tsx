import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { Text } from '../../components/ui/Text';
import type { Tread, TreadUnit } from '../../domain/basics/tread';
import type { ReportTire } from '../../domain/report/report';
import { treadProfile } from '../../domain/topics/tires/profile';
import { useColors } from '../../providers/theme';
import { SPACE } from '../../theme/layout';
import { limitLegend } from './tireWords';

interface Props {
  tire: ReportTire;
  threshold: Tread;
  unit: TreadUnit;
  /** For a row, without the limit's label. */
  small?: boolean;
}

const LARGE = { width: 342, height: 68 };
const SMALL = { width: 56, height: 26 };
const LEGEND_WIDTH = 21;

/** The tire in cross-section. Decorative: the figures beside it say the same. */
export function TreadSection({ tire, threshold, unit, small }: Props): ReactNode {
  const colors = useColors();
  const size = small ? SMALL : LARGE;
  const { blocks, casing, limitY } = treadProfile(tire.points, threshold, size);
  const limit = { x1: 0, x2: size.width, y1: limitY, y2: limitY };
  const dashes = {
    stroke: colors.text,
    strokeWidth: small ? 1 : 1.5,
    strokeDasharray: small ? '2 2' : '5 3',
  };
  const paints = {
    ok: { fill: colors.muted },
    low: { fill: colors.fail },
    blank: { fill: 'none', stroke: colors.outline, strokeDasharray: '2 3' },
  };
  return (
    <View aria-hidden style={small && SMALL}>
      {!small && (
        <View style={styles.legend}>
          <Svg width={LEGEND_WIDTH} height={2}>
            <Line x1={0} x2={LEGEND_WIDTH} y1={1} y2={1} {...dashes} />
          </Svg>
          <Text variant="metaStrong">{limitLegend(threshold, unit)}</Text>
        </View>
      )}
      <Svg
        width="100%"
        height={size.height}
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="none"
      >
        {blocks.map(({ path, state }, index) => (
          <Path key={index} d={path} {...paints[state]} />
        ))}
        <Rect {...casing} fill={colors.text} />
        <Line {...limit} stroke={colors.surface} strokeWidth={small ? 1 : 3} />
        <Line {...limit} {...dashes} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACE.tight },
});
