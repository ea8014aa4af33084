import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { matchesSearch, searchWords } from '../../domain/basics/text/search';
import type { ModelChoice } from '../../hooks/useLookups';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

const MOST_WITHOUT_SEARCH = 6;

export function ModelNameDialog({
  names,
  chosen,
  choose,
  onClose,
}: ModelChoice & { onClose: () => void }): ReactNode {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const shown = names.filter((name) => matchesSearch(name, words));
  const take = (name: string | null): void => {
    onClose();
    if (name !== chosen) choose(name);
  };
  return (
    <Dialog
      title={t('recalls.name.title')}
      detail={t('recalls.name.detail')}
      onDismiss={onClose}
      action={
        chosen
          ? { look: 'tint', label: t('recalls.name.none'), onPress: () => take(null) }
          : undefined
      }
    >
      {names.length > MOST_WITHOUT_SEARCH && (
        <SearchField label={t('recalls.name.search')} value={search} onChangeText={setSearch} />
      )}
      <View role="radiogroup" aria-label={t('recalls.name.title')} style={styles.names}>
        {shown.map((name) => (
          <Touch
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === chosen}
            ground={name === chosen ? 'primaryTint' : undefined}
            style={[layout.row, styles.name]}
            onPress={() => take(name)}
          >
            {name === chosen ? (
              <Icon name="radiobox-marked" color="primary" />
            ) : (
              <Icon name="radiobox-blank" color="muted" />
            )}
            <Text variant="bodyStrong" style={layout.fill}>
              {name}
            </Text>
          </Touch>
        ))}
      </View>
      {shown.length === 0 && <Text color="muted">{t('recalls.name.noMatch')}</Text>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  names: { gap: SPACE.tight },
  name: { paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.field },
});
