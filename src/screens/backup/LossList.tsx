import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLoss, type Loss, lossKey } from '../../backup/losses';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';

const SHOWN_AT_FIRST = 5;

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
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (losses.length === 0) return null;
  return (
    <>
      <Notice tone="advisory" icon="file-alert-outline" title={title} detail={detail} />
      <RowCard>
        {losses.slice(0, shown).map((loss) => {
          const words = describeLoss(loss);
          return (
            <View key={lossKey(loss)} accessible style={styles.row}>
              <Text variant="bodyStrong">{words.title}</Text>
              <Text variant="meta" color="muted">
                {words.detail}
              </Text>
            </View>
          );
        })}
        {losses.length > shown && (
          <ListRow
            title={t('backup.showAllLost', { count: losses.length })}
            endIcon="chevron-down"
            onPress={() => setShown(Infinity)}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.gutter } });
