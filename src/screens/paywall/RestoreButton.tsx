import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props {
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RestoreButton({ busy, disabled, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touch
      ground="headerChip"
      disabled={disabled}
      aria-busy={busy}
      style={[layout.row, styles.button]}
      onPress={onPress}
    >
      {busy && <ActivityIndicator color={colors.onHeader} aria-hidden />}
      <Text variant="bodyStrong" color="onHeader" style={layout.shrink}>
        {t('paywall.restore')}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: SPACE.sheet, borderRadius: RADIUS.card },
});
