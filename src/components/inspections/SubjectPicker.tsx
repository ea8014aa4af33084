import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '../../domain/basics/text/phrases';
import type { Evidence } from '../../domain/report/finding';
import type { LeftOutItem } from '../../domain/report/scoreSheet';
import { searchLeftOut, searchSubjects } from '../../domain/report/searchSubjects';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { BringBackLabel } from '../facts/LeftOutItems';
import { findingBadge } from '../findings/looks';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

interface Props {
  onPick: (evidence: Evidence) => void;
  /** With this, the items that do not apply are found too, after the rest. */
  onBringBack?: (item: LeftOutItem) => void;
}

/** Finds any item, tire, brake corner, panel, pin or view of the open inspection by name. */
export function SubjectPicker({ onPick, onBringBack }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  const subjects = useReport((report) => [
    ...searchSubjects(report, search),
    ...(onBringBack ? searchLeftOut(report, search) : []),
  ]);
  return (
    <View style={[layout.fill, { backgroundColor: useColors().surface }]}>
      <View style={layout.page}>
        <SearchField
          label={t('section.findPlaceholder')}
          value={search}
          onChangeText={setSearch}
          autoFocus
        />
      </View>
      {subjects.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('section.nothingFound')}
          detail={t('section.nothingFoundDetail')}
        />
      ) : (
        <FlatList
          data={subjects}
          keyExtractor={({ subject }) => subject}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          contentContainerStyle={[layout.column, styles.list, { paddingBottom }]}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) =>
            'finding' in item ? (
              <ListRow
                title={item.title}
                detail={item.sectionTitle}
                trailing={item.finding && <Badge {...findingBadge(item.finding)} />}
                onPress={() => onPick(item)}
              />
            ) : (
              <ListRow
                title={item.title}
                detail={dotted(item.sectionTitle, t('facts.notOnList'))}
                trailing={<BringBackLabel />}
                endIcon={null}
                onPress={() => onBringBack?.(item)}
              />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACE.sheet } });
