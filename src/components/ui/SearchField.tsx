import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIZE_LIMITS } from '../../domain/basics/sizeLimits';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { TYPE } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  /** Where the label would not fit a small phone. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  autoFocus,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[layout.row, styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={SIZE_LIMITS.labelCharacters}
        style={[TYPE.input, layout.fill, styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.card, paddingLeft: SPACE.gutter },
  input: { minHeight: TARGET.least },
});
