import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { initialsOf } from '../../domain/settings/initials';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout } from '../../theme/layout';

export function InspectorRow(): ReactNode {
  const navigation = useStack();
  const colors = useColors();
  const { inspectorName, inspectorCredentials } = useSettings();
  const initials = initialsOf(inspectorName);
  return (
    <ListRow
      leading={
        <View
          aria-hidden
          style={[layout.centered, styles.avatar, { backgroundColor: colors.primary }]}
        >
          {initials ? (
            <Text variant="bodyStrong" color="on" maxFontSizeMultiplier={1.3}>
              {initials}
            </Text>
          ) : (
            <Icon name="account" color="on" />
          )}
        </View>
      }
      title={inspectorName || t('settings.addName')}
      detail={dotted(inspectorCredentials, t('settings.printsOnCover'))}
      onPress={() => navigation.navigate('Inspector')}
    />
  );
}

const styles = StyleSheet.create({ avatar: { width: 44, height: 44, borderRadius: 22 } });
