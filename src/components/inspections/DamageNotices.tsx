import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptLosses } from '../../domain/inspection/losses';
import { useEdit } from '../../hooks/useEdit';
import { useAltered, useInspection } from '../../hooks/useInspection';
import { type ShownLoss, useLosses } from '../../hooks/useLosses';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ShowMore, useBatches } from '../ui/ShowMore';
import { Text } from '../ui/Text';

/** One lost page can cost dozens of answers, which would bury the screen under them. */
const SHOWN_AT_FIRST = 3;

export function LossRow({ title, detail, open }: ShownLoss): ReactNode {
  if (open) return <ListRow title={title} detail={detail} onPress={open} />;
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="meta" color="muted">
        {detail}
      </Text>
    </View>
  );
}

function Losses(): ReactNode {
  const edit = useEdit();
  const losses = useLosses();
  const { shown, next, showMore } = useBatches(losses, SHOWN_AT_FIRST);
  const count = losses.length;
  if (count === 0) return null;
  const title = t('damage.lossesTitle', { count });
  return (
    <>
      <Notice tone="advisory" icon="alert" title={title} detail={t('damage.lossesDetail')} />
      <RowCard role="group" aria-label={title}>
        {shown.map((loss) => (
          <LossRow key={loss.row} {...loss} />
        ))}
        {next.length > 0 ? (
          <ShowMore count={next.length} onPress={showMore} />
        ) : (
          <View style={styles.row}>
            <Button
              compact
              look="tint"
              icon="check"
              label={t('damage.accept', { count })}
              onPress={() => edit(acceptLosses)}
            />
          </View>
        )}
      </RowCard>
    </>
  );
}

/** What damage has done to the open inspection. Usually nothing. */
export function DamageNotices(): ReactNode {
  const altered = useAltered();
  const addendumLost = useInspection(
    (inspection) => inspection.status === 'signed' && inspection.addendumLost,
  );
  return (
    <>
      {altered && (
        <Notice
          tone="fail"
          icon="file-alert"
          title={t('damage.alteredTitle')}
          detail={t('damage.alteredDetail')}
        />
      )}
      {addendumLost && (
        <Notice
          tone="advisory"
          icon="alert"
          title={t('damage.addendumTitle')}
          detail={t('damage.addendumDetail')}
        />
      )}
      <Losses />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.gutter } });
