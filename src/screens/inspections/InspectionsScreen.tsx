import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { TabScreen } from '../../components/frame/TabScreen';
import { CarDrawing } from '../../components/inspections/CarDrawing';
import { Button } from '../../components/ui/Button';
import { cardList } from '../../components/ui/cardList';
import { Busy, EmptyState } from '../../components/ui/EmptyState';
import { Fab, FAB_CLEARANCE } from '../../components/ui/Fab';
import { Heading } from '../../components/ui/Heading';
import { SearchField } from '../../components/ui/SearchField';
import { wallClock } from '../../domain/basics/text/dates';
import { useInspectionList } from '../../hooks/useInspections';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { useServices } from '../../providers/services';
import type { Listed } from '../../storage/inspections/listing';
import { layout, SPACE } from '../../theme/layout';
import { InspectionRow } from './InspectionRow';

const SPACING = cardList(SPACE.gap, { paddingBottom: FAB_CLEARANCE });

function dayName({ createdAt }: Listed, now: Date): string {
  const day = wallClock(createdAt);
  if (day.isSame(now, 'day')) return t('inspections.today');
  if (day.isSame(dayjs(now).subtract(1, 'day'), 'day')) return t('inspections.yesterday');
  return day.format(day.isSame(now, 'year') ? 'dddd, MMMM D' : 'MMMM D, YYYY');
}

function ListByDay({
  rows,
  onEndReached,
}: {
  rows: Listed[];
  onEndReached: () => void;
}): ReactNode {
  const now = useServices().clock.now();
  return (
    <FlatList
      data={rows}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...SPACING}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const day = dayName(item, now);
        const above = rows[index - 1];
        return (
          <View style={layout.stack}>
            {(!above || dayName(above, now) !== day) && <Heading title={day} />}
            <InspectionRow listed={item} />
          </View>
        );
      }}
    />
  );
}

export function InspectionsScreen(): ReactNode {
  const navigation = useStack();
  const [search, setSearch] = useState('');
  const {
    data: rows,
    error,
    refetch,
    fetchNextPage,
    isPlaceholderData,
  } = useInspectionList(search);
  const start = (): void => {
    // A search left standing would hide the new draft.
    setSearch('');
    navigation.navigate('TemplatePicker');
  };
  const firstRun = search === '' && !isPlaceholderData && !rows?.length;

  const body = (): ReactNode => {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('inspections.listFailed')}
          detail={describeError(error)}
        >
          <Button label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      );
    }
    if (!rows) return <Busy />;
    if (firstRun) {
      return (
        <EmptyState
          drawing={<CarDrawing />}
          title={t('inspections.emptyTitle')}
          detail={t('inspections.emptyDetail')}
        >
          <Button icon="plus" label={t('inspections.newInspection')} onPress={start} />
          <Button
            compact
            look="plain"
            label={t('inspections.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        </EmptyState>
      );
    }
    if (rows.length === 0)
      return (
        <EmptyState
          icon="magnify"
          title={t('inspections.noMatchTitle')}
          detail={t('inspections.noMatchDetail')}
        />
      );
    return <ListByDay rows={rows} onEndReached={() => fetchNextPage({ cancelRefetch: false })} />;
  };

  return (
    <TabScreen
      fab={!firstRun && <Fab label={t('inspections.new')} onPress={start} />}
      title={t('common.tabs.Inspections')}
      action={
        !firstRun && (
          <Button
            compact
            look="plain"
            icon="export-variant"
            label={t('listExport.open')}
            onPress={() => navigation.navigate('ExportList', { search })}
          />
        )
      }
      strip={
        !firstRun && (
          <SearchField
            label={t('inspections.search')}
            placeholder={t('inspections.searchHint')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
    >
      {body()}
    </TabScreen>
  );
}
