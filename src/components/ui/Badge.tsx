import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaints } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { type Tone, toneColors } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  solid = false,
}: BadgeProps): ReactNode {
  const { ground, ink } = toneColors(tone, solid);
  return (
    <View style={[styles.badge, usePaints().ground[ground]]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="metaStrong" color={ink} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gap,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
});
