import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../providers/theme';
import { layout, SPACE, TARGET } from '../../theme/layout';
import { Text } from '../ui/Text';

interface Props {
  /** Buttons with `grow`, the solid one last. */
  children: ReactNode;
  /** Why the main action is disabled. */
  reason?: string;
}

export function BottomBar({ children, reason }: Props): ReactNode {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.gutter);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      {!!reason && (
        <Text variant="meta" color="muted" centered style={styles.reason}>
          {reason}
        </Text>
      )}
      <View style={[layout.column, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: 10, gap: 6 },
  reason: { paddingHorizontal: SPACE.gutter },
  buttons: {
    flexDirection: 'row',
    gap: SPACE.gap,
    minHeight: TARGET.main,
    paddingHorizontal: SPACE.gutter,
  },
});
