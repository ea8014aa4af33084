import {
  memo,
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
import { isDraftItem, type ReportSection } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { ItemRow } from './ItemRow';
import { Hairline, type RowPlace } from './RowFrame';
import { SectionEnd } from './SectionEnd';
import { SectionLead } from './SectionLead';
import { SignedItemRow } from './SignedItemRow';
import { type SectionHead, useSection } from './useSection';

const SPACING = { ...cardList(), ItemSeparatorComponent: Hairline };

export interface ItemListHandle {
  /** Scrolls to the row unless some of it is in sight already. */
  bringIntoView(subject: Subject): void;
  showTop(): void;
}

interface Props {
  section: SectionHead;
  /** The item to start at. */
  focus?: Subject;
  offersPad: boolean;
  onOpen: (subject: Subject) => void;
  ref: Ref<ItemListHandle>;
}

const ROW_DRAWING_MS = 60;
/** Spread, because FlatList's TypeScript types leave this prop out. */
const REDRAW_CHANGED_ROWS_ONLY = { strictMode: true };

function subjectsOf({ items }: ReportSection): Subject[] {
  return items.map(({ subject }) => subject);
}

type RowProps = RowPlace & Pick<Props, 'onOpen'> & { sectionId: string; subject: Subject };

/** Each row reads its own item, so an answer never redraws the list. */
const Row = memo(function Row({ sectionId, subject, onOpen, ...place }: RowProps): ReactNode {
  const item = useSection(sectionId, ({ items }) => items.find((one) => one.subject === subject));
  if (!item) return null;
  return isDraftItem(item) ? (
    <ItemRow item={item} onOpen={onOpen} {...place} />
  ) : (
    <SignedItemRow item={item} {...place} />
  );
});

export const ItemList = memo(function ItemList({
  section,
  focus,
  offersPad,
  onOpen,
  ref,
}: Props): ReactNode {
  const { locked } = useOpenInspection();
  const list = useRef<FlatList<Subject>>(null);
  const subjects = useSection(section.id, subjectsOf) ?? [];
  const inSight = useRef<ViewToken[]>([]);
  const scrollToRow = useCallback((index: number) => {
    list.current?.scrollToIndex({ index, animated: false, viewOffset: SPACE.gap });
  }, []);
  const noteInSight = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    inSight.current = viewableItems;
  }, []);
  const lastIndex = subjects.length - 1;
  const renderItem = useCallback<ListRenderItem<Subject>>(
    ({ item, index }) => (
      <Row
        sectionId={section.id}
        subject={item}
        first={index === 0}
        last={index === lastIndex}
        onOpen={onOpen}
      />
    ),
    [section.id, onOpen, lastIndex],
  );

  useImperativeHandle(ref, () => ({
    showTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    bringIntoView(subject) {
      const index = subjects.indexOf(subject);
      if (index >= 0 && !inSight.current.some((row) => row.index === index)) scrollToRow(index);
    },
  }));
  const focusIndex = focus ? subjects.indexOf(focus) : -1;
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
          data={subjects}
          keyExtractor={String}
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
});
