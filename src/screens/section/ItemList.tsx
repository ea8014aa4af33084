import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { FlatList, type ListRenderItem, type ViewToken } from 'react-native';
import { RevealArea } from '../../components/frame/reveal';
import { cardList } from '../../components/ui/cardList';
import { Text } from '../../components/ui/Text';
import type { Subject } from '../../domain/basics/subject';
import { isDraftItem, type ReportItem, type ReportSection } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { ItemRow } from './ItemRow';
import { Hairline } from './RowFrame';
import { SectionEnd } from './SectionEnd';
import { SectionLead } from './SectionLead';
import { SignedItemRow } from './SignedItemRow';

const SPACING = { ...cardList(), ItemSeparatorComponent: Hairline };

export interface ItemListHandle {
  /** Scrolls to the row unless some of it is in sight already. */
  bringIntoView(index: number): void;
  showTop(): void;
}

interface Props {
  section: ReportSection;
  /** The item to start at. */
  focus?: Subject;
  offersPad: boolean;
  onOpen: (subject: Subject) => void;
  ref: Ref<ItemListHandle>;
}

const ROW_DRAWING_MS = 60;
/** Spread, because FlatList's TypeScript types leave this prop out. */
const REDRAW_CHANGED_ROWS_ONLY = { strictMode: true };

function keyOf(item: ReportItem): string {
  return item.subject;
}

export function ItemList({ section, focus, offersPad, onOpen, ref }: Props): ReactNode {
  const { locked } = useOpenInspection();
  const list = useRef<FlatList<ReportItem>>(null);
  const inSight = useRef<ViewToken[]>([]);
  const scrollToRow = useCallback((index: number) => {
    list.current?.scrollToIndex({ index, animated: false, viewOffset: SPACE.gap });
  }, []);
  const noteInSight = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    inSight.current = viewableItems;
  }, []);
  const lastIndex = section.items.length - 1;
  const renderItem = useCallback<ListRenderItem<ReportItem>>(
    ({ item, index }) => {
      const place = { first: index === 0, last: index === lastIndex };
      return isDraftItem(item) ? (
        <ItemRow item={item} onOpen={onOpen} {...place} />
      ) : (
        <SignedItemRow item={item} {...place} />
      );
    },
    [onOpen, lastIndex],
  );

  useImperativeHandle(ref, () => ({
    showTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    bringIntoView(index) {
      if (index >= 0 && !inSight.current.some((row) => row.index === index)) scrollToRow(index);
    },
  }));
  const focusIndex = section.items.findIndex((item) => item.subject === focus);
  useEffect(() => {
    if (focusIndex > 0) scrollToRow(focusIndex);
  }, [focusIndex, scrollToRow]);

  return (
    <RevealArea scrollTo={(offset) => list.current?.scrollToOffset({ offset, animated: false })}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          {...REDRAW_CHANGED_ROWS_ONLY}
          ref={list}
          data={section.items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          initialNumToRender={6}
          windowSize={5}
          // Small batches, so that a tap never waits long behind rows being drawn out of sight.
          maxToRenderPerBatch={3}
          removeClippedSubviews={false}
          {...SPACING}
          onViewableItemsChanged={noteInSight}
          onScrollToIndexFailed={({ index, averageItemLength }) => {
            // The row is not drawn yet: get near it, so that it will be.
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
            setTimeout(() => scrollToRow(index), ROW_DRAWING_MS);
          }}
          ListHeaderComponent={<SectionLead section={section} offersPad={offersPad} />}
          ListEmptyComponent={
            <Text color="muted" centered>
              {t('section.empty')}
            </Text>
          }
          ListFooterComponent={locked ? null : <SectionEnd section={section} />}
        />
      )}
    </RevealArea>
  );
}
