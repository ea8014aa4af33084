import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { usePad } from '../../components/figures/padController';
import { EvidenceStrip } from '../../components/findings/EvidenceStrip';
import { outcomeBadge } from '../../components/findings/looks';
import { QuickNotes } from '../../components/findings/QuickNotes';
import { CameraButton } from '../../components/photos/CameraButton';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { Subject } from '../../domain/basics/subject';
import { dotted } from '../../domain/basics/text/phrases';
import { patchAnswer } from '../../domain/inspection/itemEdits';
import type { DraftItem, ReportItem } from '../../domain/report/report';
import { isUnanswered } from '../../domain/topics/items/assessItem';
import { isMarkedUnchecked } from '../../domain/topics/items/fluids';
import { useEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import {
  FluidButtons,
  ItemFigure,
  LabelledReadings,
  ResultButtons,
  TextAnswer,
} from './ItemControls';
import { CommonReasons } from './SkipReasonField';

interface Props {
  item: DraftItem;
  onOpen: (subject: Subject) => void;
}

export function skipNote({ skipReason: reason }: ReportItem): string {
  return reason && t('section.skipped', { reason });
}

function underLabel({ definition, outcome, limit, measured }: DraftItem): string {
  if (definition.kind === 'fluid') return t('section.fluidOrder');
  if (outcome === 'recorded') return t('findings.outcome.recorded');
  if (definition.kind === 'measure') return limit || t('section.noLimit');
  return definition.kind === 'check' && measured ? measured : definition.hint;
}

/** A new finding renumbers all those after it, and a row does not show that number. */
function looksSame(before: Props, after: Props): boolean {
  if (before.onOpen !== after.onOpen) return false;
  return (
    before.item === after.item ||
    (shallow({ ...before.item, finding: null }, { ...after.item, finding: null }) &&
      shallow({ ...before.item.finding, number: 0 }, { ...after.item.finding, number: 0 }))
  );
}

export const ItemRow = memo(function ItemRow({ item, onOpen }: Props): ReactNode {
  const pad = usePad();
  const edit = useEdit();
  const { kind, readings, quickNotes } = item.definition;
  const open = (): boolean => pad.leave(() => onOpen(item.subject));
  // Once offered, the quick notes stay, so that choosing one does not collapse the row.
  const [offersNotes, setOffersNotes] = useState(false);
  if (!offersNotes && item.finding && item.note === '') setOffersNotes(true);
  const caption =
    skipNote(item) || dotted(underLabel(item), item.inspectorsCall && t('section.inspectorsCall'));
  return (
    <Card role="group" aria-label={item.title}>
      <View style={[layout.row, styles.heading]}>
        <Touch style={[layout.fill, styles.label]} onPress={open}>
          <Text variant="item">{item.title}</Text>
          {caption !== '' && (
            <Text variant="meta" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </Touch>
        {kind === 'measure' && readings.length === 0 && (
          <ItemFigure item={item} style={styles.figure} />
        )}
        {kind === 'fluid' && !isUnanswered(item) && !item.finding && (
          <Badge {...outcomeBadge(item.outcome)} />
        )}
        {kind === 'fluid' && <CameraButton evidence={item} />}
      </View>
      {kind === 'measure' && readings.length > 0 && <LabelledReadings item={item} />}
      {kind === 'text' && <TextAnswer item={item} />}
      {kind === 'fluid' ? (
        <FluidButtons item={item} />
      ) : (
        <View style={styles.answers}>
          <ResultButtons item={item} style={styles.results} />
          <CameraButton evidence={item} />
        </View>
      )}
      {isUnanswered(item) && isMarkedUnchecked(item.answer) && (
        <CommonReasons
          reason={item.skipReason}
          onChange={(skipReason) => edit(patchAnswer(item.definition, { skipReason }))}
        />
      )}
      <EvidenceStrip evidence={item} onPress={open} />
      {item.finding && offersNotes && <QuickNotes evidence={item} phrases={quickNotes} />}
    </Card>
  );
}, looksSame);

const styles = StyleSheet.create({
  // A wide figure drops under the label rather than break its words.
  heading: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // The target reaches into the card's padding, so a short label costs no height.
  label: {
    minWidth: 112,
    justifyContent: 'center',
    marginTop: -SPACE.gutter,
    paddingTop: SPACE.gutter,
    marginBottom: -SPACE.gap,
    paddingBottom: SPACE.gap,
  },
  figure: { maxWidth: '100%' },
  answers: { flexDirection: 'row', gap: SPACE.tight },
  results: { flex: 1, minWidth: 220 },
});
