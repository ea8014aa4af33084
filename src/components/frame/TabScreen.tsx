import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../providers/theme';
import { darkColors } from '../../theme/colors';
import { layout, SPACE } from '../../theme/layout';
import { FAB_CLEARANCE } from '../ui/Fab';
import { Text } from '../ui/Text';
import { ScreenToastPlace } from './ToastPlace';
import { UnsavedNotice } from './UnsavedNotice';

interface Props {
  title: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Under the title, such as a search field. */
  strip?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, strip, fab, children }: Props): ReactNode {
  const colors = useColors();
  const focused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={layout.fill}>
      {focused && <StatusBar style={colors === darkColors ? 'light' : 'dark'} />}
      <View
        style={[
          styles.header,
          { paddingTop, backgroundColor: colors.surface, borderColor: colors.line },
        ]}
      >
        <View style={[layout.column, styles.title]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="tabTitle">
              {title}
            </Text>
            <View style={styles.action}>{action}</View>
          </View>
          {strip}
        </View>
      </View>
      <UnsavedNotice />
      {children}
      <ScreenToastPlace style={!!fab && styles.aboveFab} />
      {fab}
    </View>
  );
}

const styles = StyleSheet.create({
  aboveFab: { marginBottom: FAB_CLEARANCE - SPACE.gutter },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACE.gap,
  },
  // Its target is taller than the title, which stays where the other tabs have theirs.
  action: { marginVertical: -SPACE.gap, marginRight: -SPACE.gap },
  header: { borderBottomWidth: 1 },
  title: { padding: SPACE.sheet, paddingBottom: SPACE.gutter, gap: SPACE.gutter },
});
