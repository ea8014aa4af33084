import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';
import { layout, RADIUS, SHORT_SCREEN, TARGET } from '../../theme/layout';
import { buzz } from '../haptics';
import { Icon, type IconName } from '../ui/Icon';
import type { Repeats } from '../ui/secondTouch';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  label: string;
  onPress: () => void;
  ground?: ColorName;
  span?: number;
  disabled?: boolean;
  repeats?: Repeats;
  children: ReactNode;
}

export function useKeyHeight(): number {
  return useWindowDimensions().height < SHORT_SCREEN ? TARGET.least : TARGET.main;
}

/** A key for gloves, on the number pad and the VIN keypad. */
export function Key({
  label,
  onPress,
  ground = 'key',
  span = 1,
  disabled,
  repeats,
  children,
}: Props): ReactNode {
  return (
    <Touch
      aria-label={label}
      ground={ground}
      disabled={disabled}
      repeats={repeats}
      stays
      style={[layout.centered, layout.raised, styles.key, { flex: span }]}
      onPress={() => {
        buzz();
        onPress();
      }}
    >
      {children}
    </Touch>
  );
}

/** A key that does something other than type. Its word has little room to grow. */
export function WordKey({
  icon,
  label,
  onPress,
}: { icon: IconName } & Pick<Props, 'label' | 'onPress'>): ReactNode {
  return (
    <Key label={label} ground="quietKey" onPress={onPress}>
      <Icon name={icon} size={20} />
      <Text variant="metaStrong" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Key>
  );
}

/** The ground that keys stand on, down to the home bar. */
export function KeyBed({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      style={{ backgroundColor: useColors().keypad, paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View style={layout.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ key: { minWidth: 0, borderRadius: RADIUS.field } });
