import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** More rows than the tallest phone shows. */
const SHOWN_AT_FIRST = 20;
const SHOWN_AT_A_TAP = 50;

/** For a list inside a scrolling page, where every row that is drawn slows the whole page. */
export function useBatches<Row>(
  rows: Row[],
  atFirst = SHOWN_AT_FIRST,
): { shown: Row[]; next: Row[]; showMore: () => void } {
  const [count, setCount] = useState(atFirst);
  return {
    shown: rows.slice(0, count),
    next: rows.slice(count, count + SHOWN_AT_A_TAP),
    showMore: () => setCount(count + SHOWN_AT_A_TAP),
  };
}

interface Props {
  count: number;
  words?: 'common.showMore' | 'photos.showEarlier';
  onPress: () => void;
  /** At the row's far end. */
  children?: ReactNode;
}

export function ShowMore({
  count,
  words = 'common.showMore',
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Touch style={layout.spread} onPress={onPress}>
      <View style={layout.row}>
        <Text variant="bodyStrong" color="primary">
          {t(words, { count })}
        </Text>
        <Icon name="chevron-down" size={20} color="primary" />
      </View>
      {children}
    </Touch>
  );
}
