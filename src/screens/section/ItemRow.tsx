import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useHandler } from '../../hooks/useHandler';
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

interface HeadingProps {
  title: string;
  caption: string;
  /** Above the caption, for a measure that has a working. */
  worked?: DraftItem;
  /** A measure's limits are never cut short. */
  whole: boolean;
  mayWait: boolean;
  slim: boolean;
  onPress: () => void;
  beside: ReactNode;
}

const RowHeading = memo(function RowHeading({
  title,
  caption,
  worked,
  whole,
  mayWait,
  slim,
  onPress,
  beside,
}: HeadingProps): ReactNode {
  return (
    <View style={[layout.row, styles.heading]}>
      <Touch style={[layout.fill, styles.label, !slim && styles.reach]} onPress={onPress}>
        <Text variant="item">{title}</Text>
        {(caption !== '' || mayWait) && (
          <Text
            variant="meta"
            color="muted"
            numberOfLines={whole ? undefined : 2}
            style={mayWait && styles.roomForWorking}
          >
            {worked && <Working item={worked} />}
            {worked && caption ? `\n${caption}` : caption}
          </Text>
        )}
      </Touch>
      {beside}
    </View>
  );
});

function besideLabel(item: DraftItem): ReactNode {
  const { kind, readings } = item.definition;
  if (kind === 'measure')
    return readings.length === 0 && <ItemFigure item={item} style={styles.figure} />;
  return (
    kind === 'fluid' && (
      <>
        <SoundFluidButton item={item} />
        <CameraButton evidence={item} />
      </>
    )
  );
}

export function ItemRow({ item, onOpen, ...place }: Props): ReactNode {
  const pad = usePad();
  const edit = useEdit();
  const { kind, readings, quickNotes, reference, comparison, makersRule } = item.definition;
  const open = useHandler(() => pad.leave(() => onOpen(item.subject)));
  // Once offered, the quick notes stay, so that choosing one does not collapse the row.
  const [offersNotes, setOffersNotes] = useState(false);
  if (!offersNotes && item.finding && item.note === '') setOffersNotes(true);
  const mayWait =
    comparison !== null || (makersRule !== null && isOpen(passingBand(item.definition)));
  return (
    <RowFrame title={item.title} slim={reference} {...place}>
      <RowHeading
        title={item.title}
        caption={rowCaption(item)}
        worked={item.working === '' ? undefined : item}
        whole={kind === 'measure' && !!(item.grade || limitOf(item))}
        mayWait={mayWait}
        slim={reference}
        onPress={open}
        beside={besideLabel(item)}
      />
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
}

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
