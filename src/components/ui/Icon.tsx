import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the word or label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
});
