import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Evidence } from '../../domain/report/finding';
import { searchSubjects } from '../../domain/report/searchSubjects';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { findingBadge } from '../findings/looks';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

/** Finds any item, tire, brake corner, panel, pin or view of the open inspection by name. */
export function SubjectPicker({ onPick }: { onPick: (evidence: Evidence) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  const subjects = useReport((report) => searchSubjects(report, search));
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
          renderItem={({ item }) => (
            <ListRow
              title={item.title}
              detail={item.sectionTitle}
              trailing={item.finding && <Badge {...findingBadge(item.finding)} />}
              onPress={() => onPick(item)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACE.sheet } });
