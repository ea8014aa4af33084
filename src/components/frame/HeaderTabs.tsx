import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Tab<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: ReactNode;
  /** Fills the tab, behind its words. */
  backing?: ReactNode;
}

interface TabOptions<Value> {
  /** For tabs beside the title. On a phone, tabs that grow would take the title's room too. */
  snug?: boolean;
  inStrip?: boolean;
  onChoose(value: Value): void;
}

const HeaderTab = memo(function HeaderTab({
  value,
  label,
  icon,
  count,
  backing,
  selected,
  snug,
  inStrip,
  onChoose,
}: Tab<string> & TabOptions<string> & { selected: boolean }): ReactNode {
  const ink = selected ? 'onHeaderChosen' : 'onHeader';
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      ground={selected ? 'headerChosen' : 'headerChip'}
      style={[layout.centered, styles.tab, !snug && styles.growing, inStrip && styles.inStrip]}
      onPress={() => onChoose(value)}
    >
      {backing}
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
  ref?: Ref<View>;
}

export function HeaderTabs<Value extends string>({
  tabs,
  chosen,
  ref,
  ...options
}: HeaderTabsProps<Value>): ReactNode {
  return (
    <View
      ref={ref}
      role="tablist"
      collapsable={false}
      style={[styles.tabs, options.inStrip && styles.growing]}
    >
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
