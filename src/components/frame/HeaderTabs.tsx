import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Tab<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: string;
  onLayout?: ViewProps['onLayout'];
}

interface Props<Value> {
  tabs: Tab<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function HeaderTabs<Value extends string>({
  tabs,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label, icon, count, onLayout }) => {
        const selected = value === chosen;
        const ink = selected ? 'onHeaderChosen' : 'onHeader';
        return (
          <Touch
            key={value}
            role="tab"
            aria-selected={selected}
            ground={selected ? 'headerChosen' : 'headerChip'}
            style={[layout.centered, styles.tab]}
            onLayout={onLayout}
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: SPACE.tight },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.card,
  },
  label: { maxWidth: 200 },
});
