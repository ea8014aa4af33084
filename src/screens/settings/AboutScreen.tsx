import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import app from '../../../app.json';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Card, RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

const ICONS = {
  onPhone: 'cellphone-lock',
  lookups: 'car-search-outline',
  reading: 'text-recognition',
  vehicleData: 'database-outline',
  artwork: 'format-font',
} as const;

function Statement({ about }: { about: keyof typeof ICONS }): ReactNode {
  return (
    <View style={styles.statement}>
      <Icon name={ICONS[about]} color="primary" />
      <View style={[layout.fill, styles.words]}>
        <Text variant="bodyStrong">{t(`settings.statements.${about}.title`)}</Text>
        <Text variant="meta" color="muted">
          {t(`settings.statements.${about}.detail`)}
        </Text>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gutter;
  return (
    <Screen title={t('settings.about')}>
      <ScrollBody style={{ paddingBottom }}>
        {/* It takes the focus, so that a keyboard can scroll a screen with no controls. */}
        <Card tabIndex={0} style={[layout.row, styles.identity]}>
          <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.icon} />
          <View style={layout.fill}>
            <Text variant="title">{t('settings.appName')}</Text>
            <Text color="muted" selectable>
              {t('settings.version', { version: app.expo.version })}
            </Text>
          </View>
        </Card>
        <Heading title={t('settings.privacy')} />
        <RowCard>
          <Statement about="onPhone" />
          <Statement about="lookups" />
          <Statement about="reading" />
        </RowCard>
        <Heading title={t('settings.credits')} />
        <RowCard>
          <Statement about="vehicleData" />
          <Statement about="artwork" />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACE.gutter },
  icon: { width: 56, height: 56, borderRadius: RADIUS.card },
  statement: { flexDirection: 'row', gap: SPACE.gutter, paddingVertical: SPACE.gutter },
  words: { gap: 2 },
});
