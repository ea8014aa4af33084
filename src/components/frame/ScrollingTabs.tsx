import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/layout';
import { HeaderTabs, type HeaderTabsProps } from './HeaderTabs';

/** How much of the previous tab stays in sight, where the chosen one leaves room. */
const LEAD_IN = 56;

/** Header tabs that may not all fit. The chosen one is kept whole in sight. */
export function ScrollingTabs<Value extends string>({
  tabs,
  chosen,
  onChoose,
}: Pick<HeaderTabsProps<Value>, 'tabs' | 'chosen' | 'onChoose'>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const stripWidth = useRef(0);
  const row = useRef<View>(null);
  const chosenTab = useRef<View>(null);
  const showChosen = useCallback(() => {
    if (!row.current || !chosenTab.current) return;
    const { left, width } = chosenTab.current.getBoundingClientRect();
    const leadIn = Math.min(LEAD_IN, Math.max(0, stripWidth.current - width));
    const x = left - row.current.getBoundingClientRect().left - leadIn;
    scroller.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, []);
  useEffect(showChosen, [showChosen, chosen]);

  // Only this tab is measured, or one longer count would have every later tab report its place.
  const backing = <View ref={chosenTab} collapsable={false} style={StyleSheet.absoluteFill} />;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.growing}
      onContentSizeChange={showChosen}
      onLayout={({ nativeEvent }) => {
        stripWidth.current = nativeEvent.layout.width;
        showChosen();
      }}
    >
      <HeaderTabs
        ref={row}
        inStrip
        tabs={tabs.map((tab) => (tab.value === chosen ? { ...tab, backing } : tab))}
        chosen={chosen}
        onChoose={onChoose}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.card },
  growing: { flexGrow: 1 },
});
