import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touch } from '../components/ui/Touch';
import { t } from '../i18n';
import { useColors } from '../providers/theme';
import { InspectionsScreen } from '../screens/inspections/InspectionsScreen';
import { layout } from '../theme/layout';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const TAB_ICONS = {
  Inspections: 'clipboard-check',
  Templates: 'file-document-multiple',
  Settings: 'cog',
} as const;
type TabName = keyof typeof TAB_ICONS;

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      <View role="tablist" style={[layout.column, layout.row]}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const selected = index === state.index;
          const ink = selected ? 'primary' : 'muted';
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={selected}
              style={[layout.fill, layout.centered, styles.tab]}
              onPress={() => navigation.navigate(name)}
            >
              <View
                style={[
                  layout.centered,
                  styles.pill,
                  { backgroundColor: colors[selected ? 'primaryTint' : 'surface'] },
                ]}
              >
                <Icon
                  name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                  color={ink}
                />
              </View>
              <Text variant="metaStrong" color={ink} maxFontSizeMultiplier={1.3}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Inspections" component={InspectionsScreen} />
      <Tabs.Screen name="Templates" component={TemplatesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { gap: 2, paddingVertical: 6 },
  pill: { width: 64, height: 32, borderRadius: 16 },
});
