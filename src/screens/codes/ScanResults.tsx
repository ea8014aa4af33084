import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeProps } from '../../components/ui/Badge';
import { Card, RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import type { ReportScan } from '../../domain/report/report';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { AdapterCard } from './AdapterCard';
import { CodeList, EarlierCodes } from './CodeList';
import { MonitorGrid } from './MonitorGrid';

function extentBadge({ state }: ReportScan): BadgeProps {
  return state === 'complete'
    ? { tone: 'primary', icon: 'check-bold', label: t('codes.states.complete') }
    : { tone: 'advisory', icon: 'alert', label: t('codes.states.partial') };
}

/** A scan that was read, in full or in part, or typed. */
export function ScanResults({ scan }: { scan: ReportScan }): ReactNode {
  const { adapter, clearedTitle, clearedNotice, facts, statements } = scan;
  return (
    <>
      {adapter && <AdapterCard name={adapter.name} badge={extentBadge(scan)} />}
      {scan.lampOn && <Notice tone="advisory" icon="engine" title={t('codes.lampOn')} />}
      {clearedNotice !== '' && (
        <Notice tone="advisory" icon="alert" title={clearedTitle} detail={clearedNotice} />
      )}
      <CodeList scan={scan} />
      <EarlierCodes />
      <MonitorGrid scan={scan} />
      {facts.length > 0 && (
        <>
          <Heading title={t('codes.facts')} />
          <RowCard role="group" aria-label={t('codes.facts')}>
            {facts.map(({ label, value }) => (
              <View key={label} accessible style={[layout.spread, styles.fact]}>
                <Text style={layout.fill}>{label}</Text>
                <Text variant="bodyStrong">{value}</Text>
              </View>
            ))}
          </RowCard>
        </>
      )}
      <Heading title={t('codes.inReport')} />
      <Card>
        {statements.map((statement) => (
          <Text key={statement} variant="meta">
            {statement}
          </Text>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: SPACE.gutter } });
