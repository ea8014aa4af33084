import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { usePad } from '../../components/figures/padController';
import { EvidenceStrip } from '../../components/findings/EvidenceStrip';
import { QuickNotes } from '../../components/findings/QuickNotes';
import { CameraButton } from '../../components/photos/CameraButton';
import { Caution } from '../../components/ui/Caution';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { isOpen } from '../../domain/basics/bands';
import type { Subject } from '../../domain/basics/subject';
import { patchAnswer } from '../../domain/inspection/itemEdits';
import { limitOf } from '../../domain/report/itemTexts';
import type { DraftItem } from '../../domain/report/report';
import { isUnanswered } from '../../domain/topics/items/assessItem';
import { isMarkedUnchecked } from '../../domain/topics/items/fluids';
import { passingBand } from '../../domain/topics/items/grade';
import { useEdit } from '../../hooks/useEdit';
import { layout, SPACE } from '../../theme/layout';
import { TYPE } from '../../theme/typography';
import {
  FluidButtons,
  ItemFigure,
  LabelledReadings,
  ResultButtons,
  SoundFluidButton,
  TextAnswer,
} from './ItemControls';
import { rowCaption } from './itemWords';
import { RowMakersLimit, Working } from './MeasureParts';
import { RowFrame, type RowPlace } from './RowFrame';
import { CommonReasons } from './SkipReasonField';

interface Props extends RowPlace {
  item: DraftItem;
  onOpen: (subject: Subject) => void;
}

/** A new finding renumbers all those after it, and a row does not show that number. */
function looksSame(before: Props, after: Props): boolean {
  if (before.onOpen !== after.onOpen || before.first !== after.first || before.last !== after.last)
    return false;
  return (
    before.item === after.item ||
    (shallow({ ...before.item, finding: null }, { ...after.item, finding: null }) &&
      shallow({ ...before.item.finding, number: 0 }, { ...after.item.finding, number: 0 }))
  );
}

export const ItemRow = memo(function ItemRow({ item, onOpen, first, last }: Props): ReactNode {
  const pad = usePad();
  const edit = useEdit();
  const { kind, readings, quickNotes, reference, comparison, makersRule } = item.definition;
  const open = (): boolean => pad.leave(() => onOpen(item.subject));
  // Once offered, the quick notes stay, so that choosing one does not collapse the row.
  const [offersNotes, setOffersNotes] = useState(false);
  if (!offersNotes && item.finding && item.note === '') setOffersNotes(true);
  const caption = rowCaption(item);
  const mayWait =
    comparison !== null || (makersRule !== null && isOpen(passingBand(item.definition)));
  return (
    <RowFrame title={item.title} first={first} last={last} slim={reference}>
      <View style={[layout.row, styles.heading]}>
        <Touch style={[layout.fill, styles.label, !reference && styles.reach]} onPress={open}>
          <Text variant="item">{item.title}</Text>
          {(caption !== '' || mayWait) && (
            <Text
              variant="meta"
              color="muted"
              numberOfLines={kind === 'measure' && (item.grade || limitOf(item)) ? undefined : 2}
              style={mayWait && styles.roomForWorking}
            >
              {item.working !== '' && <Working item={item} />}
              {item.working && caption ? `\n${caption}` : caption}
            </Text>
          )}
        </Touch>
        {kind === 'measure' && readings.length === 0 && (
          <ItemFigure item={item} style={styles.figure} />
        )}
        {kind === 'fluid' && <SoundFluidButton item={item} />}
        {kind === 'fluid' && <CameraButton evidence={item} />}
      </View>
      <Caution text={item.definition.caution} />
      {kind === 'measure' && readings.length > 0 && <LabelledReadings item={item} />}
      {kind === 'text' && <TextAnswer item={item} />}
      {kind === 'fluid' && <FluidButtons item={item} />}
      {kind !== 'fluid' && !reference && (
        <View style={styles.answers}>
          <ResultButtons item={item} style={styles.results} />
          <CameraButton evidence={item} />
        </View>
      )}
      {makersRule && <RowMakersLimit item={item} />}
      {isUnanswered(item) && isMarkedUnchecked(item.answer) && (
        <CommonReasons
          reason={item.answer.skipReason}
          onChange={(skipReason) => edit(patchAnswer(item.definition, { skipReason }))}
        />
      )}
      <EvidenceStrip evidence={item} onPress={open} />
      {item.finding && offersNotes && <QuickNotes evidence={item} phrases={quickNotes} />}
    </RowFrame>
  );
}, looksSame);

const styles = StyleSheet.create({
  // A wide figure drops under the label rather than break its words.
  heading: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { minWidth: 112, justifyContent: 'center' },
  // The target reaches into the row's padding, so a short label costs no height.
  reach: {
    marginTop: -SPACE.gutter,
    paddingTop: SPACE.gutter,
    marginBottom: -SPACE.gap,
    paddingBottom: SPACE.gap,
  },
  // Kept from the start, so that the buttons stay put when the working appears.
  roomForWorking: { minHeight: 2 * TYPE.meta.lineHeight },
  figure: { maxWidth: '100%' },
  answers: { flexDirection: 'row', gap: SPACE.tight },
  results: { flex: 1, minWidth: 220 },
});
