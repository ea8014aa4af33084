import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Logo } from '../../domain/settings/logo';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props {
  logo: Logo;
  size: number;
}

/** On white in either appearance, as it prints. */
export function LogoTile({ logo, size }: Props): ReactNode {
  const { onHeader: backgroundColor, line: borderColor } = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderColor }]}>
      <Image
        accessible
        accessibilityLabel={t('settings.business.logo')}
        source={{ uri: `data:image/jpeg;base64,${logo.base64}` }}
        resizeMode="contain"
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.tight, borderWidth: 1, borderRadius: RADIUS.photo },
});
