import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLosses, type Loss } from '../../backup/losses';
import { RowCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ShowMore, useBatches } from '../../components/ui/ShowMore';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';

const SHOWN_AT_FIRST = { inspections: 4, lossesEach: 3 };

function OwnLosses({ title, details }: { title: string; details: string[] }): ReactNode {
  const { shown, next, showMore } = useBatches(details, SHOWN_AT_FIRST.lossesEach);
  return (
    <>
      <View accessible style={[styles.row, next.length > 0 && styles.cutShort]}>
        <Text variant="bodyStrong">{title}</Text>
        {shown.map((words, line) => (
          <Text key={line} variant="meta" color="muted">
            {words}
          </Text>
        ))}
      </View>
      {next.length > 0 && <ShowMore count={next.length} onPress={showMore} />}
    </>
  );
}

interface Props {
  losses: Loss[];
  title?: string;
  detail?: string;
}

/** Names what is damaged or gone, the worst first. */
export function LossList({
  losses,
  title = t('backup.lost'),
  detail = t('backup.lostDetail'),
}: Props): ReactNode {
  const { shown, next, showMore } = useBatches(describeLosses(losses), SHOWN_AT_FIRST.inspections);
  if (losses.length === 0) return null;
  return (
    <>
      <Notice tone="advisory" icon="file-alert-outline" title={title} detail={detail} />
      <RowCard>
        {shown.map((group) => (
          <OwnLosses key={group.inspectionId} {...group} />
        ))}
        {next.length > 0 && <ShowMore count={next.length} onPress={showMore} />}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.gutter, gap: SPACE.tight },
  cutShort: { paddingBottom: 0 },
});
