import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLosses, type Loss } from '../../backup/losses';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';

const SHOWN_AT_FIRST = { inspections: 4, lossesEach: 3 };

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
  const [showingAll, setShowingAll] = useState(false);
  if (losses.length === 0) return null;
  const most = showingAll ? undefined : SHOWN_AT_FIRST;
  const shown = describeLosses(losses)
    .slice(0, most?.inspections)
    .map((group) => ({ ...group, details: group.details.slice(0, most?.lossesEach) }));
  return (
    <>
      <Notice tone="advisory" icon="file-alert-outline" title={title} detail={detail} />
      <RowCard>
        {shown.map(({ inspectionId, title: owner, details }) => (
          <View key={inspectionId} accessible style={styles.row}>
            <Text variant="bodyStrong">{owner}</Text>
            {details.map((words, line) => (
              <Text key={line} variant="meta" color="muted">
                {words}
              </Text>
            ))}
          </View>
        ))}
        {shown.flatMap(({ details }) => details).length < losses.length && (
          <ListRow
            title={t('backup.showAllLost', { count: losses.length })}
            endIcon="chevron-down"
            onPress={() => setShowingAll(true)}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.gutter, gap: SPACE.tight } });
