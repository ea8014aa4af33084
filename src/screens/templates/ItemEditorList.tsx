import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { RevealArea } from '../../components/frame/reveal';
import { Notice } from '../../components/ui/Notice';
import { dotted } from '../../domain/basics/text/phrases';
import type { TemplateItem } from '../../domain/templates/template';
import { measureSummary } from '../../domain/topics/items/ruleWords';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { appliesText } from './AppliesFields';
import { type Movable, MovableRow, useRowHeight } from './MovableRow';

interface Props {
  items: TemplateItem[];
  /** Those of every section, which a measure may be judged by. */
  allItems: TemplateItem[];
  header: ReactNode;
  openId: string | null;
  renderOpen: (item: TemplateItem, movable: Movable) => ReactNode;
  onOpen: (id: string) => void;
  onMove: Movable['onMove'];
}

function summaryOf(item: TemplateItem, all: TemplateItem[]): string {
  return dotted(
    t(`section.kinds.${item.kind}`),
    appliesText(item.appliesTo),
    item.kind === 'measure' && measureSummary(item, all),
  );
}

/** A section's items, one of them opened in place and brought to the top. */
export function ItemEditorList({
  items,
  allItems,
  header,
  openId,
  renderOpen,
  onOpen,
  onMove,
}: Props): ReactNode {
  const list = useRef<FlatList<TemplateItem>>(null);
  const rowHeight = useRowHeight() + SPACE.gap;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [measured, setMeasured] = useState({ id: '', height: rowHeight });
  const openIndex = items.findIndex(({ id }) => id === openId);

  const placeOf = (index: number): { index: number; length: number; offset: number } => {
    const pushedDown = openIndex >= 0 && index > openIndex ? measured.height - rowHeight : 0;
    const length = index === openIndex ? measured.height : rowHeight;
    return { index, length, offset: headerHeight + index * rowHeight + pushedDown };
  };
  const scrollTo = (offset: number): void =>
    list.current?.scrollToOffset({ offset, animated: false });
  const showOpenItem = useEffectEvent(() => {
    if (openIndex >= 0) scrollTo(placeOf(openIndex).offset - SPACE.gap);
  });
  // Once to have the item drawn, and again when the list has grown by its height.
  useEffect(() => showOpenItem(), [openId, openIndex, measured.id]);

  const renderItem: ListRenderItem<TemplateItem> = ({ item, index }) => {
    const { id, label: title } = item;
    const movable = { id, title, onMove, isFirst: index === 0, isLast: index === items.length - 1 };
    return id === openId ? (
      <View
        key="open"
        style={styles.row}
        onLayout={({ nativeEvent }) => setMeasured({ id, height: nativeEvent.layout.height })}
      >
        {renderOpen(item, movable)}
      </View>
    ) : (
      <View style={styles.row}>
        <MovableRow {...movable} detail={summaryOf(item, allItems)} onOpen={onOpen} />
      </View>
    );
  };

  return (
    <RevealArea scrollTo={scrollTo}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          ref={list}
          data={items}
          renderItem={renderItem}
          getItemLayout={(_items, index) => placeOf(index)}
          windowSize={5}
          removeClippedSubviews={false}
          contentContainerStyle={[layout.column, styles.content]}
          ListHeaderComponent={
            <View
              style={[styles.row, styles.header]}
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              {header}
            </View>
          }
          ListEmptyComponent={
            <Notice
              icon="format-list-checks"
              title={t('templates.noItems')}
              detail={t('templates.noItemsDetail')}
            />
          }
        />
      )}
    </RevealArea>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  header: { paddingTop: SPACE.gutter },
  row: { paddingBottom: SPACE.gap },
});
