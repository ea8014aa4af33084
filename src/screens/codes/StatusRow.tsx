import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { layout, SPACE } from '../../theme/layout';

interface Props {
  label: string;
  icon: IconName;
  color: ColorName;
  /** Shows a spinner in place of the icon. */
  busy: boolean;
  /** As tall as a list row with a disc. */
  tall?: boolean;
}

export function StatusRow({ label, icon, color, busy, tall }: Props): ReactNode {
  const { primary } = useColors();
  return (
    <View style={[layout.row, styles.row, tall && styles.tall]}>
      <View style={[layout.centered, styles.sign]}>
        {busy ? (
          <ActivityIndicator color={primary} aria-hidden />
        ) : (
          <Icon name={icon} color={color} />
        )}
      </View>
      <Text
        variant={busy ? 'bodyStrong' : 'body'}
        color={busy ? 'text' : 'muted'}
        style={layout.fill}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.gutter, minHeight: 32 },
  tall: { minHeight: 64 },
  sign: { width: 24 },
});
