import { memo, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE, TARGET } from '../../theme/layout';
import { type Tone, toneColors } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: 'solid' | 'tint' | 'plain';
  /** Neutral is how a disabled button looks. */
  tone?: Exclude<Tone, 'neutral'>;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Smaller text, for long labels and secondary actions. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a row, such as the bottom bar. A larger number takes more of it. */
  grow?: number;
  /** As for `Touch`. */
  stays?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ButtonFace = memo(function ButtonFace({
  label,
  onPress,
  look = 'solid',
  tone = 'primary',
  icon,
  trailingIcon,
  compact,
  disabled,
  busy,
  grow,
  stays,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = disabled
    ? toneColors('neutral', false)
    : toneColors(tone, look === 'solid');
  return (
    <Touch
      onPress={() => onPress()}
      disabled={disabled || busy}
      stays={stays}
      aria-busy={busy}
      ground={look === 'plain' ? undefined : ground}
      style={[
        styles.button,
        !compact && styles.tall,
        grow !== undefined && { flexGrow: grow, flexShrink: label.includes(' ') ? 1 : 0 },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={compact ? 'bodyStrong' : 'item'}
        color={ink}
        centered
        numberOfLines={2}
        style={layout.shrink}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={ink} />}
    </Touch>
  );
});

export function Button(props: ButtonProps): ReactNode {
  return <ButtonFace {...props} onPress={useHandler(props.onPress)} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  tall: { minHeight: TARGET.main },
});
