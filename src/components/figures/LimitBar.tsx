import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Band } from '../../domain/basics/bands';
import { formatNumber } from '../../domain/basics/text/numbers';
import { type Format, namedEnds } from '../../domain/topics/items/figureWords';
import { type Bands, gradeFigure, passingBand } from '../../domain/topics/items/grade';
import { limitScale } from '../../domain/topics/items/limitScale';
import { useColors } from '../../providers/theme';
import { TONES } from '../../theme/tones';
import { OUTCOME_LOOKS } from '../findings/looks';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  format: Format;
  bands: Bands;
  figures: number[];
}

const MARKER = 32;
const LABEL = 96;

/** Where the figures lie against the pass band and the fail limits. The words beside it say the same. */
export function LimitBar({ format, bands, figures }: Props): ReactNode {
  const colors = useColors();
  const percent = limitScale([bands], figures);
  if (!percent) return null;

  const stretch = ({ min, max }: Band, backgroundColor: string): ViewStyle => ({
    left: `${min === null ? 0 : percent(min)}%`,
    right: `${max === null ? 0 : 100 - percent(max)}%`,
    backgroundColor,
  });
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.track, { backgroundColor: colors.fail }]}>
        <View style={[styles.band, stretch(bands.failOutside, colors.amber)]} />
        <View style={[styles.band, stretch(passingBand(bands), colors.pass)]} />
      </View>
      {[...new Set(Object.values(namedEnds(format, bands)))].map(
        (limit) =>
          limit !== null && (
            <Text
              key={limit}
              variant="metaStrong"
              centered
              tabular
              style={[styles.limit, { left: `${percent(limit)}%` }]}
            >
              {formatNumber(limit)}
            </Text>
          ),
      )}
      {figures.map((figure, index) => (
        <View key={index} style={[styles.marker, { left: `${percent(figure)}%` }]}>
          <Icon
            name="triangle-small-down"
            size={MARKER}
            color={TONES[OUTCOME_LOOKS[gradeFigure(bands, figure)].tone].ink}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  limit: { position: 'absolute', top: 22, width: LABEL, marginLeft: -LABEL / 2 },
  frame: { paddingTop: 12, paddingBottom: 18, pointerEvents: 'none' },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, bottom: 0 },
  marker: { position: 'absolute', top: -12, marginLeft: -MARKER / 2 },
});
