import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { safetyBadge } from '../../components/findings/looks';
import type { Tool } from '../../components/inspections/tools';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { safetyCountUnder } from '../../domain/report/subjects';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props extends Pick<Tool, 'icon' | 'badge'> {
  screen: Tool['screen'] | 'Codes' | 'Recalls';
  role?: Tool['role'];
  /** Under the badge. */
  caption?: string;
}

export function ToolTile({ screen, icon, badge, role, caption }: Props): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const safety = useReport((report) => (role ? safetyCountUnder(report, role) : 0));
  // Four good pads must not reassure while a brake hose is split.
  const hidesSafety = safety > 0 && badge.tone !== 'safety';
  const under = hidesSafety ? t('overview.inSection') : caption;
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
      <View style={styles.status}>
        <Badge {...(hidesSafety ? safetyBadge(safety) : badge)} />
        {!!under && (
          <Text variant="meta" color="muted">
            {under}
          </Text>
        )}
      </View>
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
  status: { alignItems: 'flex-start', maxWidth: '100%' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
