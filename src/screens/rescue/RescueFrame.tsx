import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { HeaderBar } from '../../components/frame/Header';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Icon } from '../../components/ui/Icon';
import { t } from '../../i18n';
import { layout, TARGET } from '../../theme/layout';

interface Props {
  buttons: ReactNode;
  children: ReactNode;
}

/** Looks like a stack screen, but needs neither a navigator nor open storage. */
export function RescueFrame({ buttons, children }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <StatusBar style="light" />
      <HeaderBar
        leading={
          <View style={[layout.centered, styles.emblem]}>
            <Icon name="lifebuoy" size={28} color="onHeader" />
          </View>
        }
        title={t('backup.rescue.title')}
        subtitle={t('backup.rescue.subtitle')}
      />
      <View style={layout.fill}>
        <ScrollBody>{children}</ScrollBody>
      </View>
      <BottomBar>{buttons}</BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { width: TARGET.least, height: TARGET.least } });
