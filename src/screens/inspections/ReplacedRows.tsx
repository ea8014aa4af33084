import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { formatDateTime } from '../../domain/basics/text/dates';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import type { Listed } from '../../storage/inspections/listing';
import { SPACE } from '../../theme/layout';

/** Under a corrected report's card: those that it replaces. */
export function ReplacedRows({ earlier }: Pick<Listed, 'earlier'>): ReactNode {
  const navigation = useStack();
  return (
    <RowCard style={styles.under}>
      {earlier.map(({ id, signedAt }) => (
        <ListRow
          key={id}
          leading={<Icon name="history" size={20} color="muted" />}
          title={t('corrections.replaced')}
          detail={t('common.signedOn', { date: formatDateTime(signedAt) })}
          onPress={() => navigation.navigate('Overview', { inspectionId: id })}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ under: { marginLeft: SPACE.sheet, marginTop: -SPACE.tight } });
