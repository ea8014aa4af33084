import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { OUTCOME_LOOKS, outcomeBadge } from '../../components/findings/looks';
import { buzz } from '../../components/haptics';
import { Badge } from '../../components/ui/Badge';
import { type Choice, ChoiceRow } from '../../components/ui/ChoiceRow';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { Touch } from '../../components/ui/Touch';
import { entryOrBlank } from '../../domain/inspection/entries';
import {
  canPass,
  chooseResult,
  recordFluid,
  recordText,
  resultsFor,
} from '../../domain/inspection/itemEdits';
import { figureId } from '../../domain/report/figureIds';
import type { DraftItem } from '../../domain/report/report';
import { isUnanswered } from '../../domain/topics/items/assessItem';
import { FLUID_CONDITIONS, FLUID_LEVELS, type FluidState } from '../../domain/topics/items/fluids';
import { type Result, RESULTS } from '../../domain/topics/items/itemEntry';
import { useEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import type { Tone } from '../../theme/tones';
import { itemFigureFields } from './itemFigures';

interface Props {
  item: DraftItem;
  style?: StyleProp<ViewStyle>;
}

const RESTING_ICONS: Record<Result, IconName> = {
  pass: 'check',
  advisory: 'alert-outline',
  fail: 'close',
  na: 'minus',
};

export function ResultButtons({ item, style }: Props): ReactNode {
  const edit = useEdit();
  const pad = usePad();
  const { definition, outcome } = item;
  const answer = (result: Result): void => {
    let needsFigure = false;
    edit((draft) => {
      // Read from the draft: leaving the pad may just have saved the figure.
      const saved = entryOrBlank(draft.entries, `item:${definition.id}`);
      needsFigure =
        result === 'pass' && definition.kind === 'measure' && !canPass(definition, saved);
      return chooseResult(definition, result)(draft);
    });
    const [first] = itemFigureFields(item);
    if (needsFigure && first) pad.open(first.id);
  };
  return (
    <ChoiceRow
      label={t('section.resultOf', { title: item.title })}
      chosen={RESULTS.find((result) => result === outcome) ?? null}
      onChoose={(result) => pad.leave(() => answer(result))}
      style={style}
      choices={resultsFor(definition).map((value) => ({
        value,
        label: t(`findings.outcome.${value}`),
        tone: OUTCOME_LOOKS[value].tone,
        icon: value === outcome ? OUTCOME_LOOKS[value].icon : RESTING_ICONS[value],
      }))}
    />
  );
}

type FluidWord = NonNullable<FluidState[keyof FluidState]>;

const FLUID_TONES: Record<FluidWord, Tone> = {
  low: 'advisory',
  ok: 'pass',
  high: 'advisory',
  clean: 'pass',
  dark: 'advisory',
  contaminated: 'fail',
  notChecked: 'neutral',
};

function fluidChoice<Word extends FluidWord>(value: Word): Choice<Word> {
  const word: FluidWord = value;
  return { value, label: t(`section.fluid.${word}`), tone: FLUID_TONES[word] };
}

export function FluidButtons({ item: { title, definition, answer } }: Props): ReactNode {
  const edit = useEdit();
  const pad = usePad();
  const record = (state: Partial<FluidState>): boolean =>
    pad.leave(() => edit(recordFluid(definition, state)));
  return (
    <View style={styles.fluid}>
      <ChoiceRow
        label={t('section.levelOf', { title })}
        choices={FLUID_LEVELS.map(fluidChoice)}
        chosen={answer.level}
        onChoose={(level) => record({ level })}
      />
      <ChoiceRow
        label={t('section.conditionOf', { title })}
        choices={FLUID_CONDITIONS.map(fluidChoice)}
        chosen={answer.condition}
        onChoose={(condition) => record({ condition })}
      />
    </View>
  );
}

/** Sets both rows at once. It then gives way to the result, so a stray tap erases no finding. */
export function SoundFluidButton({ item }: Props): ReactNode {
  const edit = useEdit();
  const pad = usePad();
  const record = (): void => {
    buzz('pass');
    edit(recordFluid(item.definition, { level: 'ok', condition: 'clean' }));
  };
  return (
    <View style={styles.soundSlot}>
      {isUnanswered(item) ? (
        <Touch
          edge="outline"
          stays
          style={[layout.centered, styles.sound]}
          onPress={() => pad.leave(record)}
        >
          <Icon name="check" size={20} />
          <Text variant="metaStrong">{t('section.soundFluid')}</Text>
        </Touch>
      ) : (
        !item.finding && <Badge {...outcomeBadge(item.outcome)} />
      )}
    </View>
  );
}

export function TextAnswer({ item }: Props): ReactNode {
  const edit = useEdit();
  return (
    <TextField
      label={item.title}
      hideLabel
      placeholder={t('section.textPlaceholder')}
      autoCorrect={false}
      value={item.answer.text}
      onChangeText={(text) => edit(recordText(item.definition, text))}
    />
  );
}

export function ItemFigure({ item, index = 0, style }: Props & { index?: number }): ReactNode {
  const { definition, readings } = item;
  const field = itemFigureFields(item).find(({ id }) => id === figureId(item, index));
  if (!field) return null;
  const isMeasure = definition.kind === 'measure';
  const grade = readings[index]?.grade ?? undefined;
  return (
    <FigureBox
      fieldId={field.id}
      label={field.label}
      figure={field.text}
      unit={isMeasure ? definition.unit : ''}
      tone={grade && OUTCOME_LOOKS[grade].tone}
      style={style}
    />
  );
}

export function LabelledReadings({ item }: Props): ReactNode {
  return (
    <View style={layout.wrap}>
      {item.definition.readings.map(
        (reading, index) =>
          !item.absentReadings.includes(reading) && (
            <View key={index} style={styles.reading}>
              <Text variant="metaStrong" color="muted" numberOfLines={1}>
                {reading}
              </Text>
              <ItemFigure item={item} index={index} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fluid: { gap: SPACE.tight },
  // Its width stays, so that the label does not wrap anew and move the rows under it.
  soundSlot: { minWidth: 80, flexDirection: 'row', justifyContent: 'flex-end' },
  sound: {
    flexGrow: 1,
    minHeight: TARGET.result,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.field,
  },
  reading: { flexGrow: 1, flexBasis: '40%', maxWidth: '50%', gap: 2 },
});
