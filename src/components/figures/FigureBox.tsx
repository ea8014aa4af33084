import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { withUnit } from '../../domain/basics/text/numbers';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { type Tone, TONES } from '../../theme/tones';
import { useKeptInView } from '../frame/reveal';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { usePad } from './padController';

interface Props {
  fieldId: string;
  label: string;
  /** The saved figure, formatted; empty when blank. */
  figure: string;
  unit?: string;
  /** The unit of the next figure, where the saved one may be in another. */
  typingUnit?: string;
  prefix?: string;
  tone?: Tone;
  /** One of several that share a row equally. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Longer text, such as a whole DOT number, is set smaller so that its end still shows. */
const LONGEST_LARGE = 10;
const PLAIN = { tint: 'surface', ink: 'text' } as const;
const LOCKED = { tint: 'fill', ink: 'text' } as const;

/** Shows a figure with its unit, and opens the docked pad on it. */
export function FigureBox({
  fieldId,
  label,
  figure,
  unit: savedUnit = '',
  typingUnit = savedUnit,
  prefix: ownPrefix = '',
  tone,
  narrow,
  style,
}: Props): ReactNode {
  const pad = usePad();
  const colors = useColors();
  const { locked } = useOpenInspection();
  const onPad = useStore(pad.state, (state) => (state.fieldId === fieldId ? state : null));
  const active = onPad !== null;
  const { offered, typed = null, restart = null } = onPad ?? {};
  const willBeReplaced = restart !== null;
  // Pasted text may bring a unit of its own.
  const bare = !/[^-−\d\s.,]/.test(typed ?? '');
  const prefix = bare ? ownPrefix : '';
  const unit = typed === null ? savedUnit : bare ? typingUnit : '';
  const shown = typed?.replace('-', '−') ?? figure;
  const { tint, ink } = tone && !active ? TONES[tone] : locked ? LOCKED : PLAIN;
  const restingEdge = locked ? tint : tone ? ink : 'outline';
  const outline = useKeptInView(active && !offered, shown);
  const long = shown.length > LONGEST_LARGE;
  return (
    <Touch
      aria-label={`${label}: ${shown ? withUnit(prefix + shown, unit) : t('figures.blank')}`}
      ground={tint}
      edge={active ? 'primary' : restingEdge}
      style={[styles.box, active && styles.active, narrow && styles.narrow, style]}
      onPress={() => pad.open(fieldId)}
    >
      {active && <View ref={outline} collapsable={false} style={StyleSheet.absoluteFill} />}
      {shown !== '' && (
        <Text
          variant={long ? 'bodyStrong' : 'figure'}
          color={ink}
          numberOfLines={long ? 2 : 1}
          style={[layout.shrink, willBeReplaced && { backgroundColor: colors.primaryTint }]}
        >
          {prefix + shown}
        </Text>
      )}
      {shown === '' && !active && (
        <Text
          variant="bodyStrong"
          color={locked ? 'muted' : 'primary'}
          style={!narrow && styles.prompt}
        >
          {locked ? '–' : t('figures.enter')}
        </Text>
      )}
      {active && <View style={[styles.caret, { backgroundColor: colors.primary }]} />}
      {unit !== '' && (
        <Text
          variant={narrow ? 'meta' : 'body'}
          color={tone && !active ? ink : 'muted'}
          numberOfLines={1}
          style={styles.unit}
        >
          {unit}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    minWidth: 112,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.field,
  },
  active: { borderWidth: 2, paddingHorizontal: SPACE.gutter - 1 },
  narrow: {
    flex: 1,
    minWidth: TARGET.least,
    justifyContent: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: 3,
    rowGap: 0,
    paddingHorizontal: 0,
  },
  prompt: { marginRight: 'auto' },
  caret: { width: 2, height: 26, marginLeft: -2 },
  unit: { maxWidth: 72 },
});
