import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { OUTCOME_LOOKS } from '../../components/findings/looks';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { figureNeededBy } from '../../domain/report/neededFigures';
import { type DraftItem, isDraftItem, type ReportItem } from '../../domain/report/report';
import { useGoToFigure } from '../../hooks/useGoToFigure';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { makersNote } from './itemWords';
import { makersFields } from './makersFigures';

/** "57% of the 750 A rating", in the colour of its grade. */
export function Working({ item }: { item: ReportItem }): ReactNode {
  const grade = (isDraftItem(item) && item.grade) || item.outcome;
  return (
    <Text variant="metaStrong" color={TONES[OUTCOME_LOOKS[grade].tone].ink}>
      {item.working}
    </Text>
  );
}

interface LinkProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function FigureLink({ label, icon, onPress }: LinkProps): ReactNode {
  const { tint, ink } = TONES.primary;
  return (
    <Touch ground={tint} style={[layout.spread, styles.link]} onPress={onPress}>
      <Text variant="metaStrong" color={ink} style={layout.shrink}>
        {label}
      </Text>
      <Icon name={icon} size={20} color={ink} />
    </Touch>
  );
}

export function NeededFigureLink({ item }: { item: DraftItem }): ReactNode {
  const pad = usePad();
  const goToFigure = useGoToFigure();
  const place = useReport((report) => figureNeededBy(report, item));
  if (!place || place.kind === 'makersLimit') return null;
  return (
    <FigureLink
      label={item.whyUngraded}
      icon="arrow-right"
      onPress={() => pad.leave(() => goToFigure(place))}
    />
  );
}

export function MakersFigures({ item }: { item: DraftItem }): ReactNode {
  const note = makersNote(item);
  return (
    <>
      {makersFields(item).map(({ id, label, text }) => (
        <View key={id} style={layout.row}>
          <Text variant="bodyStrong" style={layout.fill}>
            {label}
          </Text>
          <FigureBox fieldId={id} label={label} figure={text} unit={item.unit} />
        </View>
      ))}
      <Text variant="meta" color="muted">
        {note || t('section.makers.hint')}
      </Text>
    </>
  );
}

/** One line until it is wanted. The boxes then stay, so that the row does not collapse. */
export function RowMakersLimit({ item }: { item: DraftItem }): ReactNode {
  const pad = usePad();
  const typing = useStore(pad.state, ({ fieldId }) =>
    makersFields(item).some(({ id }) => id === fieldId),
  );
  const [unfolded, setUnfolded] = useState(false);
  if (typing && !unfolded) setUnfolded(true);
  if (unfolded) return <MakersFigures item={item} />;
  const [first] = makersFields(item);
  return (
    <FigureLink
      label={makersNote(item) || t('section.makers.enter')}
      icon="pencil"
      onPress={() => first && pad.open(first.id)}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
});
