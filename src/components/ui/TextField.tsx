import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { formatNumber } from '../../domain/basics/text/numbers';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { TYPE } from '../../theme/typography';
import { PadProvider } from '../figures/padController';
import { InSheet } from '../frame/inSheet';
import { useKeptInView } from '../frame/reveal';
import { FieldProblem } from './FieldProblem';
import { takeTap } from './secondTouch';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hideLabel?: boolean;
  /** Beside the label, such as a badge. */
  aside?: ReactNode;
  error?: string;
  /** A multiline field that expects a paragraph or a list. */
  tall?: boolean;
  /** In characters. A note's limit when multiline, otherwise a label's. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChangeText,
  onBlur,
  hideLabel,
  aside,
  error,
  multiline,
  tall,
  limit = multiline ? SIZE_LIMITS.noteCharacters : SIZE_LIMITS.labelCharacters,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const Input = use(InSheet) ? BottomSheetTextInput : TextInput;
  const pad = use(PadProvider);
  const [focused, setFocused] = useState(false);
  const [tooLong, setTooLong] = useState(false);

  // The saved value comes back trimmed, which must not eat the space that was just typed.
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value.trim() !== text.trim()) setText(value);
  }

  const change = (typed: string): void => {
    const refused = typed.length > limit && typed.length > text.length;
    setTooLong(refused);
    if (refused) return;
    setText(typed);
    onChangeText(typed);
  };

  const problem = tooLong ? t('common.tooLong', { most: formatNumber(limit) }) : error;
  const frame = useKeptInView(focused, `${text} ${problem}`);
  const edge = problem ? colors.fail : focused ? colors.primary : colors.outline;
  return (
    <View ref={frame} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <View style={layout.spread}>
          <Text variant="metaStrong" color="muted" style={layout.shrink}>
            {label}
          </Text>
          {aside}
        </View>
      )}
      <Input
        aria-label={label}
        value={text}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        onChangeText={change}
        onFocus={() => {
          // A second touch may select a word, but not press what scrolls into the field's place.
          takeTap({ key: label, repeats: 'atOnce' });
          setFocused(true);
          pad?.leave();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          TYPE.input,
          styles.input,
          multiline && styles.multiline,
          tall && styles.tall,
          { color: colors.text, backgroundColor: colors.surface, borderColor: edge },
        ]}
        {...rest}
      />
      <FieldProblem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  input: {
    minHeight: TARGET.least,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  multiline: { minHeight: 72, maxHeight: 200, textAlignVertical: 'top' },
  tall: { minHeight: 160 },
});
