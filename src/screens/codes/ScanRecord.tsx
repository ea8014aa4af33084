import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoShelf } from '../../components/photos/PhotoShelf';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { recordCleanElsewhere } from '../../domain/inspection/scanEdits';
import type { ReportScan } from '../../domain/report/report';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { EarlierCodes } from './CodeList';
import { DiscLine } from './DiscLine';
import { ScanResults } from './ScanResults';

const PREPARATIONS = [
  ['plug', 'power-plug-outline'],
  ['ignition', 'car-key'],
  ['connect', 'bluetooth'],
] as const;

function Instructions(): ReactNode {
  return (
    <Card style={styles.instructions}>
      <DiscLine
        icon="engine-outline"
        title={t('codes.emptyTitle')}
        detail={t('codes.emptyDetail')}
      />
      <Divider />
      {PREPARATIONS.map(([step, icon]) => (
        <View key={step} style={layout.row}>
          <View style={[layout.centered, styles.sign]}>
            <Icon name={icon} color="primary" />
          </View>
          <Text style={layout.fill}>{t(`codes.prepare.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

function Outcome({ scan, locked }: { scan: ReportScan; locked: boolean }): ReactNode {
  if (scan.state !== 'notRecorded' && scan.state !== 'noScan') return <ScanResults scan={scan} />;
  return (
    <>
      {scan.state === 'notRecorded' && !locked ? (
        <Instructions />
      ) : (
        <Card>
          <DiscLine
            icon="engine-off-outline"
            tone="neutral"
            title={scan.headline}
            detail={scan.noScanReason}
          />
        </Card>
      )}
      <EarlierCodes />
    </>
  );
}

/** Offered only while nothing that was read or typed could contradict it. */
function CleanElsewhereButton({ scan }: { scan: ReportScan }): ReactNode {
  const editWithUndo = useUndoableEdit();
  if (scan.adapter || scan.codes.length > 0) return null;
  const recorded = scan.state === 'cleanElsewhere';
  const step = recorded ? 'withdraw' : 'record';
  return (
    <Button
      compact
      look="tint"
      icon={recorded ? 'eraser' : 'check'}
      label={t(`codes.otherTool.${step}`)}
      onPress={() =>
        editWithUndo(t(`codes.otherTool.${step}Done`), recordCleanElsewhere(!recorded))
      }
    />
  );
}

/** What the inspection holds about the scan, or how to make one. */
export function ScanRecord({ scan }: { scan: ReportScan }): ReactNode {
  const { locked } = useOpenInspection();
  return (
    <>
      <Outcome scan={scan} locked={locked} />
      {(!locked || scan.photos.length > 0) && (
        <Card>
          <PhotoShelf evidence={scan} />
          {!locked && (
            <Text variant="meta" color="muted">
              {t('codes.photoHint')}
            </Text>
          )}
          {!locked && <CleanElsewhereButton scan={scan} />}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACE.gutter, paddingBottom: SPACE.sheet },
  sign: { width: 44 },
});
