import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Coverage } from '../../domain/basics/assessment';
import { formatScore } from '../../domain/basics/text/numbers';
import { isPartialScore } from '../../domain/report/coverage';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { ringDash } from '../../theme/drawing';
import { layout } from '../../theme/layout';
import { Text } from '../ui/Text';

interface Props {
  score: number | null;
  coverage: Coverage;
  large?: boolean;
  caption?: string;
}

/** Blue, since the score is not the recommendation. A partial score's ring is broken and empty. */
export function ScoreRing({ score, coverage, large, caption }: Props): ReactNode {
  const colors = useColors();
  const partial = isPartialScore({ score, coverage });
  const words = caption ?? (large && partial && t('findings.partial'));
  const size = large ? 92 : 66;
  const strokeWidth = large ? 6 : 5;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  // “100.0” would touch the ring.
  const [usual, smaller] = large
    ? (['figure', 'title'] as const)
    : (['item', 'bodyStrong'] as const);
  const around = 2 * Math.PI * ring.r;
  const dash = ringDash(around);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('findings.score')} ${formatScore(score)}`}
      style={[layout.centered, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        <Svg width={size} height={size}>
          {partial ? (
            <Circle
              {...ring}
              stroke={colors.outline}
              strokeWidth={2}
              strokeDasharray={[dash, dash]}
            />
          ) : (
            <Circle {...ring} stroke={colors.line} />
          )}
          {!!score && !partial && (
            <Circle
              {...ring}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(around * score) / 100, around]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={score === 100 ? smaller : usual}
        color={partial ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.1}
      >
        {formatScore(score)}
      </Text>
      {!!words && (
        <Text variant="meta" color="muted" maxFontSizeMultiplier={1.1}>
          {words}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fromTheTop: { transform: [{ rotate: '-90deg' }] } });
