import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SPACE } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  backIcon?: 'arrow-left' | 'close';
  /** At the right of the title. */
  action?: ReactNode;
  /** Under the title, such as tabs. */
  strip?: ReactNode;
}

type BarProps = Omit<HeaderProps, 'backIcon'> & { leading: ReactNode };

export function HeaderBar({ leading, title, subtitle, action, strip }: BarProps): ReactNode {
  return (
    <View style={{ backgroundColor: useColors().header, paddingTop: useSafeAreaInsets().top }}>
      <View style={[layout.column, styles.bar]}>
        {leading}
        <View style={layout.fill}>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="meta" color="onHeader" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
      {!!strip && <View style={[layout.column, styles.strip]}>{strip}</View>}
    </View>
  );
}

export const Header = memo(function Header({
  backIcon = 'arrow-left',
  ...bar
}: HeaderProps): ReactNode {
  const leave = useStack().goBack;
  const focused = useIsFocused();
  const label = t(backIcon === 'close' ? 'common.close' : 'common.back');
  return (
    <>
      {focused && <StatusBar style="light" />}
      <HeaderBar
        {...bar}
        leading={<IconButton icon={backIcon} color="onHeader" label={label} onPress={leave} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.gap,
    paddingLeft: SPACE.tight,
    paddingRight: SPACE.gutter,
  },
  strip: { paddingHorizontal: SPACE.gutter, paddingBottom: 10 },
});
