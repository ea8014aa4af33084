import type { ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { CHECK_DIGIT_INDEX, hasValidCheckDigit, VIN_LENGTH } from '../../domain/vin/checkDigit';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, TARGET } from '../../theme/layout';
import { TONES } from '../../theme/tones';

interface Props {
  vin: string;
  /** The check digit was worked out, so its passing means nothing. */
  recomputed: boolean;
  caret?: number;
  /** A press from a screen reader is on no cell. */
  onPress?: (index?: number) => void;
}

const GROUP_STARTS = [3, 9];
const CELL_GAP = 1.5;
const GROUP_GAP = 4;
const INDEXES = Array.from({ length: VIN_LENGTH }, (_, index) => index);

/** A cell is too narrow to be a target of its own, so the row works out which was touched. */
function touchedCell({ currentTarget, nativeEvent }: GestureResponderEvent): number | undefined {
  const { left, width } = currentTarget.getBoundingClientRect();
  const pitch = (width + CELL_GAP - GROUP_STARTS.length * GROUP_GAP) / VIN_LENGTH;
  return INDEXES.findLast((index) => {
    const gaps = GROUP_STARTS.filter((start) => start <= index).length * GROUP_GAP;
    return nativeEvent.pageX >= left + index * pitch + gaps;
  });
}

/** The 17 characters, grouped 3, 6, 8, with the check digit outlined. */
export function VinCells({ vin, recomputed, caret, onPress }: Props): ReactNode {
  const colors = useColors();
  const whenValid = recomputed ? 'advisory' : 'pass';
  const checkTone =
    vin.length < VIN_LENGTH ? null : TONES[hasValidCheckDigit(vin) ? whenValid : 'fail'];
  const label = `${t('vin.title')} ${[...vin].join(' ')}`;
  const cells = INDEXES.map((index) => {
    const isCheckDigit = index === CHECK_DIGIT_INDEX;
    const tone = index === caret ? TONES.primary : isCheckDigit ? checkTone : null;
    return (
      <View
        key={index}
        style={[
          layout.centered,
          styles.cell,
          GROUP_STARTS.includes(index) && styles.groupStart,
          (isCheckDigit || index === caret) && styles.outlined,
          {
            backgroundColor: colors[tone?.tint ?? 'surface'],
            borderColor: colors[tone?.ink ?? 'outline'],
          },
        ]}
      >
        <Text
          variant="bodyStrong"
          color={tone?.ink}
          centered
          allowFontScaling={false}
          style={styles.character}
        >
          {vin[index]}
        </Text>
      </View>
    );
  });
  return onPress ? (
    <Touch
      aria-label={label}
      accessibilityHint={t('vin.cellsHint')}
      style={styles.cells}
      onPress={(event) => onPress(touchedCell(event))}
    >
      {cells}
    </Touch>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cells}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1, minWidth: 0, height: TARGET.least, borderWidth: 1, borderRadius: 5 },
  groupStart: { marginLeft: GROUP_GAP },
  outlined: { borderWidth: 2 },
  character: { position: 'absolute', width: 20 },
});
