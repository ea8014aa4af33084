import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { HeaderTabs } from '../../components/frame/HeaderTabs';
import { IconButton } from '../../components/ui/IconButton';
import { sectionProgress } from '../../domain/report/sectionProgress';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeProgress } from '../../i18n/describeProgress';
import { RADIUS, SPACE } from '../../theme/layout';

interface Props {
  sectionId: string;
  onChoose: (sectionId: string) => void;
}

/** How much of the previous tab stays in sight. */
const LEAD_IN = 56;

export function SectionStrip({ sectionId, onChoose }: Props): ReactNode {
  const navigation = useStack();
  const pad = usePad();
  const { inspectionId } = useOpenInspection();
  const tabs = useReport(({ sections }) =>
    sections.map((section) => ({
      value: section.id,
      label: section.title,
      count: describeProgress(sectionProgress(section)),
    })),
  );
  const choose = useCallback((id: string) => pad.leave(() => onChoose(id)), [pad, onChoose]);

  const scroller = useRef<ScrollView>(null);
  const lefts = useRef(new Map<string, number>());
  const showChosen = useCallback(() => {
    const x = Math.max(0, (lefts.current.get(sectionId) ?? 0) - LEAD_IN);
    scroller.current?.scrollTo({ x, animated: false });
  }, [sectionId]);
  const notePlace = useCallback(
    (id: string, left: number) => {
      lefts.current.set(id, left);
      if (id === sectionId) showChosen();
    },
    [sectionId, showChosen],
  );
  useEffect(showChosen, [showChosen]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.tabs}
      >
        <HeaderTabs tabs={tabs} chosen={sectionId} onChoose={choose} onPlaced={notePlace} />
      </ScrollView>
      <IconButton
        icon="magnify"
        color="onHeader"
        ground="headerChip"
        label={t('section.find')}
        onPress={() => pad.leave(() => navigation.navigate('FindItem', { inspectionId }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.gap },
  tabs: { borderRadius: RADIUS.card },
});
