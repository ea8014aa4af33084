import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tool } from '../../components/inspections/tools';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props extends Pick<Tool, 'icon' | 'badge'> {
  screen: Tool['screen'] | 'Codes' | 'Recalls';
}

export function ToolTile({ screen, icon, badge }: Props): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  return (
    <Touch
      ground="surface"
      style={[layout.raised, styles.tile]}
      onPress={() => navigation.navigate(screen, { inspectionId })}
    >
      <View style={styles.name}>
        <Icon name={icon} size={22} color="primary" />
        <Text variant="bodyStrong">{t(`overview.tools.${screen}`)}</Text>
      </View>
      <Badge {...badge} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 106,
    alignItems: 'flex-start',
    gap: SPACE.gap,
    padding: 10,
    paddingRight: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
