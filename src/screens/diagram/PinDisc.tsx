import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_LOOKS } from '../../components/findings/looks';
import { Text } from '../../components/ui/Text';
import type { Finding } from '../../domain/report/finding';
import { useColors } from '../../providers/theme';
import { layout } from '../../theme/layout';
import { toneColors } from '../../theme/tones';

const DIAMETER = 28;

/** The finding's number, on the colour of its severity. */
export function PinDisc({ finding }: { finding: Finding }): ReactNode {
  const colors = useColors();
  const { ground, ink } = toneColors(SEVERITY_LOOKS[finding.severity].tone, true);
  const paint = { backgroundColor: colors[ground], borderColor: colors.text };
  return (
    <View style={[layout.centered, styles.disc, paint]}>
      <Text
        variant={finding.number < 10 ? 'bodyStrong' : 'metaStrong'}
        color={ink}
        maxFontSizeMultiplier={1.1}
      >
        {finding.number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: DIAMETER,
    height: DIAMETER,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: DIAMETER / 2,
  },
});
