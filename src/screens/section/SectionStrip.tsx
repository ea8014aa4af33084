import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { HeaderTabs } from '../../components/frame/HeaderTabs';
import { IconButton } from '../../components/ui/IconButton';
import { remembered } from '../../domain/basics/remembered';
import type { ReportSection } from '../../domain/report/report';
import { sectionProgress } from '../../domain/report/sectionProgress';
import { useHandler } from '../../hooks/useHandler';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeProgress } from '../../i18n/describeProgress';
import { RADIUS, SPACE } from '../../theme/layout';
import { useSection } from './useSection';

interface Props {
  sectionId: string;
  onChoose: (sectionId: string) => void;
}

/** How much of the previous tab stays in sight, where the chosen one leaves room. */
const LEAD_IN = 56;

const progressOf = remembered((section: ReportSection) =>
  describeProgress(sectionProgress(section)),
);

/** Follows the answers by itself, so that they redraw nothing else of the strip. */
function SectionCount({ sectionId }: Pick<Props, 'sectionId'>): ReactNode {
  return useSection(sectionId, progressOf);
}

const tabOf = remembered(({ id, title }: Pick<ReportSection, 'id' | 'title'>) => ({
  value: id,
  label: title,
  count: <SectionCount sectionId={id} />,
}));

export const SectionStrip = memo(function SectionStrip({ sectionId, onChoose }: Props): ReactNode {
  const navigation = useStack();
  const pad = usePad();
  const { inspectionId } = useOpenInspection();
  const heads = useReport(({ sections }) => sections.map(({ id, title }) => ({ id, title })));
  const choose = useCallback((id: string) => pad.leave(() => onChoose(id)), [pad, onChoose]);

  const scroller = useRef<ScrollView>(null);
  const stripWidth = useRef(0);
  const places = useRef(new Map<string, LayoutRectangle>());
  const showChosen = useCallback(() => {
    const place = places.current.get(sectionId);
    if (!place) return;
    const leadIn = Math.min(LEAD_IN, Math.max(0, stripWidth.current - place.width));
    scroller.current?.scrollTo({ x: Math.max(0, place.x - leadIn), animated: false });
  }, [sectionId]);
  const notePlace = useHandler((id: string, place: LayoutRectangle) => {
    places.current.set(id, place);
    if (id === sectionId) showChosen();
  });
  useEffect(showChosen, [showChosen]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.tabs}
        onLayout={({ nativeEvent }) => {
          stripWidth.current = nativeEvent.layout.width;
          showChosen();
        }}
      >
        <HeaderTabs
          tabs={heads.map((head) => tabOf(head))}
          chosen={sectionId}
          onChoose={choose}
          onPlaced={notePlace}
        />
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
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: SPACE.gap },
  tabs: { borderRadius: RADIUS.card },
});
