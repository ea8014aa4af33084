import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import { RADIUS } from '../../theme/layout';
import { HeaderTabs, type HeaderTabsProps } from './HeaderTabs';

/** How much of the previous tab stays in sight, where the chosen one leaves room. */
const LEAD_IN = 56;

/** Header tabs that may not all fit. The chosen one is kept whole in sight. */
export function ScrollingTabs<Value extends string>(
  props: Pick<HeaderTabsProps<Value>, 'tabs' | 'chosen' | 'onChoose'>,
): ReactNode {
  const { chosen } = props;
  const scroller = useRef<ScrollView>(null);
  const stripWidth = useRef(0);
  const places = useRef(new Map<string, LayoutRectangle>());
  const showChosen = useCallback(() => {
    const place = places.current.get(chosen);
    if (!place) return;
    const leadIn = Math.min(LEAD_IN, Math.max(0, stripWidth.current - place.width));
    scroller.current?.scrollTo({ x: Math.max(0, place.x - leadIn), animated: false });
  }, [chosen]);
  const notePlace = useHandler((value: string, place: LayoutRectangle) => {
    places.current.set(value, place);
    if (value === chosen) showChosen();
  });
  useEffect(showChosen, [showChosen]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.growing}
      onLayout={({ nativeEvent }) => {
        stripWidth.current = nativeEvent.layout.width;
        showChosen();
      }}
    >
      <View style={styles.growing}>
        <HeaderTabs {...props} onPlaced={notePlace} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.card },
  growing: { flexGrow: 1 },
});
