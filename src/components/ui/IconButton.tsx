import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHandler } from '../../hooks/useHandler';
import type { ColorName } from '../../theme/colors';
import { layout, RADIUS } from '../../theme/layout';
import { Icon, type IconName } from './Icon';
import type { Repeats } from './secondTouch';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  ground?: ColorName;
  disabled?: boolean;
  repeats?: Repeats;
}

const DISABLED_OPACITY = 0.35;

const IconFace = memo(function IconFace({
  icon,
  label,
  onPress,
  color,
  ground,
  disabled,
  repeats,
}: Props): ReactNode {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      ground={ground}
      opacity={disabled ? DISABLED_OPACITY : 1}
      repeats={repeats}
      style={[layout.centered, styles.button]}
    >
      <Icon name={icon} color={color} />
    </Touch>
  );
});

export function IconButton(props: Props): ReactNode {
  return <IconFace {...props} onPress={useHandler(props.onPress)} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.field },
});
