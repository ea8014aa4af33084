import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { cardStyles } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props {
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A card that opens on a tap and shows Delete on a swipe to the left. */
export function SwipeToDelete({ onPress, onDelete, children }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const deleteAction = (): ReactNode => (
    <View style={styles.actions}>
      {swiped && (
        <Touch
          ground="fail"
          style={[layout.fill, layout.centered, styles.delete]}
          onPress={() => {
            swipeable.current?.close();
            onDelete();
          }}
        >
          <Icon name="trash-can-outline" color="on" />
          <Text variant="bodyStrong" color="on">
            {t('common.delete')}
          </Text>
        </Touch>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.unclipped}
      renderRightActions={deleteAction}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <Touch
        ground="surface"
        style={[cardStyles.card, layout.raised]}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDelete}
        onPress={() => !swiped && onPress()}
      >
        {children}
      </Touch>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  actions: { width: 104, paddingLeft: SPACE.gap },
  delete: { borderRadius: RADIUS.card },
});
