import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteInspectionDialog } from '../../components/inspections/DeleteInspectionDialog';
import { Text } from '../../components/ui/Text';
import { isAltered, reportOf, resendReasonOf } from '../../domain/record/inspection';
import { summarize } from '../../domain/report/summary';
import { useHold } from '../../hooks/useHold';
import {
  useCachedInspection,
  useFailsFingerprint,
  useLoadInspection,
} from '../../hooks/useInspection';
import { useDeleteInspection } from '../../hooks/useInspections';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import type { Listed } from '../../storage/inspections/listing';
import { layout } from '../../theme/layout';
import { InspectionCard } from './InspectionCard';
import { ReplacedRows } from './ReplacedRows';
import { SwipeToDelete } from './SwipeToDelete';

function Unread({ error }: { error: Error | null }): ReactNode {
  return (
    <View style={[layout.stack, styles.waiting]}>
      {error && <Text variant="item">{t('common.inspectionFailed')}</Text>}
      <Text color="muted">{error ? describeError(error) : t('common.loading')}</Text>
    </View>
  );
}

/** A stored summary spares opening the record, unless that fails its fingerprint. */
export const InspectionRow = memo(function InspectionRow({
  listed,
}: {
  listed: Listed;
}): ReactNode {
  const { id, createdAt, corrects, replaced, earlier } = listed;
  const settings = useSettings();
  const suspect = useFailsFingerprint(id, !!listed.summary);
  const { error } = useLoadInspection(id, !listed.summary || suspect);
  const opened = useCachedInspection(id, (inspection) => ({
    summary: summarize(reportOf(inspection, settings)),
    signed: inspection.status === 'signed',
    resend: resendReasonOf(inspection),
    damage: isAltered(inspection) ? ('altered' as const) : null,
  }));
  const { summary, signed, resend } = opened ?? listed;
  // A late recall is known only to the open inspection until the list is next read.
  useHold(id, resend !== listed.resend);
  const damage = error ? 'unopenable' : (opened?.damage ?? null);
  const navigation = useStack();
  const deletion = useDeleteInspection();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SwipeToDelete
        onPress={() =>
          navigation.navigate(summary?.vin === '' ? 'Vin' : 'Overview', { inspectionId: id })
        }
        onDelete={() => setAsking(true)}
      >
        {summary ? (
          <InspectionCard
            summary={summary}
            createdAt={createdAt}
            standing={{ signed, corrects, replaced }}
            damage={damage}
            resend={!!resend}
          />
        ) : (
          <Unread error={error} />
        )}
      </SwipeToDelete>
      {earlier.length > 0 && <ReplacedRows earlier={earlier} />}
      {asking && (
        <DeleteInspectionDialog
          inspectionId={id}
          vehicle={summary}
          createdAt={createdAt}
          signed={signed}
          onDelete={() => deletion.mutate(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ waiting: { minHeight: 98 } });
