import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenInspectionProvider } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const { tint, ink } = TONES.advisory;

/** Under the header of every screen of a report that a correction has replaced. */
export function ReplacedStrip(): ReactNode {
  const colors = useColors();
  if (!use(OpenInspectionProvider)?.replaced) return null;
  return (
    <View style={[layout.row, layout.centered, styles.strip, { backgroundColor: colors[tint] }]}>
      <Icon name="history" size={18} color={ink} />
      <Text variant="metaStrong" color={ink} style={layout.shrink}>
        {t('corrections.replacedTitle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { padding: SPACE.gap } });
