import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { CHECK_DIGIT_INDEX, hasValidCheckDigit, VIN_LENGTH } from '../../domain/vin/checkDigit';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, TARGET } from '../../theme/layout';
import { TONES } from '../../theme/tones';

interface Props {
  vin: string;
  caret?: number;
}

const GROUP_STARTS = [3, 9];

/** The 17 characters, grouped 3, 6, 8, with the check digit outlined. */
export function VinCells({ vin, caret }: Props): ReactNode {
  const colors = useColors();
  const checkTone =
    vin.length < VIN_LENGTH ? null : TONES[hasValidCheckDigit(vin) ? 'pass' : 'fail'];
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('vin.title')} ${[...vin].join(' ')}`}
      style={styles.cells}
    >
      {Array.from({ length: VIN_LENGTH }, (_, index) => {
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: 1.5 },
  cell: { flex: 1, minWidth: 0, height: TARGET.least, borderWidth: 1, borderRadius: 5 },
  groupStart: { marginLeft: 4 },
  outlined: { borderWidth: 2 },
  character: { position: 'absolute', width: 20 },
});
