import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { ReportScan } from '../../domain/report/report';
import type { ReportMonitor } from '../../domain/topics/codes/assessScan';
import { t } from '../../i18n';
import type { ColorName } from '../../theme/colors';
import { layout, SPACE } from '../../theme/layout';

const STATUS_ICONS: Record<ReportMonitor['status'], { name: IconName; color: ColorName }> = {
  incomplete: { name: 'progress-clock', color: 'advisory' },
  complete: { name: 'check-circle', color: 'pass' },
  na: { name: 'minus-circle-outline', color: 'muted' },
};

export function MonitorGrid({
  scan: { monitors, monitorSummary },
}: {
  scan: ReportScan;
}): ReactNode {
  if (monitors.length === 0) return null;
  return (
    <>
      <Heading title={t('codes.monitors')} aside={monitorSummary} />
      <Card role="group" aria-label={t('codes.monitors')} style={styles.grid}>
        {monitors.map(({ name, status, label }) => (
          <View key={name} accessible style={[layout.row, styles.cell]}>
            <Icon size={20} {...STATUS_ICONS[status]} />
            <View style={layout.fill}>
              <Text variant="metaStrong">{name}</Text>
              <Text variant="meta" color={status === 'incomplete' ? 'advisory' : 'muted'}>
                {label}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: SPACE.gap },
  cell: { width: '50%', paddingVertical: SPACE.tight, paddingRight: SPACE.tight },
});
