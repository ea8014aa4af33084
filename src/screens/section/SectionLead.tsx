import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePadHeight } from '../../components/figures/FigurePad';
import { usePad } from '../../components/figures/padController';
import { isWaiting } from '../../domain/topics/items/assessItem';
import { TARGET } from '../../theme/layout';
import { itemFigureFields } from './itemFigures';
import { SectionCaution } from './SectionCaution';
import { SectionTools } from './SectionTools';
import { type SectionHead, useReadItems } from './useSection';

/** For an Undo notice, and the first row as far as its figure's box. */
const ROOM_ABOVE_PAD = 3 * TARGET.least;

interface Props {
  section: SectionHead;
  /** A blank first figure gets the pad, if the caution and the tools stay in sight above it. */
  offersPad: boolean;
}

/** What stands above a section's first item. */
export function SectionLead({ section, offersPad }: Props): ReactNode {
  const pad = usePad();
  const readItems = useReadItems(section.id);
  const lead = useRef<View>(null);
  const lowestEdge = useWindowDimensions().height - usePadHeight() - ROOM_ABOVE_PAD;
  const offerPad = useEffectEvent(() => {
    const [item] = readItems();
    if (item?.kind !== 'measure' || !isWaiting(item)) return;
    const [field] = itemFigureFields(item);
    const edge = lead.current?.getBoundingClientRect().bottom ?? Infinity;
    if (field && edge <= lowestEdge) pad.offer(field.id);
  });
  useEffect(() => {
    if (!offersPad) return;
    // The section is laid out and shown first.
    const frame = requestAnimationFrame(() => offerPad());
    return () => cancelAnimationFrame(frame);
  }, [offersPad, section.id]);
  return (
    <View ref={lead} collapsable={false}>
      <SectionCaution sectionId={section.id} />
      {section.role && <SectionTools role={section.role} />}
    </View>
  );
}
