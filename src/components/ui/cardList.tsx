import type { ReactNode } from 'react';
import { type FlatListProps, View, type ViewStyle } from 'react-native';
import { layout, SPACE } from '../../theme/layout';

type ListSpacing = Pick<
  FlatListProps<unknown>,
  | 'contentContainerStyle'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponentStyle'
  | 'ListFooterComponentStyle'
>;

/**
 * The props that space a FlatList's cards; call it at module level. A `gap` would lie between the
 * list's cells, and a list whose window ends in one draws every row that it has.
 */
export function cardList(between = SPACE.gap, content?: ViewStyle): ListSpacing {
  function Space(): ReactNode {
    return <View style={{ height: between }} />;
  }
  return {
    contentContainerStyle: [layout.column, { padding: SPACE.gutter }, content],
    ItemSeparatorComponent: Space,
    ListHeaderComponentStyle: { paddingBottom: between },
    ListFooterComponentStyle: { paddingTop: between },
  };
}
