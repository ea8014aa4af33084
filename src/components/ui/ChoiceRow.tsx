import { memo, type ReactNode, use } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import type { ColorName } from '../../theme/colors';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { type Tone, toneColors } from '../../theme/tones';
import { buzz } from '../haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { ChoicesStay, Touch } from './Touch';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Above the label: an icon, or a drawing in the given ink. */
  icon?: IconName | ((ink: ColorName) => ReactNode);
  /** Under the label. */
  detail?: string;
  tone?: Tone;
}

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
  /** Three to a row, for choices with wide drawings. */
  inThirds?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LETTER_WIDTH = 7.7;

/** Equal widths where there is room, but never so narrow that a word breaks. */
function leastWidth(label: string): number {
  const letters = Math.max(...label.split(' ').map((word) => word.length));
  const edges = label.includes(' ') ? 8 : 2;
  return Math.max(TARGET.least, letters * LETTER_WIDTH * PixelRatio.getFontScale() + edges);
}

const UNCHOSEN = {
  outlined: { ground: 'surface', ink: 'text' },
  receded: { ground: 'fill', ink: 'text' },
} as const;
/** Fading the whole option spares drawing its icon and word again in another ink. */
const RECEDED_OPACITY = 0.78;

/** A tick on a chosen fault would read as a pass. */
const FAULT_MARKS: Partial<Record<Tone, IconName>> = {
  advisory: 'alert',
  fail: 'close-circle',
  safety: 'alert-octagon',
};

interface OptionProps extends Choice<string | number> {
  look: 'outlined' | 'chosen' | 'receded';
  inThirds?: boolean;
  onChoose(value: string | number): void;
}

const Option = memo(function Option({
  value,
  label,
  icon,
  detail,
  tone = 'primary',
  look,
  inThirds,
  onChoose,
}: OptionProps): ReactNode {
  const checked = look === 'chosen';
  const { ground, ink } = checked ? toneColors(tone, true) : UNCHOSEN[look];
  const tick = checked && <Icon name={FAULT_MARKS[tone] ?? 'check-bold'} size={14} color={ink} />;
  const name = (
    <Text
      variant="metaStrong"
      color={ink}
      centered
      style={label.includes(' ') ? styles.twoWords : layout.shrink}
    >
      {label}
    </Text>
  );
  return (
    <Touch
      role="radio"
      aria-checked={checked}
      stays={use(ChoicesStay)}
      ground={ground}
      opacity={look === 'receded' ? RECEDED_OPACITY : 1}
      edge={look === 'outlined' ? 'outline' : ground}
      style={[layout.centered, styles.choice, { minWidth: inThirds ? '30%' : leastWidth(label) }]}
      onPress={() => {
        buzz(tone);
        onChoose(value);
      }}
    >
      {typeof icon === 'function' ? icon(ink) : icon && <Icon name={icon} size={20} color={ink} />}
      {icon || detail ? (
        name
      ) : (
        <View style={styles.name}>
          {tick}
          {name}
        </View>
      )}
      {!!detail && (
        <View style={styles.name}>
          {tick}
          <Text variant="item" color={ink} tabular>
            {detail}
          </Text>
        </View>
      )}
    </Touch>
  );
});

/** Options are outlined until one is chosen; then it is solid and the rest recede. */
export function ChoiceRow<Value extends string | number>({
  label,
  choices,
  chosen,
  onChoose,
  inThirds,
  style,
}: Props<Value>): ReactNode {
  const choose = useHandler(onChoose);
  const rest = chosen === null ? 'outlined' : 'receded';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {choices.map((choice) => (
        <Option
          key={choice.value}
          {...choice}
          look={choice.value === chosen ? 'chosen' : rest}
          inThirds={inThirds}
          onChoose={choose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  choice: {
    flex: 1,
    minHeight: TARGET.result,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
  twoWords: { flexShrink: 1, paddingHorizontal: 3 },
  name: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
  },
});
