import { memo, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { ScrollingTabs } from '../../components/frame/ScrollingTabs';
import { IconButton } from '../../components/ui/IconButton';
import { remembered } from '../../domain/basics/remembered';
import type { ReportSection } from '../../domain/report/report';
import { sectionProgress } from '../../domain/report/sectionProgress';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeProgress } from '../../i18n/describeProgress';
import { SPACE } from '../../theme/layout';
import { useSection } from './useSection';

interface Props {
  sectionId: string;
  onChoose: (sectionId: string) => void;
}

function progressOf(section: ReportSection): string {
  return describeProgress(sectionProgress(section));
}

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

  return (
    <View style={styles.strip}>
      <ScrollingTabs tabs={heads.map((head) => tabOf(head))} chosen={sectionId} onChoose={choose} />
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
});
