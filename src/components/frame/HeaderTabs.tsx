import { memo, type ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Tab<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: ReactNode;
}

interface TabOptions<Value> {
  /** For tabs beside the title. On a phone, tabs that grow would take the title's room too. */
  snug?: boolean;
  onChoose(value: Value): void;
  /** Tells where each tab lies, for a strip that scrolls. */
  onPlaced?(value: Value, place: LayoutRectangle): void;
}

const HeaderTab = memo(function HeaderTab({
  value,
  label,
  icon,
  count,
  selected,
  snug,
  onChoose,
  onPlaced,
}: Tab<string> & TabOptions<string> & { selected: boolean }): ReactNode {
  const ink = selected ? 'onHeaderChosen' : 'onHeader';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      ground={selected ? 'headerChosen' : 'headerChip'}
      style={[layout.centered, styles.tab, !snug && styles.growing, onPlaced && styles.inStrip]}
      onLayout={onPlaced && ((event) => onPlaced(value, event.nativeEvent.layout))}
      onPress={() => onChoose(value)}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="bodyStrong" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {!!count && (
        <Text variant="metaStrong" color={ink} tabular>
          {count}
        </Text>
      )}
    </Touch>
  );
});

export interface HeaderTabsProps<Value> extends TabOptions<NoInfer<Value>> {
  tabs: Tab<Value>[];
  chosen: Value;
}

export function HeaderTabs<Value extends string>({
  tabs,
  chosen,
  ...options
}: HeaderTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <HeaderTab key={tab.value} {...tab} {...options} selected={tab.value === chosen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: SPACE.tight },
  tab: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.card,
  },
  growing: { flexGrow: 1 },
  // All that a 320 dp phone shows of the strip.
  inStrip: { maxWidth: 240 },
  label: { maxWidth: 200, flexShrink: 1 },
});
