import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteInspectionDialog } from '../../components/inspections/DeleteInspectionDialog';
import { Text } from '../../components/ui/Text';
import { reportOf } from '../../domain/record/inspection';
import { summarize } from '../../domain/report/summary';
import { useCachedInspection, useLoadInspection } from '../../hooks/useInspection';
import { useDeleteInspection } from '../../hooks/useInspections';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import type { Listed } from '../../storage/inspections/listing';
import { InspectionCard } from './InspectionCard';
import { SwipeToDelete } from './SwipeToDelete';

interface RowProps extends Listed {
  signed: boolean;
  unreadable?: boolean;
}

function Row({ id, createdAt, summary, signed, unreadable }: RowProps): ReactNode {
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
          <InspectionCard summary={summary} createdAt={createdAt} signed={signed} />
        ) : (
          <View style={styles.waiting}>
            <Text color="muted">
              {t(unreadable ? 'common.inspectionFailed' : 'common.loading')}
            </Text>
          </View>
        )}
      </SwipeToDelete>
      {asking && (
        <DeleteInspectionDialog
          title={summary?.title ?? t('common.inspection')}
          signed={signed}
          onDelete={() => deletion.mutate(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function DraftRow(listed: Listed): ReactNode {
  const settings = useSettings();
  const { isError } = useLoadInspection(listed.id);
  const summary = useCachedInspection(listed.id, (draft) => summarize(reportOf(draft, settings)));
  return <Row {...listed} summary={summary} signed={false} unreadable={isError} />;
}

export const InspectionRow = memo(function InspectionRow({
  listed,
}: {
  listed: Listed;
}): ReactNode {
  return listed.summary ? <Row {...listed} signed /> : <DraftRow {...listed} />;
});

const styles = StyleSheet.create({ waiting: { minHeight: 98 } });
