import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { usePaints } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: (typeof SIZES)[number];
  color?: ColorName;
}

const SIZES = [14, 16, 18, 20, 22, 24, 28, 32, 48, 72] as const;

/**
 * Decorative: the word or label beside it carries the meaning. The font is loaded at launch, so a
 * glyph needs none of the library's components that wait for it.
 */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  return (
    <Text aria-hidden allowFontScaling={false} style={[glyphs[size], usePaints().ink[color]]}>
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const fontFamily = MaterialCommunityIcons.getFontFamily();
const glyphs = StyleSheet.create(
  Object.fromEntries(
    SIZES.map((fontSize) => [fontSize, { fontFamily, fontSize, userSelect: 'none' as const }]),
  ),
);
