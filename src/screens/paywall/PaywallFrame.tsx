import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '../../components/frame/BottomBar';
import { ScreenToastPlace } from '../../components/frame/ToastPlace';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useHasPlan } from '../../hooks/usePlan';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, SHORT_SCREEN, SPACE } from '../../theme/layout';
import { Mark } from './Mark';

const BENEFITS = ['inspections', 'reports', 'files'] as const;

function Hero(): ReactNode {
  // On a short screen, the full hero pushes the suggested plan out of sight.
  const tall = useWindowDimensions().height >= SHORT_SCREEN;
  return (
    <View style={[layout.column, styles.hero, !tall && styles.shortHero]}>
      <View style={[layout.row, styles.name]}>
        <Mark size={tall ? 76 : 36} />
        <Text
          role="heading"
          variant={tall ? 'tabTitle' : 'title'}
          color="onHeader"
          style={tall ? styles.title : layout.shrink}
        >
          {t(useHasPlan() ? 'paywall.unlockedTitle' : 'paywall.title')}
        </Text>
      </View>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={layout.row}>
          <Icon name="check-circle" size={22} color="onHeader" />
          <Text variant="item" color="onHeader" style={layout.fill}>
            {t(`paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  /** Across from the close button. */
  action?: ReactNode;
  /** Stays in sight above the footer. */
  notice?: ReactNode;
  /** A bar with Done unless given. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The hero scrolls with the plans, so that a small phone still has room for them. */
export function PaywallFrame({ action, notice, footer, children }: Props): ReactNode {
  const colors = useColors();
  const focused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const navigation = useStack();
  return (
    <View style={[layout.fill, { backgroundColor: colors.bg }]}>
      {focused && <StatusBar style="light" />}
      <View style={{ backgroundColor: colors.header, paddingTop }}>
        <View style={[layout.column, layout.spread, styles.bar]}>
          <IconButton
            icon="close"
            color="onHeader"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
          {action}
        </View>
      </View>
      <ScrollView bounces={false}>
        <View style={{ backgroundColor: colors.header }}>
          <Hero />
        </View>
        <View style={layout.page}>
          {children}
          <Text variant="meta" color="muted" centered style={styles.promise}>
            {t('paywall.promise')}
          </Text>
          <Button
            look="plain"
            compact
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('About')}
            style={styles.privacy}
          />
        </View>
      </ScrollView>
      <ScreenToastPlace />
      {notice}
      {footer ?? (
        <BottomBar>
          <Button grow={1} label={t('common.done')} onPress={navigation.goBack} />
        </BottomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.gap, paddingLeft: SPACE.tight, paddingRight: SPACE.gutter },
  hero: { gap: SPACE.gutter, paddingHorizontal: SPACE.sheet, paddingBottom: 20 },
  shortHero: { gap: SPACE.tight, paddingBottom: SPACE.gutter },
  name: { gap: SPACE.sheet, paddingBottom: SPACE.tight },
  title: { flexShrink: 1, maxWidth: '60%' },
  promise: { paddingTop: SPACE.gap, maxWidth: 320, alignSelf: 'center' },
  privacy: { alignSelf: 'center' },
});
